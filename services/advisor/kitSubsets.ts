import { sumBy } from 'es-toolkit';

import { countCaps } from '@/services/catalog/caps';
import { getKit, KITS } from '@/services/catalog/kits';
import { countCapsBySpec } from '@/services/catalog/kitSelection';
import { listUsableSets } from '@/services/fit/computeFit';
import { memoizeWeak } from '@/services/memoizeWeak';
import type { CapSpec, KitType } from '@/types/catalog';
import type { Fit } from '@/types/fit';

const MAX_SUBSET_SIZE = 3;

export interface KitSubset {
  kits: KitType[];
  capCount: number;
}

const getCapCounts = memoizeWeak(countCapsBySpec);

function containsAllCaps(caps: readonly CapSpec[], requiredCaps: readonly CapSpec[]): boolean {
  const counts = getCapCounts(caps);
  for (const [key, requiredCount] of getCapCounts(requiredCaps)) {
    if ((counts.get(key) ?? 0) < requiredCount) return false;
  }
  return true;
}

/** A kit is owned only if a usable set of the keyboard's profile still holds every cap of it. */
export function listUnownedKits({ keyboard, sets }: Fit): KitType[] {
  const ownSets = listUsableSets(keyboard, sets).filter((set) => set.profile === keyboard.profile);
  return KITS.filter((kit) => !ownSets.some((set) => containsAllCaps(set.caps, kit.caps))).map(
    (kit) => kit.kitType,
  );
}

export function compareSubsetSizes(left: KitSubset, right: KitSubset): number {
  return left.kits.length - right.kits.length || left.capCount - right.capCount;
}

function listCombinations(kits: KitType[], maxSize: number): KitType[][] {
  if (maxSize === 0) return [];
  return kits.flatMap((kit, index) => [
    [kit],
    ...listCombinations(kits.slice(index + 1), maxSize - 1).map((rest) => [kit, ...rest]),
  ]);
}

/** Every subset of one to three of `kitTypes`, smallest first. */
export function listKitSubsets(kitTypes: KitType[]): KitSubset[] {
  return listCombinations(kitTypes, MAX_SUBSET_SIZE)
    .map((kits) => ({ kits, capCount: sumBy(kits, (kit) => countCaps(getKit(kit).caps)) }))
    .sort(compareSubsetSizes);
}
