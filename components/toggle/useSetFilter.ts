import { deburr } from 'es-toolkit';
import { useCallback, useState } from 'react';

import type { KeycapSet } from '@/types/keycapSet';

/** From this many sets on, lists get search and a filter. */
export const LONG_LIST_LENGTH = 8;

export interface SetFilter {
  query: string;
  state: 'ALL' | 'ON' | 'OFF';
}

export interface SetFiltering {
  filter: SetFilter;
  setFilter(filter: SetFilter): void;
  filterSets(sets: readonly KeycapSet[]): KeycapSet[];
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, '');
}

export function useSetFilter(): SetFiltering {
  const [filter, setFilter] = useState<SetFilter>({ query: '', state: 'ALL' });
  const filterSets = useCallback(
    (sets: readonly KeycapSet[]) => {
      if (sets.length < LONG_LIST_LENGTH) return [...sets];
      const query = normalizeText(filter.query);
      return sets
        .filter((set) => filter.state === 'ALL' || set.enabled === (filter.state === 'ON'))
        .filter((set) => query === '' || normalizeText(set.name).includes(query));
    },
    [filter],
  );
  return { filter, setFilter, filterSets };
}
