import { buildKeyboard, buildSet, KITS_60 } from '../support/builders';
import {
  expectText,
  getByRole,
  getText,
  openApp,
  pressButton,
  readStorage,
  seedStorage,
  toggleSwitch,
} from './support/actions';
import { expect, test } from './support/fixtures';

const COLLECTION = {
  keyboards: [buildKeyboard()],
  sets: [buildSet('Olive', KITS_60), buildSet('Dune', ['ISO'])],
};

/** Records written keys in `window.writtenKeys`, and throws while `window.isStorageFull` is set. */
function interceptWrites(page, isStorageFull = false) {
  return page.evaluate((isFull) => {
    const { setItem } = Storage.prototype;
    Object.assign(window, { writtenKeys: [], isStorageFull: isFull });
    Storage.prototype.setItem = function (key, value) {
      if (window.isStorageFull) throw new Error('quota exceeded');
      window.writtenKeys.push(key);
      setItem.call(this, key, value);
    };
  }, isStorageFull);
}

test('a failed read shows the retry screen, and Retry opens the collection', async ({ page }) => {
  await page.goto('/?scenario=storage-failing');
  await expectText(page, 'Can’t open your collection');
  await pressButton(page, 'Retry');
  await expectText(page, 'Desk sixty');
});

test('a confirmed fresh start copies unreadable data aside', async ({ page }) => {
  await seedStorage(page, [['keyboards', '{"version":1,"ite']]);
  await page.goto('/');
  await pressButton(page, 'Retry');
  await pressButton(page, 'Start fresh');
  await pressButton(page.getByRole('dialog'), 'Start fresh');
  await expectText(page, 'No keyboards yet');
  expect(Object.entries(await readStorage(page))).toEqual([
    [expect.stringMatching(/^backup:.*:keyboards$/), '{"version":1,"ite'],
  ]);
});

test('a toggle writes only the sets key', async ({ page }) => {
  await openApp(page, '/keyboard/board', COLLECTION);
  await interceptWrites(page);
  await toggleSwitch(page, 'Olive');
  await expectText(page, /^0 missing → /);
  expect(await page.evaluate(() => window.writtenKeys)).toEqual(['sets']);
});

test('the last of many quick taps wins on slow storage', async ({ page }) => {
  await openApp(page, '/sets?scenario=storage-slow', COLLECTION);
  await getByRole(page, 'switch', 'Olive').click({ clickCount: 15, delay: 30 });
  // Writes are serial, so this change is stored only after every earlier one.
  await toggleSwitch(page, 'Dune');
  await expect
    .poll(async () => JSON.parse((await readStorage(page)).sets).items[1].enabled)
    .toBe(false);
  await page.reload();
  await expect(getByRole(page, 'switch', 'Olive')).not.toBeChecked();
});

test('a failed write shows the banner, and Retry saves the newest state', async ({ page }) => {
  await openApp(page, '/sets', COLLECTION);
  await interceptWrites(page, true);
  await toggleSwitch(page, 'Olive');
  await expectText(page, 'Not saved');
  await toggleSwitch(page, 'Dune');
  await page.evaluate(() => (window.isStorageFull = false));
  await pressButton(page, 'Retry');
  await expect(getText(page, 'Not saved')).toBeHidden();
  await page.reload();
  await expectText(page, 'Every set is off');
});
