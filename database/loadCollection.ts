import type { Collection } from '@/types/collection';
import type { KeyValueStorage } from '@/types/device';
import type { Cap, KeycapSet } from '@/types/keycapSet';

import { decodeKeyboard, decodeSet } from './encoding';
import { NewerFormatError, parseRecords } from './envelope';
import {
  capGroupRecordSchema,
  keyboardRecordSchema,
  pullProgressRecordSchema,
  setRecordSchema,
  shopOrderRecordSchema,
  type CapGroupRecord,
} from './schemas';

export type CollectionPart = keyof Collection;

/** The stored revision of each in-memory `caps` array. */
export type CapGroupsByCaps = Map<readonly Cap[], CapGroupRecord>;

export interface LoadSuccess {
  status: 'loaded';
  collection: Collection;
  capGroups: CapGroupsByCaps;
}

export interface LoadFailure {
  status: 'failed';
  failedParts: CollectionPart[];
  isNewerFormat: boolean;
}

async function loadSets(
  storage: KeyValueStorage,
  capGroups: CapGroupsByCaps,
): Promise<KeycapSet[]> {
  const records = parseRecords(await storage.getItem('sets'), setRecordSchema);
  const groups = parseRecords(await storage.getItem('caps'), capGroupRecordSchema);
  return records.map((record) => {
    const group = groups.find(
      ({ setId, revision }) => revision === record.capsRevision && setId === record.id,
    );
    if (!group)
      throw new Error(`set ${record.id} names absent capsRevision ${record.capsRevision}`);
    const set = decodeSet(record, group);
    capGroups.set(set.caps, group);
    return set;
  });
}

/** Reads and validates every key. Never writes. */
export async function loadCollection(storage: KeyValueStorage): Promise<LoadSuccess | LoadFailure> {
  const failure: LoadFailure = { status: 'failed', failedParts: [], isNewerFormat: false };
  const capGroups: CapGroupsByCaps = new Map();

  async function loadPart<Item>(
    part: CollectionPart,
    load: () => Promise<Item[]>,
  ): Promise<Item[]> {
    try {
      return await load();
    } catch (error) {
      failure.failedParts.push(part);
      failure.isNewerFormat ||= error instanceof NewerFormatError;
      return [];
    }
  }

  const collection: Collection = {
    keyboards: await loadPart('keyboards', async () =>
      parseRecords(await storage.getItem('keyboards'), keyboardRecordSchema).map(decodeKeyboard),
    ),
    sets: await loadPart('sets', () => loadSets(storage, capGroups)),
    pullProgress: await loadPart('pullProgress', async () =>
      parseRecords(await storage.getItem('pullProgress'), pullProgressRecordSchema),
    ),
    shopOrders: await loadPart('shopOrders', async () =>
      parseRecords(await storage.getItem('shopOrders'), shopOrderRecordSchema),
    ),
  };
  return failure.failedParts.length > 0 ? failure : { status: 'loaded', collection, capGroups };
}
