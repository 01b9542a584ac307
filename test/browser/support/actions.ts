import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getPositions } from '@/services/layout/positions';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';

import { createStoredEntries } from '../../support/storedEntries';

export function getByRole(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

/** Ignores the screens that stay mounted behind the current one. */
export function getText(scope, text) {
  return scope
    .getByText(text, { exact: true })
    .and(scope.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function expectText(scope, text) {
  await expect(getText(scope, text).first()).toBeVisible();
}

export const pressButton = (scope, name) => getByRole(scope, 'button', name).click();
export const selectTab = (scope, name) => getByRole(scope, 'tab', name).click();
export const selectRadio = (scope, name) => getByRole(scope, 'radio', name).click();
export const toggleSwitch = (scope, name) => getByRole(scope, 'switch', name).click();
export const toggleCheckbox = (scope, name) => getByRole(scope, 'checkbox', name).click();
export const fillField = (scope, name, text) => getByRole(scope, 'textbox', name).fill(text);
export const getPlate = (page) => getByRole(page, 'img', /^Plate/);
export const getSetCard = (page, name) => getByRole(page, 'group', name);

/** Writes `entries` to the browser's real storage, once, so that a reload keeps later changes. */
export async function seedStorage(page, entries) {
  await page.route(
    '/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
}

export async function openApp(page, path, collection) {
  await seedStorage(page, await createStoredEntries(collection));
  await page.goto(path);
}

export function readStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function expectDeviceCall(page, call) {
  await expect.poll(() => page.evaluate(() => window.deviceCalls)).toContain(call);
}

export async function expectCounts(page, exactCount, neighbourCount, missingCount) {
  await expectText(page, `${exactCount} exact`);
  await expectText(page, `${neighbourCount} neighbour`);
  await expectText(page, `${missingCount} missing`);
}

/** A point on the bare face of each key, as fractions of the plate's size. */
export function locateKeys(keyboard) {
  const positions = getPositions(keyboard);
  const { bounds } = buildPlateDrawing(positions);
  return positions.map(({ label, x, y }) => ({
    label,
    x: (x + 0.45 - bounds.x) / bounds.width,
    y: (y + 0.7 - bounds.y) / bounds.height,
  }));
}

export async function tapKey(page, keyboard, label) {
  const { width, height } = await getPlate(page).boundingBox();
  const { x, y } = locateKeys(keyboard).find((key) => key.label === label);
  await getPlate(page).click({ position: { x: x * width, y: y * height } });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `from` and moves to `to`, leaving the button down. */
export async function startDrag(page, from, to, holdMs = 0) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(to.x, to.y, { steps: 12 });
}

export async function locateSlack(page, slackMm) {
  const slider = getByRole(page, 'slider', 'Height slack');
  await slider.locator('svg').scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  return { x: x + 14 + (slackMm / 2) * (width - 28), y: y + height / 2 };
}

export async function setSlack(page, slackMm) {
  const { x, y } = await locateSlack(page, slackMm);
  await page.mouse.click(x, y);
  await expectText(page, `±${slackMm.toFixed(1)} mm`);
}

/** Presses a button whose stand-in downloads a file, and returns the file's bytes. */
export async function downloadWithButton(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return readFile(await download.path());
}

export async function choosePhoto(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose photo'),
  ]);
  await fileChooser.setFiles(file);
}

export async function locatePhotoPoint(page, xFraction, yFraction) {
  const { x, y, width, height } = await getByRole(page, 'img', 'Your photo').boundingBox();
  return { x: x + xFraction * width, y: y + yFraction * height };
}

/** Taps the point (`xU`, `yU`) of a plate whose keys span `heightU` units vertically. */
export async function tapAdjustedKey(page, xU, yU, heightU) {
  const paddingU = -buildPlateDrawing([]).bounds.x;
  const unitSize = (await getPlate(page).boundingBox()).height / (heightU + 2 * paddingU);
  await getPlate(page).click({
    position: { x: (xU + paddingU) * unitSize, y: (yU + paddingU) * unitSize },
  });
}
