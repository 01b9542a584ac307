import { getLegendKey } from '@/services/catalog/legends';
import { PROFILES } from '@/types/catalog';
import type { Cap, KeycapSet } from '@/types/keycapSet';

import { findCapIndexesByLegend, getCapIndex, type CapBucket } from './capIndex';
import type { CapClass } from './matchRules';

/** Exceeds MAX_CAP_LINE_COUNT, so that ranks order by set first and by cap second. */
const RANKS_PER_SET = 1024;

/** One cap line during a fit. */
export interface PoolCap {
  cap: Cap;
  set: KeycapSet;
  legendKey: string;
  groupIndex: number;
  setRank: number;
  rank: number;
  freeCount: number;
}

interface GroupSource {
  set: KeycapSet;
  setRank: number;
  bucket: CapBucket;
}

/** Every usable cap of one width and class, in rank order. */
export interface CapGroup extends CapClass {
  index: number;
  sources: GroupSource[];
  /** Holds only the caps that the fit has looked at. */
  capsByRank: Map<number, PoolCap>;
}

export function createCapGroups(rankedSets: readonly KeycapSet[], widthKey: number): CapGroup[] {
  const groups = new Map<number, CapGroup>();
  rankedSets.forEach((set, setRank) => {
    const { profile } = set;
    const profileIndex = PROFILES.indexOf(profile);
    getCapIndex(set.caps)
      .get(widthKey)
      ?.forEach((bucket) => {
        const groupId = bucket.classId * PROFILES.length + profileIndex;
        let group = groups.get(groupId);
        if (!group) {
          const { row, shape } = bucket;
          group = { index: groups.size, profile, row, shape, sources: [], capsByRank: new Map() };
          groups.set(groupId, group);
        }
        group.sources.push({ set, setRank, bucket });
      });
  });
  return [...groups.values()];
}

function getPoolCap(group: CapGroup, { set, setRank }: GroupSource, capIndex: number): PoolCap {
  const rank = setRank * RANKS_PER_SET + capIndex;
  let poolCap = group.capsByRank.get(rank);
  if (!poolCap) {
    const cap = set.caps[capIndex];
    const legendKey = getLegendKey(cap.legend);
    poolCap = { cap, set, legendKey, groupIndex: group.index, setRank, rank, freeCount: cap.count };
    group.capsByRank.set(rank, poolCap);
  }
  return poolCap;
}

/** Returns the lowest-ranked unused cap with `legendKey`, or with any legend if it is null. */
export function findFreeCap(group: CapGroup, legendKey: string | null): PoolCap | null {
  for (const source of group.sources) {
    const capIndexes =
      legendKey === null
        ? source.bucket.capIndexes
        : findCapIndexesByLegend(source.bucket, source.set.caps, legendKey);
    if (!capIndexes) continue;
    for (const capIndex of capIndexes) {
      const poolCap = getPoolCap(group, source, capIndex);
      if (poolCap.freeCount > 0) return poolCap;
    }
  }
  return null;
}
