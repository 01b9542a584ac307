import { computeFit } from '@/services/fit/computeFit';
import { computeVerdict } from '@/services/fit/verdict';
import { memoizeWeak } from '@/services/memoizeWeak';
import type { Fit, Verdict } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';
import type { Cap, KeycapSet } from '@/types/keycapSet';
import type { Task } from '@/types/task';

const getFitsByKeyboard = memoizeWeak((sets: readonly KeycapSet[]) =>
  memoizeWeak((keyboard: Keyboard) => computeFit(keyboard, sets, keyboard.slackMm)),
);

/** The store replaces objects instead of mutating them, so identity is a complete cache key. */
export function getFit(keyboard: Keyboard, sets: readonly KeycapSet[]): Fit {
  return getFitsByKeyboard(sets)(keyboard);
}

export function* listFits(keyboards: readonly Keyboard[], sets: readonly KeycapSet[]): Task<Fit[]> {
  const fits: Fit[] = [];
  for (const keyboard of keyboards) {
    fits.push(getFit(keyboard, sets));
    yield;
  }
  return fits;
}

const getVerdictCaches = memoizeWeak((_caps: readonly Cap[]) =>
  memoizeWeak((_keyboard: Keyboard): Partial<Record<string, Verdict>> => ({})),
);

/** Keyed by `set.caps` rather than `set`, so that a toggle keeps the verdict cached. */
function getVerdict(keyboard: Keyboard, set: KeycapSet): Verdict {
  const verdicts = getVerdictCaches(set.caps)(keyboard);
  return (verdicts[`${set.profile}|${set.stem}`] ??= computeVerdict(keyboard, set));
}

export function* listVerdicts(keyboards: readonly Keyboard[], set: KeycapSet): Task<Verdict[]> {
  const verdicts: Verdict[] = [];
  for (const keyboard of keyboards) {
    verdicts.push(getVerdict(keyboard, set));
    yield;
  }
  return verdicts;
}
