import { expectText, getByRole, pressButton, selectTab, toggleSwitch } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ expectedErrorText: 'out of memory' });

test('the error screen recovers with unsaved changes intact', async ({ page }) => {
  await page.goto('/?scenario=storage-failing');
  await pressButton(page, 'Retry');
  await pressButton(page, /^Desk sixty/);
  await toggleSwitch(page, 'Olive');
  await page.evaluate(() => {
    const { MakeSurface } = window.CanvasKit;
    window.CanvasKit.MakeSurface = function (width, height) {
      if (width >= 2000) throw new Error('out of memory');
      return MakeSurface.call(this, width, height);
    };
  });
  await pressButton(page, 'Export');
  await expectText(page, 'Something came loose');
  await pressButton(page, 'Try again');
  await selectTab(page, 'Sets');
  await expect(getByRole(page, 'switch', 'Olive')).not.toBeChecked();
});
