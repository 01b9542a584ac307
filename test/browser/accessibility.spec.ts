import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { enterScreenState, SCREEN_STATES } from './support/screenStates';

async function listSeriousViolations(axeBuilder) {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`);
}

test.use({ reducedMotion: 'reduce' });

for (const [name, steps] of Object.entries(SCREEN_STATES)) {
  test(`axe finds no serious violation in ${name}`, async ({ page }) => {
    await enterScreenState(page, steps);
    expect(await listSeriousViolations(new AxeBuilder({ page }))).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(
      await listSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast')),
    ).toEqual([]);
  });
}
