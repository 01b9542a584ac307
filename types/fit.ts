import type { Profile } from './catalog';
import type { Keyboard, Position } from './keyboard';
import type { Cap, KeycapSet } from './keycapSet';

export const FIT_STATES = ['EXACT', 'NEIGHBOUR', 'MISSING'] as const;
export type FitState = (typeof FIT_STATES)[number];

export type SourceSet = Pick<KeycapSet, 'id' | 'name' | 'profile' | 'palette'>;

interface BaseFitResult {
  positionId: string;
  position: Position;
  /** Absolute difference between the cap's height and the target height; 0 when MISSING. */
  heightDiffMm: number;
  /** Cap height minus target height: positive when the cap is taller. */
  heightOffsetMm: number;
  /** True when the cap is neither blank nor printed with the key's legend. */
  isStandIn: boolean;
}

export interface AssignedResult extends BaseFitResult {
  state: 'EXACT' | 'NEIGHBOUR';
  capId: string;
  cap: Cap;
  sourceSet: SourceSet;
}

export interface MissingResult extends BaseFitResult {
  state: 'MISSING';
  capId: null;
  cap: null;
  sourceSet: null;
}

export type FitResult = AssignedResult | MissingResult;

export interface Fit {
  keyboard: Keyboard;
  /** Every set passed to computeFit, usable or not, in list order. */
  sets: readonly KeycapSet[];
  slackMm: number;
  positions: Position[];
  /** One result per position, in the same order. */
  results: FitResult[];
}

export interface FitCounts extends Record<FitState, number> {
  standIns: number;
  total: number;
}

export type Verdict =
  | { kind: 'STEM_MISMATCH' }
  /** `otherProfile` is the set's profile when it differs from the keyboard's. */
  | { kind: 'JUDGED'; counts: FitCounts; otherProfile: Profile | null };

interface BaseFreeFix {
  /** The drop in the MISSING count. */
  filledCount: number;
  /** The new results of keys that were MISSING. */
  filledResults: AssignedResult[];
}

export interface EnableSetFix extends BaseFreeFix {
  kind: 'ENABLE_SET';
  set: KeycapSet;
}

export interface RaiseSlackFix extends BaseFreeFix {
  kind: 'RAISE_SLACK';
  slackMm: number;
}

/** A change that reduces the MISSING count without a purchase. */
export type FreeFix = EnableSetFix | RaiseSlackFix;
