import { computeFit } from '@/services/fit/computeFit';
import { buildPullRun } from '@/services/pullRun/buildPullRun';

import { buildKeyboard, buildSet } from '../support/builders';
import {
  expectDeviceCall,
  expectText,
  openApp,
  pressButton,
  setSlack,
  toggleCheckbox,
  toggleSwitch,
} from './support/actions';
import { test } from './support/fixtures';
import { expectPaintedKeys } from './support/plate';

const SIXTY = buildKeyboard();
const SETS = [buildSet('Alphas', ['BASE']), buildSet('Mods', ['MODIFIERS'])];
const STEPS = buildPullRun(computeFit(SIXTY, SETS, 0.5));

async function tickSteps(page, count) {
  for (const { title } of STEPS.slice(0, count))
    await page.getByRole('checkbox', { name: title }).click();
}

async function changeFit(page, change) {
  await pressButton(page, 'Back');
  await change();
  await pressButton(page, 'Pull run');
}

test.use({ reducedMotion: 'reduce' });
test.beforeEach(async ({ page }) => {
  await openApp(page, '/keyboard/board', { keyboards: [SIXTY], sets: SETS });
  await pressButton(page, 'Pull run');
});

test('the run opens with the sets to fetch', async ({ page }) => {
  for (const text of ['Sets to fetch', 'Alphas', '47 caps', 'Mods', '14 caps'])
    await expectText(page, text);
});

test('the run warns of missing keys', async ({ page }) => {
  await changeFit(page, () => toggleSwitch(page, 'Mods'));
  await expectText(page, /^Keep the old caps of missing keys/);
});

test('the screen stays awake only during the run', async ({ page }) => {
  await expectDeviceCall(page, 'keepAwake: on');
  await pressButton(page, 'Back');
  await expectDeviceCall(page, 'keepAwake: off');
});

test('ticks survive a restart', async ({ page }) => {
  await toggleCheckbox(page, /^Pull the stabilized keys/);
  await page.reload();
  await expectText(page, '1 of 16');
});

test('slack that changes no key keeps the ticks', async ({ page }) => {
  await tickSteps(page, 2);
  await changeFit(page, () => setSlack(page, 2));
  await expectText(page, '2 of 16');
});

test('a changed assignment resets the ticks until the change is undone', async ({ page }) => {
  await tickSteps(page, 2);
  await changeFit(page, () => toggleSwitch(page, 'Mods'));
  await expectText(page, 'The fit changed, so the run starts over');
  await expectText(page, '0 of 16');
  await changeFit(page, () => toggleSwitch(page, 'Mods'));
  await expectText(page, '2 of 16');
});

test("the plate lights the current step's keys", async ({ page }) => {
  await tickSteps(page, 15);
  await expectPaintedKeys(page, SIXTY, 'EXACT', 'Ctrl Win Alt Space Alt Fn Menu Ctrl'.split(' '));
});

test('a finished run can be started over', async ({ page }) => {
  await tickSteps(page, 16);
  await expectText(page, 'Swap finished');
  await pressButton(page, 'Start over');
  await pressButton(page, 'Clear ticks');
  await expectText(page, '0 of 16');
});
