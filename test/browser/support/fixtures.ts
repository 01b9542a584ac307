import { expect, test as baseTest } from '@playwright/test';

import { startBuildServer } from './buildServer';

/** Logged by Chromium's software GPU. */
const THIRD_PARTY_MESSAGE = /GL Driver Message/;

/** Runs against the exported build, and fails on any console error or warning. */
export const test = baseTest.extend({
  buildServerURL: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const { baseURL, stopServer } = await startBuildServer();
      await provide(baseURL);
      stopServer();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ buildServerURL }, provide) => provide(buildServerURL),
  expectedErrorText: [null, { option: true }],
  page: async ({ page, expectedErrorText }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !THIRD_PARTY_MESSAGE.test(message.text())) problems.push(message.text());
    });
    await provide(page);
    expect(
      problems.filter((text) => !expectedErrorText || !text.includes(expectedErrorText)),
    ).toEqual([]);
  },
});

export { expect };
