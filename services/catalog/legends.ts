import { memoize } from 'es-toolkit';

import legendAliases from './data/legendAliases.json';

export const BLANK_LEGEND_KEY = '';

const LEGEND_KEY_BY_ALIAS = new Map(
  Object.entries(legendAliases).flatMap(([key, aliases]) =>
    aliases.map((alias) => [alias, key] as const),
  ),
);

/** Whitespace, and the variation selectors that phone keyboards append to arrows. */
const IGNORED_CHARACTERS = /\s|\uFE0E|\uFE0F/g;

/** Maps every spelling of a legend to one key, ignoring case, whitespace and Unicode form. */
export const getLegendKey: (legend: string) => string = memoize((legend: string) => {
  const normalized = legend.normalize('NFKC').toLowerCase().replace(IGNORED_CHARACTERS, '');
  return LEGEND_KEY_BY_ALIAS.get(normalized) ?? normalized;
});
