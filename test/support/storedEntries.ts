import { createSaver } from '@/database/saver';
import { EMPTY_COLLECTION, type Collection } from '@/types/collection';

import { createMemoryStorage } from '../standIns/memoryStorage';

/** Returns the storage entries that the app's own saver writes for `collection`. */
export async function createStoredEntries(
  collection: Partial<Collection>,
): Promise<[string, string][]> {
  const storage = createMemoryStorage();
  const saver = createSaver(storage, {
    status: 'loaded',
    collection: EMPTY_COLLECTION,
    capGroups: new Map(),
  });
  const isSaved = await saver.saveCollection({ ...EMPTY_COLLECTION, ...collection });
  if (!isSaved) throw new Error('collection does not satisfy the storage schemas');
  return [...storage.values];
}
