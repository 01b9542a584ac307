import { createStore, type StoreApi } from 'zustand';

import { resetParts } from '@/database/freshStart';
import { loadCollection, type LoadFailure } from '@/database/loadCollection';
import { createSaver } from '@/database/saver';
import type { Device } from '@/types/device';

import { createCollectionStore, type CollectionStore } from './collectionStore';

export interface SaveStatus {
  hasFailed: boolean;
  /** Writes whatever is unsaved. Resolves once the attempt has ended. */
  saveNow(): Promise<void>;
}

export interface OpenedDatabase {
  status: 'opened';
  collectionStore: CollectionStore;
  saveStatusStore: StoreApi<SaveStatus>;
}

export interface FailedDatabase extends LoadFailure {
  /** Backs up and removes the parts that failed to load. */
  resetFailedParts(): Promise<void>;
}

/** Loads the collection and connects its store to the saver. After a failure nothing can write. */
export async function openDatabase(
  device: Pick<Device, 'storage' | 'createId' | 'getCurrentDate'>,
): Promise<OpenedDatabase | FailedDatabase> {
  const { storage, createId, getCurrentDate } = device;
  const loaded = await loadCollection(storage);
  if (loaded.status === 'failed') {
    return {
      ...loaded,
      resetFailedParts: () => resetParts(storage, loaded.failedParts, getCurrentDate()),
    };
  }

  const { canStoreSets, saveCollection } = createSaver(storage, loaded);
  const collectionStore = createCollectionStore(loaded.collection, {
    createId,
    getCurrentDate,
    canStoreSets,
  });
  const saveStatusStore = createStore<SaveStatus>((setState) => ({
    hasFailed: false,
    async saveNow() {
      const isSaved = await saveCollection(collectionStore.getState());
      setState({ hasFailed: !isSaved });
    },
  }));
  collectionStore.subscribe(() => void saveStatusStore.getState().saveNow());
  return { status: 'opened', collectionStore, saveStatusStore };
}
