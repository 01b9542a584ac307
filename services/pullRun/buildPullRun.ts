import { groupBy, partition } from 'es-toolkit';

import {
  listAssignedResults,
  listMissingPositions,
  listNeighbours,
  listStandIns,
} from '@/services/fit/fitCounts';
import { getHeightU } from '@/services/layout/geometry';
import { formatNeighbour, formatStandIn } from '@/services/text/fitText';
import { formatCount } from '@/services/text/format';
import { formatKeyName, formatLegend, formatRow, listKeyNames } from '@/services/text/keyText';
import type { Fit, FitResult } from '@/types/fit';
import type { Position } from '@/types/keyboard';
import type { PullRunStep, Tool } from '@/types/pullRun';

const MIN_STABILIZED_SIZE_U = 2;
const RING_PULLER_TIP = 'A wire puller is gentler: a ring can scuff the sides of a cap.';
const STABILIZER_TIP = 'Lift one stem: the other should follow, with the wire clipped in.';

function isStabilized({ widthU, shape }: Position): boolean {
  return Math.max(widthU, getHeightU(shape)) >= MIN_STABILIZED_SIZE_U;
}

function createStep(
  tool: Tool,
  positions: Position[],
  title: string,
  notes: string[],
): PullRunStep {
  return { tool, positionIds: positions.map(({ id }) => id), title, notes };
}

function formatKeyList(positions: Position[]): string {
  return listKeyNames(positions).join(', ');
}

function buildWirePullerSteps(positions: Position[]): PullRunStep[] {
  if (positions.length === 0) return [];
  const notes = [formatKeyList(positions), 'Ease each end up in turn.'];
  return [createStep('WIRE_PULLER', positions, 'Pull the stabilized keys', notes)];
}

function buildRingPullerSteps(positions: Position[]): PullRunStep[] {
  return Object.values(groupBy(positions, ({ row }) => row)).map((rowPositions, index) => {
    const [{ row, label }] = rowPositions;
    const summary = `${formatCount(rowPositions.length, 'key')}, starting at ${formatLegend(label)}`;
    return createStep(
      'RING_PULLER',
      rowPositions,
      `Pull the ${formatRow(row)}`,
      index === 0 ? [summary, RING_PULLER_TIP] : [summary],
    );
  });
}

function buildStabilizerSteps(positions: Position[]): PullRunStep[] {
  return positions.map((position, index) => {
    const location = `On the ${formatRow(position.row)}`;
    return createStep(
      'STABILIZER_CHECK',
      [position],
      `Check ${formatKeyName(position)}`,
      index === 0 ? [location, STABILIZER_TIP] : [location],
    );
  });
}

/** Names the caps from every set except the row's main supplier, which gives the rest. */
function describeSources(results: FitResult[]): string[] {
  const groups = Object.values(
    groupBy(listAssignedResults(results), ({ sourceSet }) => sourceSet.id),
  );
  return groups
    .sort((left, right) => right.length - left.length)
    .map((group, index) => {
      const caps =
        index === 0
          ? formatCount(group.length, 'cap')
          : formatKeyList(group.map(({ position, cap }) => ({ ...position, label: cap.legend })));
      return `From ${group[0].sourceSet.name}: ${caps}`;
    });
}

function buildInstallSteps(results: FitResult[]): PullRunStep[] {
  return Object.values(groupBy(results, ({ position }) => position.row)).map((rowResults) => {
    const positions = rowResults.map(({ position }) => position);
    const missingPositions = listMissingPositions(rowResults);
    return createStep('HAND', positions, `Install the ${formatRow(positions[0].row)}`, [
      ...describeSources(rowResults),
      ...listNeighbours(rowResults).map(formatNeighbour),
      ...listStandIns(rowResults).map(formatStandIn),
      ...(missingPositions.length > 0
        ? [`Missing, so the old cap goes back on: ${formatKeyList(missingPositions)}`]
        : []),
    ]);
  });
}

export function buildPullRun({
  positions,
  results,
}: Pick<Fit, 'positions' | 'results'>): PullRunStep[] {
  const [stabilizedPositions, plainPositions] = partition(positions, isStabilized);
  return [
    ...buildWirePullerSteps(stabilizedPositions),
    ...buildRingPullerSteps(plainPositions),
    ...buildStabilizerSteps(stabilizedPositions),
    ...buildInstallSteps(results),
  ];
}
