import type { AssignedResult, FitCounts, FitState, Verdict } from '@/types/fit';

import { formatCount, formatMillimetres } from './format';
import { formatKeyName, formatLegend } from './keyText';
import { PROFILE_NAMES, ROW_NAMES } from './names';

export const STATE_NAMES: Record<FitState, string> = {
  EXACT: 'exact',
  NEIGHBOUR: 'neighbour',
  MISSING: 'missing',
};

/** The state whose colour summarises `counts`. Stand-ins rank with neighbours. */
export function getOverallState(counts: FitCounts): FitState {
  if (counts.MISSING > 0) return 'MISSING';
  return counts.NEIGHBOUR + counts.standIns > 0 ? 'NEIGHBOUR' : 'EXACT';
}

function formatCompleteFit(counts: FitCounts, profileSuffix = ''): string {
  const { standIns, NEIGHBOUR } = counts;
  return [
    (standIns > 0 ? 'Fits by size' : 'Fits') + profileSuffix,
    standIns > 0 && formatCount(standIns, 'wrong legend'),
    NEIGHBOUR > 0 && formatCount(NEIGHBOUR, 'neighbour'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The short form for a card: "Fits", "3 missing". */
export function formatFitStatus(counts: FitCounts): string {
  return counts.MISSING > 0 ? `${counts.MISSING} missing` : formatCompleteFit(counts);
}

/** The sentence above the plate. */
export function formatAnswer(counts: FitCounts): string {
  if (counts.MISSING > 0) return `${formatCount(counts.MISSING, 'key')} missing`;
  if (counts.standIns > 0) return formatCompleteFit({ ...counts, NEIGHBOUR: 0 });
  if (counts.NEIGHBOUR > 0) return formatCompleteFit(counts);
  return `Fits. ${counts.total} of ${formatCount(counts.total, 'key')}`;
}

export function formatVerdict(verdict: Verdict): string {
  if (verdict.kind === 'STEM_MISMATCH') return 'Stem mismatch';
  const { counts, otherProfile } = verdict;
  const suffix = otherProfile ? ` as ${PROFILE_NAMES[otherProfile]}` : '';
  return counts.MISSING > 0
    ? `${counts.MISSING} short${suffix}`
    : formatCompleteFit(counts, suffix);
}

export function formatStandIn({ cap, position }: AssignedResult): string {
  return `${formatLegend(cap.legend)} stands in for ${formatLegend(position.label)}`;
}

export function formatHeightOffset(heightOffsetMm: number): string {
  if (heightOffsetMm === 0) return 'of the same height';
  return `${formatMillimetres(Math.abs(heightOffsetMm))} ${heightOffsetMm > 0 ? 'taller' : 'lower'}`;
}

/** What keeps an assigned cap from being the ideal one. Empty for the key's own exact cap. */
export function listCapCaveats(result: AssignedResult): string[] {
  const { state, cap, heightOffsetMm, isStandIn } = result;
  return [
    ...(state === 'NEIGHBOUR'
      ? [`A ${ROW_NAMES[cap.row]}-row cap, ${formatHeightOffset(heightOffsetMm)}`]
      : []),
    ...(isStandIn ? [formatStandIn(result)] : []),
  ];
}

export function formatNeighbour({ position, cap, heightOffsetMm }: AssignedResult): string {
  return `${formatKeyName(position)} takes a ${ROW_NAMES[cap.row]}-row cap, ${formatHeightOffset(heightOffsetMm)}`;
}
