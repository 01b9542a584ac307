import { getLegendKey } from '@/services/catalog/legends';
import { memoizeWeak } from '@/services/memoizeWeak';
import { ROWS, SHAPES, type Shape } from '@/types/catalog';
import type { Cap } from '@/types/keycapSet';

/** The caps of one set that share a width, row and shape. */
export interface CapBucket {
  /** Identifies the (row, shape) pair. */
  classId: number;
  row: number;
  shape: Shape;
  /** Indexes into the set's `caps`. */
  capIndexes: number[];
  /** Parallel to `capIndexes`. */
  legendKeys: string[];
}

/** Quarter units are multiples of 1/48, and rounding to 1/48 allows the ±0.01U tolerance. */
export function getWidthKey(widthU: number): number {
  return Math.round(widthU * 48);
}

/**
 * Buckets by width key, in sparse arrays indexed by `classId`. Cached by the `caps` array, whose
 * identity a toggle preserves.
 */
export const getCapIndex = memoizeWeak((caps: readonly Cap[]): Map<number, CapBucket[]> => {
  const bucketsByWidthKey = new Map<number, CapBucket[]>();
  caps.forEach(({ row, widthU, shape, legend }, capIndex) => {
    const widthKey = getWidthKey(widthU);
    let buckets = bucketsByWidthKey.get(widthKey);
    if (!buckets) {
      buckets = [];
      bucketsByWidthKey.set(widthKey, buckets);
    }
    const classId = SHAPES.indexOf(shape) * ROWS.length + row;
    const bucket = (buckets[classId] ??= { classId, row, shape, capIndexes: [], legendKeys: [] });
    bucket.capIndexes.push(capIndex);
    bucket.legendKeys.push(getLegendKey(legend));
  });
  return bucketsByWidthKey;
});
