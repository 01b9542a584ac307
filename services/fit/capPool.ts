import { BLANK_LEGEND_KEY } from '@/services/catalog/legends';
import { PROFILES } from '@/types/catalog';
import type { Cap, KeycapSet } from '@/types/keycapSet';

import { getCapIndex, type CapBucket } from './capIndex';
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
  /** Built by the first failed search, so that later searches for absent legends scan no set. */
  legendKeys: Set<string> | null;
  /** The last result of findSubstituteCap. */
  substituteCap?: PoolCap | null;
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
          group = {
            index: groups.size,
            profile,
            row,
            shape,
            sources: [],
            capsByRank: new Map(),
            legendKeys: null,
          };
          groups.set(groupId, group);
        }
        group.sources.push({ set, setRank, bucket });
      });
  });
  return [...groups.values()];
}

function getPoolCap(
  group: CapGroup,
  { set, setRank, bucket }: GroupSource,
  offset: number,
): PoolCap {
  const capIndex = bucket.capIndexes[offset];
  const rank = setRank * RANKS_PER_SET + capIndex;
  let poolCap = group.capsByRank.get(rank);
  if (!poolCap) {
    const cap = set.caps[capIndex];
    const legendKey = bucket.legendKeys[offset];
    poolCap = { cap, set, legendKey, groupIndex: group.index, setRank, rank, freeCount: cap.count };
    group.capsByRank.set(rank, poolCap);
  }
  return poolCap;
}

/** Returns the lowest-ranked unused cap with `legendKey`, or with any legend if it is null. */
export function findFreeCap(group: CapGroup, legendKey: string | null): PoolCap | null {
  if (legendKey !== null && group.legendKeys?.has(legendKey) === false) return null;
  for (const source of group.sources) {
    const { capIndexes, legendKeys } = source.bucket;
    const firstOffset = legendKey === null ? 0 : legendKeys.indexOf(legendKey);
    if (firstOffset < 0) continue;
    for (let offset = firstOffset; offset < capIndexes.length; offset++) {
      if (legendKey !== null && legendKeys[offset] !== legendKey) continue;
      const poolCap = getPoolCap(group, source, offset);
      if (poolCap.freeCount > 0) return poolCap;
    }
  }
  group.legendKeys ??= new Set(group.sources.flatMap(({ bucket }) => bucket.legendKeys));
  return null;
}

/** Returns the group's best unused cap for a key of another legend: a blank if there is one. */
export function findSubstituteCap(group: CapGroup): PoolCap | null {
  if (group.substituteCap === undefined || group.substituteCap?.freeCount === 0) {
    group.substituteCap = findFreeCap(group, BLANK_LEGEND_KEY) ?? findFreeCap(group, null);
  }
  return group.substituteCap;
}
