import {
  buildCap,
  buildKeyboard,
  buildSet,
  KITS_104,
  KITS_60,
  KITS_TKL,
} from '../support/builders';
import { expectText, getByRole, getSetCard, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const ISO_TKL = { layout: 'TKL', standard: 'ISO' };

async function openAdvisor(page, keyboardOverrides, ...sets) {
  await openApp(page, '/keyboard/board', { keyboards: [buildKeyboard(keyboardOverrides)], sets });
  await pressButton(page, 'Advisor');
}

test('acceptance 6: ISO, the first suggestion is the ISO kit alone', async ({ page }) => {
  await openAdvisor(page, ISO_TKL, buildSet('Olive', KITS_TKL));
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Smallest: ISO');
});

test('acceptance 7: advisor smallest', async ({ page }) => {
  await openAdvisor(
    page,
    { layout: '65', bottomRow: 'TSANGAN' },
    buildSet('Olive', [...KITS_TKL, 'EXTENSIONS']),
  );
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Smallest: Tsangan / WKL');
});

test('a set that is off is a one-tap free fix', async ({ page }) => {
  await openAdvisor(
    page,
    ISO_TKL,
    buildSet('Base', KITS_TKL),
    buildSet('Olive', ['ISO'], { enabled: false }),
  );
  await pressButton(page, 'Switch on Olive: fills 4');
  await expectText(page, 'Nothing missing');
});

test('more slack is a one-tap free fix', async ({ page }) => {
  await openAdvisor(
    page,
    {},
    buildSet('Olive', KITS_60, { omittedLegends: ['E'], extraCaps: [buildCap('', 3)] }),
  );
  await pressButton(page, 'Slack 0.6 fills 1');
  await expectText(page, 'Nothing missing');
});

test('the suggestion with the right legends follows one that relies on a stand-in', async ({
  page,
}) => {
  await openAdvisor(page, {}, buildSet('Olive', KITS_60, { omittedLegends: ['E'] }));
  await expectText(getByRole(page, 'group', 'Smallest: Novelties'), 'Art stands in for E');
  await expect(page.getByRole('group').nth(1)).toHaveAccessibleName('Right legends: Extra alphas');
});

test('the best partial answer says what is left', async ({ page }) => {
  await openAdvisor(page, { layout: 'FULL', standard: 'ISO' });
  await expectText(
    getByRole(page, 'group', /^Best partial answer/),
    /^\d+ left. Comes in the ISO kit/,
  );
});

for (const [choice, setName, details] of [
  ['Add to Olive', 'Olive', 'Cherry · MX · 91 caps'],
  ['Add as a new set', 'Cherry ISO', 'Cherry · MX · 4 caps'],
]) {
  test(`"I bought this", then "${choice}", stores the kit`, async ({ page }) => {
    await openAdvisor(page, ISO_TKL, buildSet('Olive', KITS_TKL));
    await pressButton(page, 'I bought this');
    await pressButton(page, choice);
    await expectText(page, 'Nothing missing');
    await page.goto('/sets');
    await expectText(getSetCard(page, setName), details);
  });
}

test('"Nothing missing" names the kit that replaces the stand-ins', async ({ page }) => {
  await openAdvisor(page, { layout: '65' }, buildSet('Olive', [...KITS_104, 'FORTIES']));
  await expectText(page, 'Replaces 3 of 3 stand-ins');
  await expectText(page, 'Extensions');
});
