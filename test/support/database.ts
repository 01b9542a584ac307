import { openDatabase } from '@/stores/openDatabase';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { createStoredEntries } from './storedEntries';

export async function openStorage(storage) {
  let idCount = 0;
  const database = await openDatabase({
    storage,
    createId: () => `id-${++idCount}`,
    getCurrentDate: () => new Date('2027-01-08T12:00:00Z'),
  });
  storage.calls.length = 0;
  return database;
}

export async function openCollection(collection) {
  const storage = createMemoryStorage(await createStoredEntries(collection));
  const { collectionStore, saveStatusStore } = await openStorage(storage);
  return {
    storage,
    actions: collectionStore.getState().actions,
    getCollection: () => selectCollection(collectionStore),
    saveNow: saveStatusStore.getState().saveNow,
    hasFailed: () => saveStatusStore.getState().hasFailed,
  };
}

function selectCollection(collectionStore) {
  const { keyboards, sets, pullProgress, shopOrders } = collectionStore.getState();
  return { keyboards, sets, pullProgress, shopOrders };
}

/** Loads a copy of `storage`, as the next app start would. */
export async function loadAfterRestart(storage) {
  const { collectionStore } = await openStorage(createMemoryStorage(storage.values));
  return selectCollection(collectionStore);
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
