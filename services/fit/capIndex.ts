import { getLegendKey } from '@/services/catalog/legends';
import { memoizeWeak } from '@/services/memoizeWeak';
import { SHAPES, type Shape } from '@/types/catalog';
import type { Cap } from '@/types/keycapSet';

/** The caps of one set that share a width, row and shape, as indexes into the set's `caps`. */
export interface CapBucket {
  /** Identifies the (row, shape) pair. */
  classId: number;
  row: number;
  shape: Shape;
  capIndexes: number[];
  /** Built on first use, because most fits read the legends of only a few sets. */
  capIndexesByLegendKey: Map<string, number[]> | null;
}

/** Quarter units are multiples of 1/48, and rounding to 1/48 allows the ±0.01U tolerance. */
export function getWidthKey(widthU: number): number {
  return Math.round(widthU * 48);
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Buckets by width key. Cached by the `caps` array, whose identity a toggle preserves. */
export const getCapIndex = memoizeWeak((caps: readonly Cap[]): Map<number, CapBucket[]> => {
  const bucketsByWidthKey = new Map<number, CapBucket[]>();
  caps.forEach(({ row, widthU, shape }, capIndex) => {
    const widthKey = getWidthKey(widthU);
    const classId = row * SHAPES.length + SHAPES.indexOf(shape);
    let bucket = bucketsByWidthKey.get(widthKey)?.findLast((other) => other.classId === classId);
    if (!bucket) {
      bucket = { classId, row, shape, capIndexes: [], capIndexesByLegendKey: null };
      appendToGroup(bucketsByWidthKey, widthKey, bucket);
    }
    bucket.capIndexes.push(capIndex);
  });
  return bucketsByWidthKey;
});

export function findCapIndexesByLegend(
  bucket: CapBucket,
  caps: readonly Cap[],
  legendKey: string,
): number[] | undefined {
  if (!bucket.capIndexesByLegendKey) {
    bucket.capIndexesByLegendKey = new Map();
    for (const capIndex of bucket.capIndexes) {
      appendToGroup(bucket.capIndexesByLegendKey, getLegendKey(caps[capIndex].legend), capIndex);
    }
  }
  return bucket.capIndexesByLegendKey.get(legendKey);
}
