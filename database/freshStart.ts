import type { KeyValueStorage } from '@/types/device';

import type { CollectionPart } from './loadCollection';
import type { StorageKey } from './schemas';

/**
 * Copies the readable values of `parts` to backup keys, then removes them. Other parts are kept.
 * Rejects before any removal if a copy fails.
 */
export async function resetParts(
  storage: KeyValueStorage,
  parts: readonly CollectionPart[],
  date: Date,
): Promise<void> {
  // `sets` precedes `caps`, so an interruption never leaves a set without its caps.
  const keys = parts.flatMap((part): StorageKey[] => (part === 'sets' ? ['sets', 'caps'] : [part]));
  for (const key of keys) {
    const text = await storage.getItem(key).catch(() => null);
    if (text !== null) await storage.setItem(`backup:${date.toISOString()}:${key}`, text);
  }
  for (const key of keys) await storage.removeItem(key);
}
