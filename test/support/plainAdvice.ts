import { sortBy } from 'es-toolkit';

import { countCaps } from '@/services/catalog/caps';
import { KITS } from '@/services/catalog/kits';
import { computeFit } from '@/services/fit/computeFit';
import { countResults } from '@/services/fit/fitCounts';

import { buildSet } from './builders';

// A reference for the advisor that refits the whole board for every subset of kits.

function isKitOwned(kit, keyboard, sets) {
  const countMatches = (set, kitCap) =>
    countCaps(
      set.caps.filter((cap) =>
        ['row', 'widthU', 'shape', 'legend'].every((field) => cap[field] === kitCap[field]),
      ),
    );
  return sets
    .filter((set) => set.enabled && set.stem === keyboard.stem && set.profile === keyboard.profile)
    .some((set) => kit.caps.every((kitCap) => countMatches(set, kitCap) >= kitCap.count));
}

function listSubsets(items, prefix = []) {
  if (prefix.length === 3) return [];
  return items.flatMap((item, index) => [
    [...prefix, item],
    ...listSubsets(items.slice(index + 1), [...prefix, item]),
  ]);
}

export function computePlainAdvice(keyboard, sets, slackMm) {
  const { profile, stem } = keyboard;
  const missingCount = countResults(computeFit(keyboard, sets, slackMm).results).MISSING;
  const kitTypes = KITS.filter((kit) => !isKitOwned(kit, keyboard, sets)).map((kit) => kit.kitType);
  const options = listSubsets(kitTypes).map((kits) => {
    const purchase = buildSet('Purchase', kits, { profile, stem });
    const { MISSING, standIns } = countResults(
      computeFit(keyboard, [...sets, purchase], slackMm).results,
    );
    return {
      kits,
      capCount: countCaps(purchase.caps),
      coveredCount: missingCount - MISSING,
      standInCount: standIns,
    };
  });

  const getSize = (option) => option.kits.length * 1000 + option.capCount;
  const getCoverage = (kits) =>
    options.find((option) => String(option.kits) === String(kits))?.coveredCount ?? 0;
  const needsEveryKit = ({ kits, coveredCount }) =>
    kits.every((kit) => getCoverage(kits.filter((other) => other !== kit)) < coveredCount);
  const isDominated = (option) =>
    options.some(
      (other) => other.coveredCount > option.coveredCount && getSize(other) <= getSize(option),
    );

  const ranked = sortBy(
    options.filter((option) => !isDominated(option) && needsEveryKit(option)),
    [(option) => -option.coveredCount, getSize, 'standInCount'],
  );
  if (ranked.length === 0) return [];
  const [first] = ranked;
  const [best] = sortBy(
    options.filter((option) => option.coveredCount === first.coveredCount),
    ['standInCount', getSize],
  );
  return [
    ...new Set([first, best.standInCount < first.standInCount ? best : first, ...ranked]),
  ].slice(0, 3);
}
