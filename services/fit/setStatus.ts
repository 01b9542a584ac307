import { sumBy } from 'es-toolkit';

import { formatCount } from '@/services/text/format';
import { PROFILE_NAMES, STEM_NAMES } from '@/services/text/names';
import type { Fit } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';
import type { Task } from '@/types/task';

import { computeFit } from './computeFit';
import { countSuppliedCaps } from './fitCounts';
import { previewToggle } from './togglePreview';

export interface SetStatus {
  /** What the set is doing now: "Supplies 48 caps". */
  supplyText: string;
  /** What its switch will do: "Off loses 13". */
  previewText: string;
}

function describeIdleSet(fit: Fit, set: KeycapSet): string {
  const { keyboard, slackMm } = fit;
  if (countSuppliedCaps(computeFit(keyboard, [set], slackMm), set.id) > 0) return 'On, not needed';
  if (set.profile === keyboard.profile) return 'On, but no cap suits these keys';
  return `On, but ${PROFILE_NAMES[set.profile]} heights are past the slack`;
}

function describeSupply(fits: readonly Fit[], set: KeycapSet): string {
  const stemFits = fits.filter(({ keyboard }) => keyboard.stem === set.stem);
  if (stemFits.length === 0) return `Needs a board with ${STEM_NAMES[set.stem]} stems`;
  if (!set.enabled) return 'Off';
  if (set.caps.length === 0) return 'On, but it has no caps';

  const suppliedCount = sumBy(stemFits, (fit) => countSuppliedCaps(fit, set.id));
  const keyboardCount = stemFits.filter((fit) => countSuppliedCaps(fit, set.id) > 0).length;
  if (keyboardCount > 1) return `Supplies ${keyboardCount} keyboards`;
  if (keyboardCount === 1) return `Supplies ${formatCount(suppliedCount, 'cap')}`;
  return stemFits.length === 1 ? describeIdleSet(stemFits[0], set) : 'On, not used';
}

function describePreview(set: KeycapSet, keyCount: number): string {
  if (set.enabled) return keyCount > 0 ? `Off loses ${keyCount}` : 'Off loses none';
  return keyCount > 0 ? `On fills ${keyCount} missing` : 'On fills none';
}

/** Describes `set` across `fits`: one keyboard's in Fit View, every keyboard's in the Sets List. */
export function* describeSetStatus(fits: readonly Fit[], set: KeycapSet): Task<SetStatus> {
  let keyCount = 0;
  for (const fit of fits) {
    keyCount += previewToggle(fit, set);
    yield;
  }
  return { supplyText: describeSupply(fits, set), previewText: describePreview(set, keyCount) };
}
