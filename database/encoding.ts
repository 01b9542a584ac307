import { formatCapId } from '@/services/catalog/caps';
import { formatPositionId } from '@/services/layout/presets';
import { memoizeWeak } from '@/services/memoizeWeak';
import { KIT_TYPES, SHAPES } from '@/types/catalog';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import {
  capGroupRecordSchema,
  keyboardRecordSchema,
  NO_KIT_INDEX,
  setFieldsSchema,
  type CapGroupRecord,
  type KeyboardRecord,
  type SetRecord,
} from './schemas';

// Encoders parse with the schema that loading uses, so the app never writes what it cannot read.
// Results are cached because a write encodes every record, though a change affects only one.

export const encodeKeyboard = memoizeWeak((keyboard: Keyboard): KeyboardRecord => {
  const positions = keyboard.positions?.map(({ row, x, y, widthU, shape, label }) => [
    row,
    x,
    y,
    widthU,
    SHAPES.indexOf(shape),
    label,
  ]);
  return keyboardRecordSchema.parse({ ...keyboard, positions });
});

export function decodeKeyboard({ positions, ...keyboard }: KeyboardRecord): Keyboard {
  if (!positions) return keyboard;
  return {
    ...keyboard,
    positions: positions.map(([row, x, y, widthU, shapeIndex, label]) => ({
      id: formatPositionId(row, x),
      keyboardId: keyboard.id,
      row,
      x,
      y,
      widthU,
      shape: SHAPES[shapeIndex],
      label,
    })),
  };
}

const encodeSetFields = memoizeWeak((set: KeycapSet) => setFieldsSchema.parse(set));

export function encodeSet(set: KeycapSet, capsRevision: number): SetRecord {
  return { ...encodeSetFields(set), capsRevision };
}

export function encodeCapGroup(set: KeycapSet, revision: number): CapGroupRecord {
  const caps = set.caps.map(({ row, widthU, shape, legend, count, kitType }) => [
    row,
    widthU,
    SHAPES.indexOf(shape),
    legend,
    count,
    kitType ? KIT_TYPES.indexOf(kitType) : NO_KIT_INDEX,
  ]);
  return capGroupRecordSchema.parse({ setId: set.id, revision, caps });
}

export function decodeSet(record: SetRecord, group: CapGroupRecord): KeycapSet {
  const { id, name, profile, stem, enabled, palette, createdAt } = record;
  const caps = group.caps.map(([row, widthU, shapeIndex, legend, count, kitIndex], index) => ({
    id: formatCapId(id, index),
    setId: id,
    row,
    widthU,
    shape: SHAPES[shapeIndex],
    legend,
    count,
    kitType: kitIndex === NO_KIT_INDEX ? null : KIT_TYPES[kitIndex],
  }));
  return { id, name, profile, stem, enabled, palette, createdAt, caps };
}
