import { convertToTenths, getProfileRow } from '@/services/catalog/profiles';
import type { Profile, Shape } from '@/types/catalog';
import type { FitState } from '@/types/fit';

const EXACT_TOLERANCE_TENTHS = 1;

export interface FitTarget {
  profile: Profile;
  slackTenths: number;
}

export interface KeyClass {
  row: number;
  shape: Shape;
}

/** Caps of one width and class are physically interchangeable. */
export interface CapClass extends KeyClass {
  profile: Profile;
}

export interface ClassMatch {
  /** The state of a blank cap, or one with the key's legend. */
  state: Exclude<FitState, 'MISSING'>;
  /** The state of a cap with any other legend, which cannot be a twin. */
  standInState: FitState;
  isTwin: boolean;
  offsetTenths: number;
}

export function isShapeCompatible(capShape: Shape, keyShape: Shape): boolean {
  return capShape === keyShape || (capShape === 'STANDARD' && keyShape === 'BAR');
}

/** Applies the height and row rules to a cap and a key of equal width. Null if they never match. */
export function matchClasses(cap: CapClass, key: KeyClass, target: FitTarget): ClassMatch | null {
  const rowDistance = Math.abs(cap.row - key.row);
  const hasTargetProfile = cap.profile === target.profile;
  if (rowDistance > 1 && !hasTargetProfile) return null;
  if (!isShapeCompatible(cap.shape, key.shape)) return null;

  const capRow = getProfileRow(cap.profile, cap.row);
  const keyRow = getProfileRow(target.profile, key.row);
  const offsetTenths = convertToTenths(capRow.heightMm) - convertToTenths(keyRow.heightMm);
  const standInState = getStateByHeight(rowDistance, Math.abs(offsetTenths), target.slackTenths);
  const isTwin = hasTargetProfile && capRow.mouldLabel === keyRow.mouldLabel;
  const state = isTwin ? 'EXACT' : standInState;
  return state === 'MISSING' ? null : { state, standInState, isTwin, offsetTenths };
}

function getStateByHeight(
  rowDistance: number,
  differenceTenths: number,
  slackTenths: number,
): FitState {
  if (rowDistance === 0 && differenceTenths <= EXACT_TOLERANCE_TENTHS) return 'EXACT';
  return rowDistance <= 1 && differenceTenths <= slackTenths ? 'NEIGHBOUR' : 'MISSING';
}
