import { buildKeyboard, buildSet, KITS_60 } from '../support/builders';
import { decodePng, getPixel } from '../support/pixels';
import {
  expectCounts,
  expectDeviceCall,
  expectText,
  fillField,
  getByRole,
  getCenter,
  getPlate,
  getSetCard,
  locateKeys,
  openApp,
  pressButton,
  readStorage,
  selectTab,
  startDrag,
  toggleCheckbox,
  toggleSwitch,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectPaintedKeys } from './support/plate';

const SIXTY = buildKeyboard();
const TKL = buildKeyboard({ id: 'tkl', name: 'Office', layout: 'TKL' });
const ALPHAS = buildSet('Alphas', ['BASE']);
const MODS = buildSet('Mods', ['MODIFIERS']);
const MODS_OFF = { ...MODS, enabled: false };
const TALL = buildSet('Tall', KITS_60, { profile: 'SA' });
const MODIFIER_LABELS =
  'Esc Backspace Tab Caps Enter Shift Shift Ctrl Win Alt Alt Fn Menu Ctrl'.split(' ');

const openFit = (page, sets) => openApp(page, '/keyboard/board', { keyboards: [SIXTY], sets });
const openSets = (page, sets, keyboards = [SIXTY]) => openApp(page, '/sets', { keyboards, sets });

/** Sorted by position on screen, because recycled rows are not in document order. */
function listSwitchNames(page) {
  return page
    .getByRole('switch')
    .evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((element) => element.ariaLabel),
    );
}

test.describe('the switch', () => {
  test('has one value in the Sets List, on Home and in Fit View', async ({ page }) => {
    await openApp(page, '/', { keyboards: [SIXTY], sets: [ALPHAS, MODS] });
    await selectTab(page, 'Sets');
    await toggleSwitch(page, 'Mods');
    await selectTab(page, 'Keyboards');
    await pressButton(page, 'Desk sixty, 13 missing');
    await expect(getByRole(page, 'switch', 'Mods')).not.toBeChecked();
    await expectText(page, 'A switch applies to all keyboards.');
  });

  test('has a 44 pt target', async ({ page }) => {
    await openFit(page, [ALPHAS]);
    const { width, height } = await getByRole(page, 'switch', 'Alphas').boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });

  test('plays a light haptic and announces the result', async ({ page }) => {
    await openFit(page, [ALPHAS, MODS_OFF]);
    await toggleSwitch(page, 'Mods');
    await expectDeviceCall(page, 'haptic: light');
    await expectDeviceCall(page, 'announce: Mods on. 13 missing, now 0');
  });

  test('reports its change with an Undo', async ({ page }) => {
    await openFit(page, [ALPHAS, MODS_OFF]);
    await toggleSwitch(page, 'Mods');
    await expectText(page, '13 missing → 0');
    await pressButton(page, 'Undo');
    await expectCounts(page, 48, 0, 13);
  });

  test('animates only the keys that changed', async ({ page }) => {
    await openFit(page, [ALPHAS, MODS_OFF]);
    await page.addStyleTag({ content: '[data-testid="changed-keys"] { opacity: 1 !important }' });
    await toggleSwitch(page, 'Mods');
    await expectCounts(page, 61, 0, 0);
    const png = decodePng(await getPlate(page).screenshot());
    const flashedKeys = locateKeys(SIXTY).filter(
      ({ x, y }) => Math.min(...getPixel(png, x * png.width, y * png.height)) > 220,
    );
    expect(flashedKeys.map(({ label }) => label)).toEqual(MODIFIER_LABELS);
  });
});

test.describe('a set card', () => {
  const CASES = [
    ['Alphas', [ALPHAS, MODS_OFF], ['13 short', 'Supplies 48 caps', 'Off loses 48']],
    ['Mods', [ALPHAS, MODS_OFF], ['47 short', 'Off', 'On fills 13 missing']],
    ['Mods', [ALPHAS, MODS], ['Supplies 14 caps', 'Off loses 13']],
    ['Twin', [ALPHAS, MODS, buildSet('Twin', KITS_60)], ['Fits', 'On, not needed']],
    ['Tall', [TALL], ['Fits as SA', 'On, but SA heights are past the slack']],
  ];
  for (const [name, sets, texts] of CASES) {
    test(`reads ${texts.join(' / ')}`, async ({ page }) => {
      await openFit(page, sets);
      for (const text of texts) await expectText(getSetCard(page, name), text);
    });
  }

  test('changes the board\'s profile when "Fits as SA" is tapped', async ({ page }) => {
    await openFit(page, [TALL]);
    await pressButton(page, 'Fits as SA. Change the board to SA');
    await expectText(page, 'Fits. 61 of 61 keys');
  });

  test('offers to undo a profile change', async ({ page }) => {
    await openFit(page, [TALL]);
    await pressButton(page, /^Fits as SA/);
    await pressButton(page, 'Undo');
    await expectText(page, '60% · ANSI · Classic · Cherry · MX');
  });

  test('counts the keyboards that it fits in the Sets List', async ({ page }) => {
    await openSets(page, [TALL], [SIXTY, TKL]);
    await expectText(page, 'Fits 1 of 2 keyboards');
  });

  test('lights its caps when its name is tapped', async ({ page }) => {
    await openFit(page, [ALPHAS, MODS]);
    await pressButton(page, 'Show caps of Mods');
    await expectPaintedKeys(page, SIXTY, 'EXACT', MODIFIER_LABELS);
  });

  test('is tried alone without storing anything', async ({ page }) => {
    await openFit(page, [ALPHAS, MODS_OFF]);
    const storedValues = await readStorage(page);
    await pressButton(page, 'Try alone: Mods');
    await expectCounts(page, 14, 0, 47);
    await pressButton(page, 'Done');
    await expectCounts(page, 48, 0, 13);
    expect(await readStorage(page)).toEqual(storedValues);
  });
});

