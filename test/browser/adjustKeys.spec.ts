import { buildKeyboard, buildSet, KITS_104 } from '../support/builders';
import {
  expectText,
  fillField,
  getByRole,
  openApp,
  pressButton,
  selectRadio,
  selectTab,
  tapAdjustedKey,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SETS = [buildSet('Cherry 104', KITS_104)];

async function startAdjusting(page, ...choices) {
  await openApp(page, '/keyboard/new', { sets: SETS });
  for (const choice of choices) await selectRadio(page, choice);
  await pressButton(page, 'Adjust keys');
}

async function removeKeys(page, heightU, points) {
  for (const [xU, yU] of points) {
    await tapAdjustedKey(page, xU, yU, heightU);
    await pressButton(page, 'Remove');
  }
}

async function resizeKeys(page, heightU, yU, widthsByX) {
  for (const [xU, width] of widthsByX) {
    await tapAdjustedKey(page, xU, yU, heightU);
    await fillField(page, 'Width in U', width);
  }
}

async function saveKeyboard(page, expectedKeyCount) {
  await pressButton(page, 'Done');
  await expectText(page, `${expectedKeyCount} keys · Adjusted`);
  await pressButton(page, 'Save keyboard');
}

async function expectMissingKeys(page, expectedNames) {
  await selectTab(page, /^Problems/);
  await expect(getByRole(page, 'button', /, missing\./)).toContainText(expectedNames);
  await expectText(page, `${expectedNames.length} missing`);
}

function buildAdjustedKeyboard(keyCount, overrides = {}) {
  const positions = Array.from({ length: keyCount }, (_, index) => ({
    label: 'A',
    row: 1 + (index % 5),
    x: Math.floor(index / 5),
    y: index % 5,
    widthU: 1,
    shape: 'STANDARD',
    ...overrides,
  }));
  return buildKeyboard({ positions });
}

test('Keychron V1: the 1.75U Shift is missing', async ({ page }) => {
  await startAdjusting(page, '75%');
  await removeKeys(page, 6, [
    [14.5, 0.5],
    [15.5, 4.5],
  ]);
  await saveKeyboard(page, 82);
  await expectMissingKeys(page, ['Shift (1.75U)']);
});

test('HHKB: an MX set is a stem mismatch', async ({ page }) => {
  await startAdjusting(page, 'Tsangan', 'Topre');
  for (const name of ['Split Backspace', 'Ctrl for Caps', 'Split right Shift'])
    await pressButton(page, name);
  await removeKeys(page, 5, [
    [0.5, 4.5],
    [14.5, 4.5],
  ]);
  await resizeKeys(page, 5, 4.5, [[7, '6']]);
  await saveKeyboard(page, 60);
  await expectText(page, 'Stem mismatch');
});

test('Leopold FC660: a 2.25U Shift and the 6U bar are missing', async ({ page }) => {
  await startAdjusting(page, '65%');
  await removeKeys(page, 5, [
    [15.5, 2.5],
    [15.5, 3.5],
  ]);
  await resizeKeys(page, 5, 3.5, [[13, '2.25']]);
  await resizeKeys(page, 5, 4.5, [
    [12.5, '1.25'],
    [11.5, '1.25'],
    [10.5, '1.25'],
    [7, '6'],
  ]);
  await saveKeyboard(page, 66);
  await expectMissingKeys(page, ['Shift (2.25U)', 'Space (6U bar)']);
});

test('gaming bottom row: the bar and both 1.5U keys are among the missing', async ({ page }) => {
  await startAdjusting(page, 'Full size');
  await resizeKeys(page, 6.25, 5.75, [
    [14.4, '1.5'],
    [13.1, '1'],
    [11.9, '1'],
    [7, '6,5'],
    [1.9, '1'],
    [0.6, '1.5'],
  ]);
  await saveKeyboard(page, 104);
  await pressButton(page, 'Export');
  await expect(getByRole(page, 'img', /^Export preview/)).toHaveAccessibleName(
    /2 × Ctrl, 1.5U, bottom row.*1 × Space, 6.5U bar/,
  );
});

test.describe('a stored board with only a 6.5U bar', () => {
  const keyboards = [buildAdjustedKeyboard(1, { label: 'Space', widthU: 6.5, shape: 'BAR' })];
  const EXPECTED_TEXTS = {
    '/': '60% · ANSI · Adjusted',
    '/keyboard/board': '1 short',
    '/keyboard/board/advisor': /No kit has a 6.5U bar: keep the board's own/,
    '/keyboard/board/pull-run': 'Space (6.5U bar)',
  };
  for (const [path, text] of Object.entries(EXPECTED_TEXTS)) {
    test(`shows ${text} at ${path}`, async ({ page }) => {
      await openApp(page, path, { keyboards, sets: SETS });
      await expectText(page, text);
    });
  }
});

test('"Check by eye" unfolds to warn about a 6U bar', async ({ page }) => {
  await openApp(page, '/keyboard/board', {
    keyboards: [buildAdjustedKeyboard(1, { widthU: 6, shape: 'BAR' })],
  });
  await pressButton(page, 'Check by eye');
  await expectText(page, '6U spacebar stem');
});

test("a tap at a row's end adds a key, and Undo removes it", async ({ page }) => {
  await startAdjusting(page);
  await tapAdjustedKey(page, 15.5, 0.5, 5);
  await expectText(page, '62 keys');
  await pressButton(page, 'Undo');
  await expectText(page, '61 keys');
});

test('"Back to preset" removes the stored positions', async ({ page }) => {
  await openApp(page, '/keyboard/board/edit', {
    keyboards: [buildAdjustedKeyboard(5)],
    sets: SETS,
  });
  for (const name of ['Adjust keys', 'Back to preset', 'Done', 'Save keyboard'])
    await pressButton(page, name);
  await page.goto('/keyboard/board');
  await expectText(page, 'Fits. 61 of 61 keys');
});

test('changing the layout of an adjusted board asks first', async ({ page }) => {
  await openApp(page, '/keyboard/board/edit', { keyboards: [buildAdjustedKeyboard(5)] });
  await selectRadio(page, 'TKL');
  await pressButton(getByRole(page, 'dialog', 'Replace your adjusted keys?'), 'Replace');
  await expectText(page, '87 keys');
});

for (const [keyCount, button, message] of [
  [1, 'Remove', /needs at least one key/],
  [150, 'Add a key to this row', /holds up to 150 keys/],
]) {
  test(`"${button}" is refused at ${keyCount} keys`, async ({ page }) => {
    await openApp(page, '/keyboard/board/edit', { keyboards: [buildAdjustedKeyboard(keyCount)] });
    for (const name of ['Adjust keys', 'Select next key', button]) await pressButton(page, name);
    await expectText(page, message);
  });
}
