import {
  buildCap,
  buildKeyboard,
  buildSet,
  KITS_104,
  KITS_60,
  KITS_TKL,
} from '../support/builders';
import {
  expectCounts,
  expectText,
  getByRole,
  getCenter,
  getPlate,
  getSetCard,
  locateSlack,
  openApp,
  pressButton,
  readStorage,
  selectRadio,
  selectTab,
  setSlack,
  startDrag,
  tapKey,
  toggleSwitch,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectPaintedKeys } from './support/plate';

const SIXTY = buildKeyboard();
const OLIVE = buildSet('Olive', KITS_60);
const SA_SIXTY = buildKeyboard({ profile: 'SA' });
const SA_WITHOUT_E = buildSet('Tall', KITS_60, {
  profile: 'SA',
  omittedLegends: ['E'],
  extraCaps: [buildCap('F', 3)],
});

const openFit = (page, keyboard, sets) =>
  openApp(page, '/keyboard/board', { keyboards: [keyboard], sets });

test('acceptance 1: empty start', async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'No keyboards yet');
  await selectTab(page, 'Sets');
  await expectText(page, 'Add your first set');
});

test('acceptance 2: exact fit, reached without typing', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Add keyboard', 'Save keyboard', 'Add a set', '60% only', 'Save set'])
    await pressButton(page, name);
  await expectText(page, 'Fits. 61 of 61 keys');
  await expectCounts(page, 61, 0, 0);
  await expectPaintedKeys(page, SIXTY, 'EXACT');
});

test('acceptance 3: toggle off', async ({ page }) => {
  await openFit(page, SIXTY, [OLIVE]);
  await toggleSwitch(page, 'Olive');
  await expectPaintedKeys(page, SIXTY, 'MISSING');
  await selectTab(page, 'Spares, 0');
  await expectText(page, /^No spares/);
});

test('acceptance 4: neighbour slack', async ({ page }) => {
  await openFit(page, SA_SIXTY, [SA_WITHOUT_E]);
  await setSlack(page, 0);
  await expectPaintedKeys(page, SA_SIXTY, 'MISSING', ['E']);
  await setSlack(page, 2);
  await expectPaintedKeys(page, SA_SIXTY, 'NEIGHBOUR', ['E']);
  await expectText(page, 'Fits by size, 1 wrong legend');
});

test('acceptance 5: stem mismatch', async ({ page }) => {
  await openFit(page, SIXTY, [buildSet('Flat', KITS_60, { stem: 'CHOC' })]);
  await expectText(getSetCard(page, 'Flat'), 'Stem mismatch');
  await expectCounts(page, 0, 0, 61);
});

test('acceptance 6: ISO, the Enter and the short Shift are red', async ({ page }) => {
  const keyboard = buildKeyboard({ layout: 'TKL', standard: 'ISO' });
  await openFit(page, keyboard, [buildSet('Olive', KITS_TKL)]);
  await expectPaintedKeys(page, keyboard, 'MISSING', ['Enter', '#', 'Shift', '\\']);
});

test("a set added from Fit View starts with the board's profile and stem", async ({ page }) => {
  await openFit(page, buildKeyboard({ profile: 'KAT', stem: 'ALPS' }), []);
  await pressButton(page, 'Add a set');
  await expect(getByRole(page, 'radio', 'KAT')).toBeChecked();
  await expect(getByRole(page, 'radio', 'Alps')).toBeChecked();
});

test('a keyboard and a set survive a reload', async ({ page }) => {
  await page.goto('/keyboard/new');
  await selectRadio(page, '65%');
  for (const name of ['Save keyboard', 'Add a set', 'Standard 104', 'Save set'])
    await pressButton(page, name);
  await expectText(page, '1 key missing');
  await page.goto('/');
  await expect(getByRole(page, 'button', 'My 65%, 1 missing')).toBeVisible();
});

test('a slider drag redraws the plate before anything is stored', async ({ page }) => {
  await openFit(page, SA_SIXTY, [SA_WITHOUT_E]);
  const storedValues = await readStorage(page);
  await startDrag(page, await locateSlack(page, 0.5), await locateSlack(page, 1.5));
  await expectCounts(page, 60, 1, 0);
  expect(await readStorage(page)).toEqual(storedValues);
});

test('releasing the slider stores the slack for that keyboard alone', async ({ page }) => {
  await openApp(page, '/keyboard/board', {
    keyboards: [SIXTY, buildKeyboard({ id: 'other', name: 'Other' })],
  });
  await startDrag(page, await locateSlack(page, 0.5), await locateSlack(page, 1.5));
  await page.mouse.up();
  await page.reload();
  await expectText(page, '±1.5 mm');
  await page.goto('/keyboard/other');
  await expectText(page, '±0.5 mm');
});

test('the key detail shows row, width, target height, cap and source set', async ({ page }) => {
  await openFit(page, { ...SA_SIXTY, slackMm: 2 }, [SA_WITHOUT_E]);
  await tapKey(page, SA_SIXTY, 'E');
  for (const text of [
    'Top row, R2',
    '1U',
    '14.0 mm, SA',
    'F, home row, R3',
    'Tall',
    /F stands in for E/,
  ]) {
    await expectText(page.getByRole('dialog'), text);
  }
});

test('a red key gives its reason and the nearest remedy', async ({ page }) => {
  await openFit(page, buildKeyboard({ layout: '65' }), [
    buildSet('Olive', KITS_104, { extraCaps: [buildCap('Caps', 3, { widthU: 1.75 })] }),
  ]);
  await selectTab(page, /^Problems/);
  await pressButton(page, /^Shift \(1.75U\), missing/);
  await expectText(page.getByRole('dialog'), 'No 1.75U cap for the shift row');
  await expectText(page.getByRole('dialog'), 'A home-row spare fits at 1.3 mm');
});

test('spares are grouped by set and row', async ({ page }) => {
  await openFit(page, SIXTY, [OLIVE]);
  await selectTab(page, 'Spares, 13');
  await expectText(page, 'Function row, R1');
  await expect(getByRole(page, 'img', 'Backtick, 1U, number row')).toBeVisible();
});

test('a tap finds the key under it after zooming and panning', async ({ page }) => {
  await openFit(page, SIXTY, [OLIVE]);
  await pressButton(page, 'Zoom in');
  const center = await getCenter(getPlate(page));
  await startDrag(page, { x: 30, y: center.y - 50 }, { x: 360, y: center.y + 100 });
  await page.mouse.up();
  await getPlate(page).click({ position: { x: 170, y: 90 } });
  await expect(getByRole(page, 'dialog', 'W key')).toBeVisible();
});

for (const [path, title] of [
  ['/keyboard/gone', 'Keyboard'],
  ['/keyboard/gone/edit', 'Keyboard'],
  ['/set/gone', 'Set'],
  ['/nowhere', 'Page'],
]) {
  test(`${path} shows a not-found screen that leads to Home`, async ({ page }) => {
    await page.goto(path);
    await expectText(page, `${title} not found`);
    await pressButton(page, 'Go to keyboards');
    await expectText(page, 'No keyboards yet');
  });
}
