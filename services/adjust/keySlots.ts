import { sortBy } from 'es-toolkit';

import { getKeyRectangles } from '@/services/layout/geometry';
import type { KeyGeometry } from '@/types/keyboard';

import { layOutKeyRows, listObstacles, type KeyRow } from './keyRows';

/** Narrower gaps only separate clusters, and are too small to tap. */
const MIN_SLOT_WIDTH_U = 0.375;

/** A free spot where a key can be added. */
export interface KeySlot extends KeyGeometry {
  id: string;
  row: number;
}

/** One slot per unit of each gap, and one at the end of each row. */
export function listKeySlots(keyRows: readonly KeyRow[]): KeySlot[] {
  const positions = layOutKeyRows(keyRows);
  return keyRows.flatMap(({ row, y }) => {
    const createSlot = (x: number, widthU: number): KeySlot => ({
      id: `slot-r${row}x${x}`,
      row,
      x,
      y,
      widthU,
      shape: 'STANDARD',
    });
    const keyAreas = positions
      .filter((position) => position.row === row)
      .map((position) => getKeyRectangles(position)[0]);
    const slots: KeySlot[] = [];
    let x = 0;
    for (const area of sortBy([...keyAreas, ...listObstacles(positions, row)], ['x'])) {
      for (; area.x - x >= MIN_SLOT_WIDTH_U; x += 1)
        slots.push(createSlot(x, Math.min(area.x - x, 1)));
      x = area.x + area.width;
    }
    return [...slots, createSlot(x, 1)];
  });
}
