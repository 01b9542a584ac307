import { range } from 'es-toolkit';

import { buildKeyboard, buildSet, KITS_60 } from '../support/builders';
import { decodePng, getPixel, getPixelState } from '../support/pixels';
import {
  downloadWithButton,
  expectDeviceCall,
  expectText,
  getByRole,
  locateKeys,
  openApp,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const KEYBOARD = buildKeyboard({ bottomRow: 'BLOCKER' });
const PLATE_LEFT = 90;
const PLATE_WIDTH = 1820;
const PLATE_RGB = '32,39,46';
const MISSING_TEXT_RGB = '179,32,44';

async function openExport(page) {
  await openApp(page, '/keyboard/board', {
    keyboards: [KEYBOARD],
    sets: [buildSet('Olive', KITS_60)],
  });
  await pressButton(page, 'Export');
}

function listRowsWithColor(png, columns, rgb) {
  return range(png.height).filter((y) => columns.some((x) => String(getPixel(png, x, y)) === rgb));
}

test('acceptance 10: export', async ({ page }) => {
  await openExport(page);
  const png = decodePng(await downloadWithButton(page, 'Share'));
  await expectDeviceCall(page, 'share: capwright-desk-sixty.png');
  expect(png.width).toBe(2000);

  const plateRows = listRowsWithColor(png, [PLATE_LEFT + PLATE_WIDTH - 30], PLATE_RGB);
  const [plateTop, plateBottom] = [plateRows[0], plateRows.at(-1)];
  const redKeys = locateKeys(KEYBOARD).filter(
    ({ x, y }) =>
      getPixelState(png, PLATE_LEFT + x * PLATE_WIDTH, plateTop + y * (plateBottom - plateTop)) ===
      'MISSING',
  );
  expect(redKeys.map(({ label }) => label)).toEqual(['Ctrl', 'Alt', 'Space', 'Alt', 'Ctrl']);

  const missingTitleRow = listRowsWithColor(png, range(140, 300), MISSING_TEXT_RGB).at(-1);
  expect(missingTitleRow).toBeGreaterThan(plateBottom);
});

test('the preview is the image that is shared', async ({ page }) => {
  await openExport(page);
  const bytes = await downloadWithButton(page, 'Share');
  const preview = getByRole(page, 'img', /^Export preview/).locator('img');
  await expect(preview).toHaveAttribute('src', `data:image/png;base64,${bytes.toString('base64')}`);
});

test('Save to Photos confirms', async ({ page }) => {
  await openExport(page);
  await pressButton(page, 'Save to Photos');
  await expectText(page, 'Saved to Photos.');
});

test('Share still works after Save to Photos is denied', async ({ page }) => {
  await page.goto('/keyboard/desk/export?scenario=photos-denied');
  await pressButton(page, 'Save to Photos');
  await expectText(page, 'Capwright may not add to Photos');
  expect(decodePng(await downloadWithButton(page, 'Share')).width).toBe(2000);
});

test('a failed write can be retried', async ({ page }) => {
  await page.goto('/keyboard/desk/export?scenario=share-failing');
  await pressButton(page, 'Share');
  await expectText(page, 'The image couldn’t be written');
  expect(decodePng(await downloadWithButton(page, 'Try again')).width).toBe(2000);
});
