import type { KeyValueStorage } from '@/types/device';
import type { KeycapSet } from '@/types/keycapSet';

import { encodeCapGroup, encodeSet } from './encoding';
import { serializeRecords } from './envelope';
import type { CapGroupsByCaps } from './loadCollection';
import type { CapGroupRecord } from './schemas';

const MAX_CAPS_BYTES = 1_900_000;
/** Android cannot read a larger value. The headroom holds old revisions during a commit. */
const MAX_VALUE_BYTES = 2_000_000;

export interface SetWriter {
  canStoreSets(sets: readonly KeycapSet[]): boolean;
  writeSets(sets: readonly KeycapSet[]): Promise<void>;
}

function countBytes(groups: readonly CapGroupRecord[]): number {
  return new TextEncoder().encode(serializeRecords(groups)).length;
}

/**
 * Writes `caps` and `sets` so that a crash between them tears no set: `caps` first gets both the
 * old and the new revisions, the `sets` write is the commit, and stale revisions go afterwards.
 */
export function createSetWriter(
  storage: KeyValueStorage,
  loadedGroups: CapGroupsByCaps,
): SetWriter {
  // Every revision that the stored `sets` may name. A rejected write may still have been applied.
  let storedGroups = loadedGroups;
  let hasStaleGroups = false;

  function resolveGroups(sets: readonly KeycapSet[]): CapGroupRecord[] {
    const revisions = [...storedGroups.values()].map((group) => group.revision);
    const nextRevision = Math.max(0, ...revisions) + 1;
    return sets.map((set) => storedGroups.get(set.caps) ?? encodeCapGroup(set, nextRevision));
  }

  return {
    canStoreSets(sets) {
      const groups = resolveGroups(sets);
      const staleGroups = [...storedGroups.values()].filter((group) => !groups.includes(group));
      const byteCount = countBytes(groups);
      return byteCount <= MAX_CAPS_BYTES && byteCount + countBytes(staleGroups) <= MAX_VALUE_BYTES;
    },

    async writeSets(sets) {
      const groups = resolveGroups(sets);
      const currentGroups = new Map(sets.map((set, index) => [set.caps, groups[index]]));
      const mergedGroups = new Map([...storedGroups, ...currentGroups]);
      if (mergedGroups.size > storedGroups.size) {
        await storage.setItem('caps', serializeRecords([...mergedGroups.values()]));
        storedGroups = mergedGroups;
      }

      const records = sets.map((set, index) => encodeSet(set, groups[index].revision));
      await storage.setItem('sets', serializeRecords(records));
      hasStaleGroups ||= storedGroups.size > currentGroups.size;
      storedGroups = currentGroups;

      if (hasStaleGroups) await storage.setItem('caps', serializeRecords(groups));
      hasStaleGroups = false;
    },
  };
}
