import { buildKeyboard, buildSet } from '../support/builders';
import { decodePng, encodePng, getPixel } from '../support/pixels';
import {
  choosePhoto,
  expectDeviceCall,
  expectText,
  fillField,
  getByRole,
  getCenter,
  getPlate,
  locateKeys,
  locatePhotoPoint,
  openApp,
  pressButton,
  selectTab,
  startDrag,
} from './support/actions';
import { expect, test } from './support/fixtures';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const createPngFile = (buffer) => ({ name: 'caps.png', mimeType: 'image/png', buffer });
/** Blue, with a red top right quarter. */
const PHOTO = createPngFile(encodePng(800, 600, (x, y) => (x >= 404 && y < 320 ? RED : BLUE)));
const createPalette = (color) => [color, color, color, '#FFFFFF', '#FFFFFF'];
const getField = (page, name) => getByRole(page, 'textbox', name);

async function openPicker(page, palette = []) {
  await openApp(page, '/sets', { sets: [buildSet('Olive', ['ISO'], { palette })] });
  await pressButton(page, 'Edit Olive');
  await pressButton(page, 'Read palette');
}

async function startPinDrag(page, xFraction, yFraction) {
  await startDrag(
    page,
    await getCenter(getByRole(page, 'img', 'Pin 1')),
    await locatePhotoPoint(page, xFraction, yFraction),
  );
}

/** Rounds each channel to 0 or 255, which removes the shading of the cap's face. */
async function readKeyColor(page, keyboard, label) {
  const png = decodePng(await getPlate(page).screenshot());
  const { x, y } = locateKeys(keyboard).find((key) => key.label === label);
  return getPixel(png, x * png.width, y * png.height).map((value) => Math.round(value / 255) * 255);
}

test('acceptance 8: palette', async ({ page }) => {
  await openPicker(page);
  await choosePhoto(page, PHOTO);
  await startPinDrag(page, 0.8, 0.2);
  await page.mouse.up();
  await pressButton(page, 'Save palette');
  await expectText(page, 'Edit set');
  await pressButton(page, 'Back');
  await expect(
    getByRole(getByRole(page, 'group', 'Olive'), 'img', /^Palette/)
      .locator('div')
      .first(),
  ).toHaveCSS('background-color', 'rgb(255, 0, 0)');
});

test('acceptance 9: photo permission denied', async ({ page }) => {
  await page.goto('/set/olive?scenario=photos-denied');
  await pressButton(page, 'Read palette');
  await expectText(page, 'Capwright can’t see your photos');
  await expect(page.getByRole('textbox')).toHaveCount(5);
  await pressButton(page, 'Open Settings');
  await expectDeviceCall(page, 'openSettings');
});

test.describe('with a photo', () => {
  test.beforeEach(async ({ page }) => {
    await openPicker(page);
    await choosePhoto(page, PHOTO);
  });

  test('the magnifier and the keyboard follow a drag', async ({ page }) => {
    await startPinDrag(page, 0.8, 0.2);
    await expect(getByRole(page, 'img', 'Magnifier #FF0000')).toBeVisible();
    await expect.poll(() => readKeyColor(page, buildKeyboard({ layout: '40' }), 'G')).toEqual(RED);
  });

  test('a pin cannot leave the photo', async ({ page }) => {
    await startPinDrag(page, 1.05, 1.6);
    const corner = await locatePhotoPoint(page, 1, 1);
    await expect
      .poll(() => getCenter(getByRole(page, 'img', 'Pin 1')))
      .toEqual({ x: expect.closeTo(corner.x, 0), y: expect.closeTo(corner.y, 0) });
  });

  test('a pin can be nudged without dragging', async ({ page }) => {
    for (const name of [/Select the next pin/, /Select the next pin/, 'Nudge right', 'Nudge right'])
      await pressButton(page, name);
    await expect(getField(page, 'Accent')).toHaveValue('#FF0000');
  });
});

test('a JPEG is sampled after its EXIF rotation', async ({ page }) => {
  await openPicker(page);
  await choosePhoto(page, 'test/fixtures/rotated.jpg');
  await expect(getField(page, 'Alphas')).toHaveValue('#C0C0C0');
});

for (const [width, expected] of [
  [4096, /^#(666666|999999)$/],
  [8192, /^#(7|8)/],
]) {
  test(`one-pixel stripes in a photo ${width} px wide read as ${expected}`, async ({ page }) => {
    await openPicker(page);
    await choosePhoto(
      page,
      createPngFile(encodePng(width, 64, (x) => Array(3).fill((x % 2) * 255))),
    );
    await expect(getField(page, 'Alphas')).toHaveValue(expected);
  });
}

test('a file that is not an image gets a message', async ({ page }) => {
  await openPicker(page);
  await choosePhoto(page, createPngFile(Buffer.from('not an image')));
  await expectText(page, /^That file isn’t a picture/);
});

test('a cancelled pick changes nothing', async ({ page }) => {
  await openPicker(page, createPalette('#123456'));
  await choosePhoto(page, []);
  await expect(getByRole(page, 'button', 'Choose photo')).toBeVisible();
  await expect(getField(page, 'Alphas')).toHaveValue('#123456');
});

test('an invalid hex value gets an inline message', async ({ page }) => {
  await openPicker(page);
  await fillField(page, 'Accent', 'reddish');
  await pressButton(page, 'Save palette');
  await expectText(page, 'Use 3 or 6 hex digits, like #FF0000.');
});

test('a palette can be cleared', async ({ page }) => {
  await openPicker(page, createPalette('#123456'));
  await pressButton(page, 'Clear palette');
  await expect(getByRole(page, 'img', 'No palette')).toBeVisible();
});

test('an unsaved set keeps its draft while its palette is typed', async ({ page }) => {
  await page.goto('/sets');
  await pressButton(page, 'Add set');
  await fillField(page, 'Name', 'Ruby');
  await pressButton(page, '60% only');
  await pressButton(page, 'Read palette');
  await fillField(page, 'Alphas', ' f00 ');
  await pressButton(page, 'Save palette');
  await pressButton(page, 'Save set');
  const card = getByRole(page, 'group', 'Ruby');
  await expectText(card, 'Cherry · MX · 74 caps');
  await expect(getByRole(card, 'img', /^Palette #FF0000/)).toBeVisible();
});

test("Colours draws each cap in its source set's palette", async ({ page }) => {
  const keyboard = buildKeyboard();
  const sets = [
    buildSet('Red', ['BASE'], { palette: createPalette('#FF0000') }),
    buildSet('Blue', ['MODIFIERS'], { palette: createPalette('#0000FF') }),
  ];
  await openApp(page, '/keyboard/board', { keyboards: [keyboard], sets });
  await selectTab(page, 'Colours');
  await expect.poll(() => readKeyColor(page, keyboard, 'G')).toEqual(RED);
  await expect.poll(() => readKeyColor(page, keyboard, 'Tab')).toEqual(BLUE);
});
