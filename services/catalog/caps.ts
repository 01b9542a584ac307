import { sumBy } from 'es-toolkit';

import { memoizeWeak } from '@/services/memoizeWeak';
import type { CapSpec } from '@/types/catalog';
import type { Cap, CapDraft, KeycapSet, SetDraft } from '@/types/keycapSet';

export const countCaps = memoizeWeak((caps: readonly CapSpec[]): number =>
  sumBy(caps, (cap) => cap.count),
);

/** A cap's id derives from `setId` and its index, so ids are not stored. */
export function formatCapId(setId: string, index: number): string {
  return `${setId}:${index}`;
}

export function assignCapIds(setId: string, drafts: readonly CapDraft[]): Cap[] {
  return drafts.map(({ row, widthU, shape, legend, count, kitType }, index) => ({
    id: formatCapId(setId, index),
    setId,
    row,
    widthU,
    shape,
    legend,
    count,
    kitType,
  }));
}

export function createKeycapSet(id: string, draft: SetDraft, createdAt = ''): KeycapSet {
  return { ...draft, id, enabled: true, createdAt, caps: assignCapIds(id, draft.caps) };
}
