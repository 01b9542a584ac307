import { KIT_TYPES, type CapSpec, type KitDef, type KitType } from '@/types/catalog';
import type { CapDraft } from '@/types/keycapSet';

import kitData from './data/kits.json';
import { parseRowNotation } from './notation';

/** Parses notation keyed by row index, merging repeated caps into one line with a count. */
export function parseCapRows(rows: Partial<Record<string, string>>): CapSpec[] {
  const capsByKey = new Map<string, CapSpec>();
  for (const [row, notation = ''] of Object.entries(rows)) {
    for (const { legend, widthU, shape } of parseRowNotation(notation)) {
      const key = [row, widthU, shape, legend].join('|');
      const count = (capsByKey.get(key)?.count ?? 0) + 1;
      capsByKey.set(key, { row: Number(row), widthU, shape, legend, count });
    }
  }
  return [...capsByKey.values()];
}

export const KITS: readonly KitDef[] = KIT_TYPES.map((kitType) => ({
  kitType,
  caps: parseCapRows(kitData[kitType]),
}));

export function getKit(kitType: KitType): KitDef {
  return KITS[KIT_TYPES.indexOf(kitType)];
}

export function createKitCaps(kitTypes: readonly KitType[]): CapDraft[] {
  return kitTypes.flatMap((kitType) => getKit(kitType).caps.map((cap) => ({ ...cap, kitType })));
}
