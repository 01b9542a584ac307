import type { Fit, Verdict } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { computeFit } from './computeFit';
import { countResults } from './fitCounts';

/** Fits `set` alone, enabled or not, with its own profile as the target. */
export function computeSoloFit(keyboard: Keyboard, set: KeycapSet): Fit {
  return computeFit(
    { ...keyboard, profile: set.profile },
    [{ ...set, enabled: true }],
    keyboard.slackMm,
  );
}

export function computeVerdict(keyboard: Keyboard, set: KeycapSet): Verdict {
  if (set.stem !== keyboard.stem) return { kind: 'STEM_MISMATCH' };
  return {
    kind: 'JUDGED',
    counts: countResults(computeSoloFit(keyboard, set).results),
    otherProfile: set.profile === keyboard.profile ? null : set.profile,
  };
}

export function isFittingVerdict(verdict: Verdict): boolean {
  return verdict.kind === 'JUDGED' && verdict.counts.MISSING === 0;
}
