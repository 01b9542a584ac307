import { groupBy } from 'es-toolkit';

import { memoizeWeak } from '@/services/memoizeWeak';
import type { Fit, FitCounts, FitResult } from '@/types/fit';
import type { Position } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { getWidthKey } from './capIndex';
import { createFitTarget } from './computeFit';
import { countResults, countUsesByCapId, listSupplyingSets } from './fitCounts';
import { fitWidth } from './fitWidth';

/** The part of a fit that concerns one key width. */
export interface WidthFit {
  widthKey: number;
  positions: Position[];
  results: FitResult[];
  counts: FitCounts;
}

export const splitFitByWidth = memoizeWeak((fit: Fit): WidthFit[] => {
  const resultsByWidth = groupBy(fit.results, (result) => getWidthKey(result.position.widthU));
  return Object.entries(resultsByWidth).map(([widthKey, results]) => ({
    widthKey: Number(widthKey),
    positions: results.map((result) => result.position),
    results,
    counts: countResults(results),
  }));
});

/**
 * The supplying sets, cut down to their assigned caps. Adding caps never brings a spare into use,
 * so a refit with more caps gives the same result from these as from the whole collection.
 */
export const reduceToAssignedCaps = memoizeWeak((fit: Fit): KeycapSet[] => {
  const useCounts = countUsesByCapId(fit);
  return listSupplyingSets(fit).map((set) => ({
    ...set,
    caps: set.caps.filter((cap) => useCounts[cap.id]),
  }));
});

/** Refits only the widths that have a MISSING key: more caps or slack never add one elsewhere. */
export function refitIncompleteWidths(
  fit: Fit,
  usableSets: readonly KeycapSet[],
  slackMm: number,
): FitResult[] {
  const target = createFitTarget(fit.keyboard, slackMm);
  return splitFitByWidth(fit)
    .filter(({ counts }) => counts.MISSING > 0)
    .flatMap(({ positions }) => fitWidth(positions, usableSets, target));
}
