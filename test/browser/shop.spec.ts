import { omit } from 'es-toolkit';

import { buildKeyboard, buildSet, buildShopProgress, KITS_104 } from '../support/builders';
import {
  expectText,
  getByRole,
  openApp,
  pressButton,
  readStorage,
  selectTab,
  setSlack,
  toggleSwitch,
} from './support/actions';
import { expect, test } from './support/fixtures';

const USER_COLLECTION = { keyboards: [buildKeyboard()], sets: [buildSet('Olive', KITS_104)] };

const pressButtons =
  (...names) =>
  async (page) => {
    for (const name of names) await getByRole(page, 'button', name).first().click();
  };

const SOLUTIONS = [
  (page) => toggleSwitch(page, 'The second box'),
  (page) => toggleSwitch(page, 'Crate C'),
  (page) => toggleSwitch(page, 'One blank').then(() => setSlack(page, 1.1)),
  pressButtons('Advisor', 'Fetch from the back room', 'Back to the order'),
  pressButtons(
    'Advisor',
    'Switch on Oddments tin: fills 2',
    'Slack 0.6 fills 1',
    'Fetch from the back room',
    'Back to the order',
  ),
];

const openOrder = (page, orderIndex) =>
  openApp(page, `/order/${orderIndex}`, {
    ...USER_COLLECTION,
    shopOrders: buildShopProgress(orderIndex - 1),
  });

test('acceptance 12: shop', async ({ page }) => {
  await page.goto('/');
  await selectTab(page, 'Shop');
  await expect(page.getByLabel(/^Order 2, .*, Locked$/)).toBeVisible();
  await pressButton(page, 'Take the order');
  await toggleSwitch(page, 'The second box');
  await pressButtons('Hand it over', 'Next customer')(page);
  await expect(page.getByLabel(/^Order 1, .*, Done$/)).toBeVisible();
  await expect(page.getByLabel(/^Order 2, .*, Open$/)).toBeVisible();
});

test('playing all five orders stores the progress and nothing else', async ({ page }) => {
  await openApp(page, '/shop', USER_COLLECTION);
  const storedValues = await readStorage(page);
  for (const solveOrder of SOLUTIONS) {
    await pressButton(page, 'Take the order');
    await solveOrder(page);
    await pressButtons('Hand it over', /Next customer|Close up/)(page);
  }
  await page.goto('/shop');
  await expectText(page, /^The bell is still/);
  expect(omit(await readStorage(page), ['shopOrders'])).toEqual(storedValues);
});

test('"Hand it over" needs every condition on the ticket', async ({ page }) => {
  await openOrder(page, 1);
  await toggleSwitch(page, 'The second box');
  await setSlack(page, 0.6);
  await expect(page.getByLabel('0 missing: met')).toBeVisible();
  await expect(page.getByLabel('Slack ≤ 0.5 mm: not met')).toBeVisible();
  await expect(getByRole(page, 'button', 'Hand it over')).toBeDisabled();
});

test("an order lists only the customer's sets", async ({ page }) => {
  await openOrder(page, 4);
  await expect(page.getByRole('switch')).toHaveAccessibleName('American edition');
});

test('an order offers no editing, profile change, pull run or export', async ({ page }) => {
  await openOrder(page, 2);
  await expectText(page, 'Fits as SA');
  await expect(getByRole(page, 'button', /Edit|Add|Change the board|Pull run|Export/)).toHaveCount(
    0,
  );
});

test('a fetched kit can be put back', async ({ page }) => {
  await openOrder(page, 4);
  await pressButtons('Advisor', 'Fetch from the back room', 'Put back')(page);
  await expectText(page, '4 keys missing');
});

test('a kit beyond the allowance cannot be fetched', async ({ page }) => {
  await openOrder(page, 1);
  await pressButton(page, 'Advisor');
  await expect(getByRole(page, 'button', 'Fetch from the back room').first()).toBeDisabled();
});

test('Reset restores the order', async ({ page }) => {
  await openOrder(page, 1);
  await toggleSwitch(page, 'The second box');
  await pressButton(page, 'Reset');
  await expectText(page, '13 keys missing');
});

test('an order has a second hint', async ({ page }) => {
  await openOrder(page, 1);
  await pressButtons('Hint', 'Another hint')(page);
  await expectText(page, 'Hint 2 of 2');
});

test('a done order replays from its start', async ({ page }) => {
  await openApp(page, '/shop', { shopOrders: buildShopProgress(1) });
  await pressButton(page, 'Replay order 1');
  await expectText(page, '13 keys missing');
});

for (const path of ['/order/2', '/order/5/advisor']) {
  test(`the direct link ${path} stays locked`, async ({ page }) => {
    await page.goto(path);
    await expectText(page, 'This order is still sealed');
  });
}
