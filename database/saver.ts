import type { Collection } from '@/types/collection';
import type { KeyValueStorage } from '@/types/device';

import { encodeKeyboard } from './encoding';
import { serializeRecords } from './envelope';
import type { CollectionPart, LoadSuccess } from './loadCollection';
import { pullProgressRecordSchema, shopOrderRecordSchema } from './schemas';
import { createSetWriter, type SetWriter } from './setWriter';

const PARTS: readonly CollectionPart[] = ['keyboards', 'sets', 'pullProgress', 'shopOrders'];

export interface Saver extends Pick<SetWriter, 'canStoreSets'> {
  /** Queues a write of the changed parts of `collection`. Resolves to false if any write failed. */
  saveCollection(collection: Collection): Promise<boolean>;
}

/** The only writer of the collection. Writes run in series and always take the newest state. */
export function createSaver(storage: KeyValueStorage, loaded: LoadSuccess): Saver {
  const setWriter = createSetWriter(storage, loaded.capGroups);
  const savedParts = new Map<CollectionPart, unknown>(
    PARTS.map((part) => [part, loaded.collection[part]]),
  );
  let newestCollection = loaded.collection;
  let queue = Promise.resolve(true);

  function writePart(part: CollectionPart, collection: Collection): Promise<void> {
    switch (part) {
      case 'sets':
        return setWriter.writeSets(collection.sets);
      case 'keyboards':
        return writeRecords(part, collection.keyboards.map(encodeKeyboard));
      case 'pullProgress':
        return writeRecords(part, pullProgressRecordSchema.array().parse(collection.pullProgress));
      case 'shopOrders':
        return writeRecords(part, shopOrderRecordSchema.array().parse(collection.shopOrders));
    }
  }

  function writeRecords(key: CollectionPart, records: unknown[]): Promise<void> {
    return storage.setItem(key, serializeRecords(records));
  }

  async function writeChangedParts(): Promise<boolean> {
    let isSaved = true;
    for (const part of PARTS) {
      const collection = newestCollection;
      if (savedParts.get(part) === collection[part]) continue;
      // After a failed write the stored value is unknown, so the part stays dirty.
      savedParts.delete(part);
      try {
        await writePart(part, collection);
        savedParts.set(part, collection[part]);
      } catch {
        isSaved = false;
      }
    }
    return isSaved;
  }

  return {
    canStoreSets: setWriter.canStoreSets,
    saveCollection(collection) {
      newestCollection = collection;
      queue = queue.then(writeChangedParts);
      return queue;
    },
  };
}
