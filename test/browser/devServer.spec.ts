import { spawn } from 'node:child_process';

import { expectText, pressButton, toggleSwitch } from './support/actions';
import { startBuildServer } from './support/buildServer';
import { expect, test } from './support/fixtures';

async function findFreePort() {
  const { baseURL, stopServer } = await startBuildServer();
  stopServer();
  return new URL(baseURL).port;
}

test('npm run dev serves a working app', async ({ page, request }) => {
  test.setTimeout(300_000);
  const port = await findFreePort();
  const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, BROWSER: 'none', CI: '1' },
  });
  try {
    await expect(() => request.get(`http://localhost:${port}`)).toPass({ timeout: 60_000 });
    await page.goto(`http://localhost:${port}/?scenario=sample`);
    await page.getByRole('heading').waitFor({ timeout: 200_000 });
    await pressButton(page, /^Commuter 65/);
    await toggleSwitch(page, 'Signal mods');
    await expectText(page, '7 missing → 1');
  } finally {
    process.kill(-server.pid);
  }
});