test('the Set Editor updates its verdicts as kits are ticked', async ({ page }) => {
  await openApp(page, '/set/new', { keyboards: [SIXTY] });
  await toggleCheckbox(page, 'Base kit');
  await expectText(page, '13 short');
  await toggleCheckbox(page, 'Modifiers kit');
  await expectText(page, 'Fits');
});

for (const [name, answer] of [
  ['All on', 'Fits. 61 of 61 keys'],
  ['All off', 'Every set is off'],
]) {
  test(`${name} is one undoable step`, async ({ page }) => {
    await openFit(page, [ALPHAS, MODS_OFF, TALL]);
    await pressButton(page, name);
    await expectText(page, answer);
    await pressButton(page, 'Undo');
    await expectCounts(page, 48, 0, 13);
  });
}

test('deleting a set refits every keyboard', async ({ page }) => {
  await openSets(page, [ALPHAS], [SIXTY, TKL]);
  for (const name of ['Edit Alphas', 'Delete set', 'Delete']) await pressButton(page, name);
  await selectTab(page, 'Keyboards');
  await expectText(page, '61 missing');
  await expectText(page, '87 missing');
});

test.describe('order', () => {
  const SETS = [buildSet('First', KITS_60), buildSet('Second', KITS_60), MODS];

  test('moving a set up gives it the ties', async ({ page }) => {
    await openSets(page, SETS);
    await pressButton(page, 'Reorder Second');
    await pressButton(page, 'Move Second up');
    await expectText(getSetCard(page, 'Second'), 'Supplies 61 caps');
  });

  test('a dragged order is stored', async ({ page }) => {
    await openSets(page, SETS);
    await expectText(page, 'Supplies 61 caps');
    await startDrag(
      page,
      await getCenter(getByRole(page, 'button', 'Reorder First')),
      await getCenter(getByRole(page, 'button', 'Reorder Mods')),
      600,
    );
    await page.waitForTimeout(300);
    await page.mouse.up();
    await expect
      .poll(async () => JSON.parse((await readStorage(page)).sets).items.map(({ name }) => name))
      .toEqual(['Second', 'Mods', 'First']);
  });
});

test.describe('a long list', () => {
  const fillerSets = Array.from({ length: 198 }, (_, index) =>
    buildSet(`Filler ${index}`, ['NUMPAD'], { enabled: false }),
  );
  const SETS = [...fillerSets, MODS_OFF, ALPHAS];

  test('is searched by name', async ({ page }) => {
    await openSets(page, SETS);
    await fillField(page, 'Search sets', ' mODs ');
    await expect.poll(() => listSwitchNames(page)).toEqual(['Mods']);
  });

  test('is filtered to the sets that are on', async ({ page }) => {
    await openSets(page, SETS);
    await selectTab(page, 'On');
    await expect.poll(() => listSwitchNames(page)).toEqual(['Alphas']);
  });

  test('starts with the useful sets in Fit View', async ({ page }) => {
    await openFit(page, SETS);
    await expect
      .poll(async () => (await listSwitchNames(page)).slice(0, 2))
      .toEqual(['Alphas', 'Mods']);
  });

  test('keeps its order in Fit View while sets are switched', async ({ page }) => {
    await openFit(page, SETS);
    await expectText(page, 'On fills 13 missing');
    await toggleSwitch(page, 'Alphas');
    await toggleSwitch(page, 'Mods');
    await expectText(page, 'Supplies 14 caps');
    expect((await listSwitchNames(page)).slice(0, 2)).toEqual(['Alphas', 'Mods']);
  });

  test('scrolls under a plate that stays in view', async ({ page }) => {
    await openFit(page, SETS);
    await getSetCard(page, 'Alphas').hover();
    await page.mouse.wheel(0, 3000);
    await expect(getByRole(page, 'slider', 'Height slack')).not.toBeInViewport();
    await expect(getPlate(page)).toBeInViewport({ ratio: 0.99 });
  });
});
