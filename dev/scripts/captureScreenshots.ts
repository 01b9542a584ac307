import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { startBuildServer } from '@/test/browser/support/buildServer';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from '@/test/browser/support/chromium';
import { enterScreenState, SCREEN_STATES } from '@/test/browser/support/screenStates';

const { values: options } = parseArgs({
  options: {
    // Matched against `<state>-<scheme>`. The default selects the README's pictures.
    match: {
      type: 'string',
      default: '^(fit-light|sets-dark|advisor-light|pull-run-dark|shop-light)$',
    },
    output: { type: 'string', default: 'docs/screenshots' },
    width: { type: 'string', default: String(PHONE_VIEWPORT.width) },
    height: { type: 'string', default: String(PHONE_VIEWPORT.height) },
  },
});

async function captureScreenshots() {
  const { baseURL, stopServer } = await startBuildServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const viewport = { width: Number(options.width), height: Number(options.height) };
  for (const [stateName, steps] of Object.entries(SCREEN_STATES)) {
    for (const colorScheme of ['light', 'dark']) {
      const fileName = `${stateName}-${colorScheme}`;
      if (!new RegExp(options.match).test(fileName)) continue;
      const page = await browser.newPage({ baseURL, viewport, colorScheme, deviceScaleFactor: 2 });
      page.on('pageerror', (error) => console.error(fileName, error));
      await enterScreenState(page, steps);
      await page.screenshot({ path: `${options.output}/${fileName}.png` });
      await page.close();
    }
  }
  await browser.close();
  stopServer();
}

captureScreenshots();
