import { memoize, sumBy } from 'es-toolkit';

import { createKeycapSet } from '@/services/catalog/caps';
import { createKitCaps, KITS } from '@/services/catalog/kits';
import { getWidthKey } from '@/services/fit/capIndex';
import { computeFit, createFitTarget } from '@/services/fit/computeFit';
import { countResults } from '@/services/fit/fitCounts';
import { fitWidth } from '@/services/fit/fitWidth';
import { reduceToAssignedCaps, splitFitByWidth, type WidthFit } from '@/services/fit/refit';
import { KIT_NAMES } from '@/services/text/names';
import type { KitType } from '@/types/catalog';
import type { Fit, FitCounts, FitResult } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

/** Measures a fit as it would be with some kits added as the last sets. */
export interface KitEvaluator {
  /** An upper bound on countCovered that needs no refit. */
  getCoverageBound(kits: KitType[]): number;
  countCovered(kits: KitType[]): number;
  countStandIns(kits: KitType[]): number;
  refitBoard(kits: KitType[]): FitResult[];
}

interface WidthEvaluator {
  baseCounts: FitCounts;
  countKitCaps(kits: KitType[]): number;
  getCounts(kits: KitType[]): FitCounts;
}

/** Subsets that differ only in kits without caps of this width share one refit. */
function createWidthEvaluator(
  { widthKey, counts }: WidthFit,
  refitWidth: (kits: KitType[]) => FitResult[],
): WidthEvaluator {
  const capCountsByKit = Object.fromEntries(
    KITS.map(({ kitType, caps }) => [
      kitType,
      sumBy(caps, (cap) => (getWidthKey(cap.widthU) === widthKey ? cap.count : 0)),
    ]),
  );
  const countsByKits: Record<string, FitCounts> = { '': counts };
  return {
    baseCounts: counts,
    countKitCaps: (kits) => sumBy(kits, (kit) => capCountsByKit[kit]),
    getCounts(kits) {
      const relevantKits = kits.filter((kit) => capCountsByKit[kit] > 0);
      return (countsByKits[relevantKits.join()] ??= countResults(refitWidth(relevantKits)));
    },
  };
}

export function createKitEvaluator(fit: Fit): KitEvaluator {
  const { keyboard, slackMm } = fit;
  const { profile, stem } = keyboard;
  const target = createFitTarget(keyboard, slackMm);
  const getKitSet = memoize((kit: KitType) =>
    createKeycapSet(`kit:${kit}`, {
      name: KIT_NAMES[kit],
      profile,
      stem,
      palette: [],
      caps: createKitCaps([kit]),
    }),
  );
  const listSetsWith = (kits: KitType[]): KeycapSet[] => [
    ...reduceToAssignedCaps(fit),
    ...kits.map(getKitSet),
  ];

  // More caps cannot change a width whose keys are all exact with no stand-in.
  const imperfectWidths = splitFitByWidth(fit)
    .filter(({ counts }) => counts.EXACT < counts.total || counts.standIns > 0)
    .map((widthFit) =>
      createWidthEvaluator(widthFit, (kits) =>
        fitWidth(widthFit.positions, listSetsWith(kits), target),
      ),
    );
  const incompleteWidths = imperfectWidths.filter(({ baseCounts }) => baseCounts.MISSING > 0);

  return {
    getCoverageBound: (kits) =>
      sumBy(incompleteWidths, (width) =>
        Math.min(width.baseCounts.MISSING, width.countKitCaps(kits)),
      ),
    countCovered: (kits) =>
      sumBy(incompleteWidths, (width) => width.baseCounts.MISSING - width.getCounts(kits).MISSING),
    countStandIns: (kits) => sumBy(imperfectWidths, (width) => width.getCounts(kits).standIns),
    refitBoard: (kits) => computeFit(keyboard, listSetsWith(kits), slackMm).results,
  };
}
