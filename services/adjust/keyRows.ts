import { getKeyRectangles, getFullWidthU } from '@/services/layout/geometry';
import { formatPositionId, listLayoutRows } from '@/services/layout/presets';
import type { KeySize, Layout } from '@/types/catalog';
import type { Rectangle } from '@/types/geometry';
import type { Position } from '@/types/keyboard';

export interface KeySpec extends KeySize {
  label: string;
}

export interface RowKey extends KeySpec {
  /** The free space between the previous key and this one. */
  gapU: number;
}

/** Keys store gaps, not coordinates, so reversing an edit moves later keys back. */
export interface KeyRow {
  row: number;
  y: number;
  keys: RowKey[];
}

export interface KeyAddress {
  row: number;
  index: number;
}

/** `positions` must be in reading order. */
export function convertToKeyRows(layout: Layout, positions: readonly Position[]): KeyRow[] {
  return listLayoutRows(layout).map(({ row, y }) => ({
    row,
    y,
    keys: convertToRowKeys(positions.filter((position) => position.row === row)),
  }));
}

export function convertToRowKeys(
  rowPositions: readonly Omit<Position, 'id' | 'keyboardId'>[],
): RowKey[] {
  let rowEnd = 0;
  return rowPositions.map((position) => {
    const { label, widthU, shape, x } = position;
    const gapU = Math.max(getKeyRectangles(position)[0].x - rowEnd, 0);
    rowEnd = x + widthU;
    return { label, widthU, shape, gapU };
  });
}

/** The parts of `row` that two-row keys from the row above occupy, from left to right. */
export function listObstacles(positions: readonly Position[], row: number): Rectangle[] {
  return positions
    .filter((position) => position.row === row - 1)
    .flatMap((position) => getKeyRectangles(position).slice(1));
}

/** Returns positions in reading order. A key that would overlap an obstacle goes past it. */
export function layOutKeyRows(keyRows: readonly KeyRow[], keyboardId = ''): Position[] {
  const positions: Position[] = [];
  for (const { row, y, keys } of keyRows) {
    const obstacles = listObstacles(positions, row);
    let rowEnd = 0;
    for (const { gapU, label, widthU, shape } of keys) {
      const fullWidthU = getFullWidthU({ widthU, shape });
      let left = rowEnd + gapU;
      for (const obstacle of obstacles) {
        const obstacleEnd = obstacle.x + obstacle.width;
        if (left < obstacleEnd && obstacle.x < left + fullWidthU) left = obstacleEnd;
      }
      rowEnd = left + fullWidthU;
      const x = rowEnd - widthU;
      positions.push({ id: formatPositionId(row, x), keyboardId, row, widthU, shape, x, y, label });
    }
  }
  return positions;
}

export function getRowKeys(keyRows: readonly KeyRow[], row: number): RowKey[] {
  return keyRows.find((keyRow) => keyRow.row === row)?.keys ?? [];
}

/** One address per key, in the order of layOutKeyRows. */
export function listKeyAddresses(keyRows: readonly KeyRow[]): KeyAddress[] {
  return keyRows.flatMap(({ row, keys }) => keys.map((_key, index) => ({ row, index })));
}
