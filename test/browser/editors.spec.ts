import { buildCap, buildKeyboard, buildSet, KITS_60 } from '../support/builders';
import {
  expectCounts,
  expectText,
  fillField,
  getByRole,
  openApp,
  pressButton,
  readStorage,
  selectRadio,
  toggleCheckbox,
} from './support/actions';
import { expect, test } from './support/fixtures';

const COLLECTION = { keyboards: [buildKeyboard()], sets: [buildSet('Olive', KITS_60)] };

const INVALID_NAMES = [
  ['keyboard', '   ', 'Give the keyboard a name.'],
  ['keyboard', 'x'.repeat(41), 'Keep the name to 40 characters.'],
  ['keyboard', ' DESK sixty ', 'You already have a keyboard with this name.'],
  ['set', ' olive', 'You already have a set with this name.'],
];
for (const [noun, name, message] of INVALID_NAMES) {
  test(`the ${noun} name "${name}" is rejected inline and kept`, async ({ page }) => {
    await openApp(page, `/${noun}/new`, COLLECTION);
    const storedValues = await readStorage(page);
    await fillField(page, 'Name', name);
    await pressButton(page, `Save ${noun}`);
    await expectText(page, message);
    await expect(getByRole(page, 'textbox', 'Name')).toHaveValue(name);
    expect(await readStorage(page)).toEqual(storedValues);
  });
}

for (const [noun, limit] of [
  ['keyboard', 50],
  ['set', 200],
]) {
  test(`${noun} number ${limit + 1} is refused inline`, async ({ page }) => {
    await page.goto(`/${noun}/new?scenario=largest`);
    await pressButton(page, `Save ${noun}`);
    await expectText(page, `Capwright holds up to ${limit} ${noun}s. Delete one to add another.`);
  });
}

test.describe('Keyboard Editor', () => {
  test('an unavailable bottom row says why', async ({ page }) => {
    await page.goto('/keyboard/new');
    await selectRadio(page, 'Tsangan');
    await selectRadio(page, 'Split');
    await expect(getByRole(page, 'radio', /^Tsangan. Not on a split board/)).toBeDisabled();
    await expect(getByRole(page, 'radio', 'Classic')).toBeChecked();
  });

  test('the suggested name is unique', async ({ page }) => {
    await openApp(page, '/keyboard/new', { keyboards: [buildKeyboard({ name: 'my 60%' })] });
    await expect(getByRole(page, 'textbox', 'Name')).toHaveValue('My 60% 2');
  });

  test('saving an edit returns to the refitted Fit View', async ({ page }) => {
    await openApp(page, '/', COLLECTION);
    await pressButton(page, 'Desk sixty, Fits');
    await pressButton(page, 'Edit keyboard');
    await selectRadio(page, 'ISO');
    await pressButton(page, 'Save keyboard');
    await expectCounts(page, 58, 0, 4);
    await pressButton(page, 'Back');
    await expect(getByRole(page, 'button', 'Desk sixty, 4 missing')).toBeVisible();
  });

  test('deleting asks first', async ({ page }) => {
    await openApp(page, '/', COLLECTION);
    for (const name of ['Desk sixty, Fits', 'Edit keyboard', 'Delete keyboard'])
      await pressButton(page, name);
    await pressButton(getByRole(page, 'dialog', 'Delete Desk sixty?'), 'Delete');
    await expectText(page, 'No keyboards yet');
  });
});

test.describe('Set Editor', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/sets', COLLECTION);
    await pressButton(page, 'Edit Olive');
  });

  test('a cap edit is saved, with a decimal comma read as a point', async ({ page }) => {
    await pressButton(page, 'E, 1U, top row');
    await fillField(page, 'Legend', ' Hyper ');
    await fillField(page, 'Width in U', ' 2,25u');
    await fillField(page, 'Count', '3');
    await selectRadio(page, 'Bottom row');
    await selectRadio(page, 'Spacebar');
    for (const name of ['Done', 'Save set', 'Edit Olive']) await pressButton(page, name);
    await expect(getByRole(page, 'button', '3 × Hyper, 2.25U bar, bottom row')).toBeVisible();
  });

  test('a single cap can be added', async ({ page }) => {
    await pressButton(page, 'Add a cap');
    await pressButton(page, 'Add cap');
    await expect(getByRole(page, 'button', 'Blank, 1U, home row')).toBeVisible();
  });

  const INVALID_CAP_FIELDS = [
    ['Count', '0', 'Enter a whole number from 1 to 99.'],
    ['Count', '100', 'Enter a whole number from 1 to 99.'],
    ['Width in U', '6.5', /^Caps come in 1, 1.25/],
    ['Legend', 'x'.repeat(17), 'Keep the legend to 16 characters.'],
  ];
  for (const [field, text, message] of INVALID_CAP_FIELDS) {
    test(`${field} "${text}" is rejected inline`, async ({ page }) => {
      await pressButton(page, 'Add a cap');
      await fillField(page, field, text);
      await pressButton(page, 'Add cap');
      await expectText(page, message);
    });
  }

  test('unticking an edited kit asks first', async ({ page }) => {
    await pressButton(page, 'E, 1U, top row');
    await pressButton(page, 'Remove');
    await toggleCheckbox(page, 'Base kit');
    await pressButton(getByRole(page, 'dialog', 'Remove edited caps?'), 'Remove');
    await expectText(page, 'Cherry · MX · 14 caps');
  });

  test('leaving with unsaved changes can be cancelled', async ({ page }) => {
    await fillField(page, 'Name', 'Moss');
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(getByRole(page, 'textbox', 'Name')).toHaveValue('Moss');
  });

  test('discarding leaves the set unchanged', async ({ page }) => {
    await fillField(page, 'Name', 'Moss');
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(getByRole(page, 'switch', 'Olive')).toBeVisible();
  });
});

test('a 401st cap line is refused inline', async ({ page }) => {
  const extraCaps = Array.from({ length: 400 }, (_, index) => buildCap(String(index), index % 6));
  await openApp(page, '/set/Full', { sets: [buildSet('Full', [], { extraCaps })] });
  await pressButton(page, 'Add a cap');
  await expectText(page, /^A set holds up to 400/);
});
