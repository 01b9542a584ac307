import { groupBy } from 'es-toolkit';

import { convertToTenths } from '@/services/catalog/profiles';
import { getPositions } from '@/services/layout/positions';
import type { Fit, FitResult } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { getWidthKey } from './capIndex';
import { fitWidth } from './fitWidth';
import type { FitTarget } from './matchRules';

export function listUsableSets(keyboard: Keyboard, sets: readonly KeycapSet[]): KeycapSet[] {
  return sets.filter((set) => set.enabled && set.stem === keyboard.stem);
}

export function createFitTarget(keyboard: Keyboard, slackMm: number): FitTarget {
  return { profile: keyboard.profile, slackTenths: convertToTenths(slackMm) };
}

/** Assigns the caps of `sets` to the keys of `keyboard`, by the rules in docs/fit-rules.md. */
export function computeFit(keyboard: Keyboard, sets: readonly KeycapSet[], slackMm: number): Fit {
  const positions = getPositions(keyboard);
  const usableSets = listUsableSets(keyboard, sets);
  const target = createFitTarget(keyboard, slackMm);
  const indexesByWidth = groupBy([...positions.keys()], (index) =>
    getWidthKey(positions[index].widthU),
  );

  const results = new Array<FitResult>(positions.length);
  for (const indexes of Object.values(indexesByWidth)) {
    const widthPositions = indexes.map((index) => positions[index]);
    fitWidth(widthPositions, usableSets, target).forEach((result, offset) => {
      results[indexes[offset]] = result;
    });
  }
  return { keyboard, sets, slackMm, positions, results };
}
