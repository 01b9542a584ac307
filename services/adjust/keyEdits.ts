import { KEY_STEP_U, MIN_KEY_WIDTH_U } from '@/types/limits';

import {
  convertToRowKeys,
  getRowKeys,
  layOutKeyRows,
  type KeyAddress,
  type KeyRow,
  type KeySpec,
  type RowKey,
} from './keyRows';
import type { KeySlot } from './keySlots';

const NEW_KEY: KeySpec = { label: 'Fn', widthU: 1, shape: 'STANDARD' };

/** The rows after an edit, and the key that is then selected. */
export interface KeyEdit {
  keyRows: KeyRow[];
  selection: KeyAddress | null;
}

/** Like Array.prototype.splice on one row, without mutating it. */
export function spliceKeys(
  keyRows: readonly KeyRow[],
  { row, index }: KeyAddress,
  deleteCount: number,
  newKeys: RowKey[],
): KeyRow[] {
  return keyRows.map((keyRow) => {
    if (keyRow.row !== row) return keyRow;
    return {
      ...keyRow,
      keys: [...keyRow.keys.slice(0, index), ...newKeys, ...keyRow.keys.slice(index + deleteCount)],
    };
  });
}

function addToGap(keyRows: KeyRow[], address: KeyAddress, deltaU: number): KeyRow[] {
  const key = getRowKeys(keyRows, address.row).at(address.index);
  return key ? spliceKeys(keyRows, address, 1, [{ ...key, gapU: key.gapU + deltaU }]) : keyRows;
}

export function changeKey(keyRows: KeyRow[], address: KeyAddress, spec: KeySpec): KeyEdit {
  const { gapU } = getRowKeys(keyRows, address.row)[address.index];
  return { keyRows: spliceKeys(keyRows, address, 1, [{ ...spec, gapU }]), selection: address };
}

export function canSplitKey({ widthU }: KeySpec): boolean {
  return widthU >= 2 * MIN_KEY_WIDTH_U;
}

/** Halves a bar. Any other key gives up 1U on its right. */
export function splitKey(keyRows: KeyRow[], address: KeyAddress): KeyEdit {
  const key = getRowKeys(keyRows, address.row)[address.index];
  const halfWidthU = Math.floor(key.widthU / 2 / KEY_STEP_U) * KEY_STEP_U;
  const rightKey = { ...(key.shape === 'BAR' ? { ...key, widthU: halfWidthU } : NEW_KEY), gapU: 0 };
  const leftKey = { ...key, widthU: key.widthU - rightKey.widthU };
  return { keyRows: spliceKeys(keyRows, address, 1, [leftKey, rightKey]), selection: address };
}

/** Leaves a gap, so the other keys stay where they are. */
export function removeKey(keyRows: KeyRow[], { row, index }: KeyAddress): KeyEdit {
  const rowPositions = layOutKeyRows(keyRows).filter((position) => position.row === row);
  rowPositions.splice(index, 1);
  return {
    keyRows: spliceKeys(keyRows, { row, index: 0 }, Infinity, convertToRowKeys(rowPositions)),
    selection: null,
  };
}

export function addKey(keyRows: KeyRow[], slot: KeySlot): KeyEdit {
  const { row } = slot;
  const rowPositions = layOutKeyRows(keyRows).filter((position) => position.row === row);
  const index = rowPositions.filter(({ x }) => x < slot.x).length;
  const keys = convertToRowKeys([
    ...rowPositions.slice(0, index),
    { ...slot, ...NEW_KEY },
    ...rowPositions.slice(index),
  ]);
  return {
    keyRows: spliceKeys(keyRows, { row, index: 0 }, Infinity, keys),
    selection: { row, index },
  };
}

/** Swaps the key at `address` with the next one, which it touches. */
function swapKeys(keyRows: KeyRow[], address: KeyAddress): KeyRow[] {
  const [leftKey, rightKey] = getRowKeys(keyRows, address.row).slice(address.index);
  return spliceKeys(keyRows, address, 2, [
    { ...rightKey, gapU: leftKey.gapU },
    { ...leftKey, gapU: 0 },
  ]);
}

function getKeyX(keyRows: KeyRow[], { row, index }: KeyAddress): number {
  return layOutKeyRows(keyRows).filter((position) => position.row === row)[index].x;
}

/** Moves a key a quarter unit into free space, or swaps it with a key that it touches. */
export function moveKey(keyRows: KeyRow[], address: KeyAddress, direction: -1 | 1): KeyEdit {
  const { row, index } = address;
  const keys = getRowKeys(keyRows, row);
  const freeSpaceU = direction < 0 ? keys[index].gapU : (keys.at(index + 1)?.gapU ?? Infinity);
  if (freeSpaceU === 0) {
    const otherIndex = index + direction;
    if (otherIndex < 0) return { keyRows, selection: address };
    return {
      keyRows: swapKeys(keyRows, { row, index: Math.min(index, otherIndex) }),
      selection: { row, index: otherIndex },
    };
  }

  const deltaU = direction * Math.min(KEY_STEP_U, freeSpaceU);
  const movedRows = addToGap(
    addToGap(keyRows, address, deltaU),
    { row, index: index + 1 },
    -deltaU,
  );
  // Beside a two-row key a step has no visible effect, so the move continues until it has one.
  if (getKeyX(movedRows, address) === getKeyX(keyRows, address))
    return moveKey(movedRows, address, direction);
  return { keyRows: movedRows, selection: address };
}
