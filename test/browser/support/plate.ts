import { expect } from '@playwright/test';

import { getPositions } from '@/services/layout/positions';

import { decodePng, getPixelState } from '../../support/pixels';
import { getPlate, locateKeys } from './actions';

/** The labels of the keys whose pixels on screen have the fill of `state`. */
async function listPaintedKeys(page, keyboard, state) {
  const png = decodePng(await getPlate(page).screenshot());
  return locateKeys(keyboard)
    .filter(({ x, y }) => getPixelState(png, x * png.width, y * png.height) === state)
    .map(({ label }) => label);
}

/** Expects exactly `labels`, by default every key, to be painted as `state`. */
export async function expectPaintedKeys(
  page,
  keyboard,
  state,
  labels = getPositions(keyboard).map(({ label }) => label),
) {
  await expect.poll(() => listPaintedKeys(page, keyboard, state)).toEqual(labels);
}
