import { difference, isEqual } from 'es-toolkit';

import { KIT_TYPES, type CapSpec, type KitType } from '@/types/catalog';
import type { CapDraft } from '@/types/keycapSet';

import { createKitCaps, getKit } from './kits';
import { getLegendKey } from './legends';

/** A kit is selected while the set holds any cap that it added. */
export function listSelectedKits(caps: readonly CapDraft[]): KitType[] {
  return KIT_TYPES.filter((kitType) => caps.some((cap) => cap.kitType === kitType));
}

/** Total counts of `caps` by row, size and legend. */
export function countCapsBySpec(caps: readonly CapSpec[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { row, widthU, shape, legend, count } of caps) {
    const key = `${row}|${widthU}|${shape}|${getLegendKey(legend)}`;
    counts.set(key, (counts.get(key) ?? 0) + count);
  }
  return counts;
}

export function isKitEdited(caps: readonly CapDraft[], kitType: KitType): boolean {
  const kitCaps = caps.filter((cap) => cap.kitType === kitType);
  return (
    kitCaps.length > 0 && !isEqual(countCapsBySpec(kitCaps), countCapsBySpec(getKit(kitType).caps))
  );
}

/** Adds and removes kits to match `kitTypes`. Kits that stay keep their edits; single caps stay. */
export function selectKits(caps: readonly CapDraft[], kitTypes: readonly KitType[]): CapDraft[] {
  return [
    ...caps.filter(({ kitType }) => kitType === null || kitTypes.includes(kitType)),
    ...createKitCaps(difference(kitTypes, listSelectedKits(caps))),
  ];
}
