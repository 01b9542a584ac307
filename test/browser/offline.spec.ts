import {
  choosePhoto,
  downloadWithButton,
  expectText,
  getByRole,
  pressButton,
  selectRadio,
  selectTab,
  toggleCheckbox,
  toggleSwitch,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 11: offline', async ({ page, context, baseURL }) => {
  const pressButtons = async (...names) => {
    for (const name of names) await pressButton(page, name);
  };
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await page.goto('/', { waitUntil: 'networkidle' });
  await expectText(page, 'No keyboards yet');
  expect(
    requestUrls.splice(0).filter((url) => url.startsWith('http') && !url.startsWith(baseURL)),
  ).toEqual([]);
  await context.setOffline(true);

  await test.step('describe a keyboard', async () => {
    await pressButton(page, 'Add keyboard');
    await selectRadio(page, 'ISO');
    await pressButtons('Adjust keys', 'Ctrl for Caps', 'Undo', 'Done', 'Save keyboard');
  });
  await test.step('record a set with its palette', async () => {
    await pressButtons('Add a set', '60% only', 'Read palette');
    await choosePhoto(page, 'test/fixtures/keycaps.jpg');
    await expect(getByRole(page, 'img', 'Pin 1')).toBeVisible();
    await pressButtons('Save palette', 'Save set');
  });
  await test.step('toggle the set', async () => {
    await toggleSwitch(page, 'Cherry set');
    await pressButtons('Undo', 'More slack');
  });
  await test.step('follow the advice', async () => {
    await pressButtons('Advisor', 'I bought this', 'Add to Cherry set', 'Start the pull run');
    await toggleCheckbox(page, /^Pull the stabilized keys/);
    await pressButtons('Back', 'Back');
  });
  await test.step('export', async () => {
    await pressButton(page, 'Export');
    await downloadWithButton(page, 'Share');
    await pressButtons('Back', 'Back');
  });
  await test.step('complete a shop order', async () => {
    await selectTab(page, 'Shop');
    await pressButtons('Take the order', 'All on', 'Hand it over', 'Next customer');
    await expectText(page, /1 of 5 served/);
  });

  expect(requestUrls.filter((url) => url.startsWith('http'))).toEqual([]);
});
