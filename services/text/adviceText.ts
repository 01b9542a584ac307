import type { Suggestion } from '@/types/advice';
import type { KitType } from '@/types/catalog';
import type { FreeFix } from '@/types/fit';

import { KIT_NAMES } from './names';

export function formatKitNames(kits: readonly KitType[]): string {
  return kits.map((kit) => KIT_NAMES[kit]).join(' + ');
}

export function formatFreeFix(fix: FreeFix): string {
  const change =
    fix.kind === 'ENABLE_SET' ? `Switch on ${fix.set.name}:` : `Slack ${fix.slackMm.toFixed(1)}`;
  return `${change} fills ${fix.filledCount}`;
}

export function formatSuggestionRank(suggestion: Suggestion, first: Suggestion): string {
  if (suggestion === first) {
    return first.results.some(({ state }) => state === 'MISSING')
      ? 'Best partial answer'
      : 'Smallest';
  }
  if (suggestion.isLegendAlternative)
    return suggestion.standInCount === 0 ? 'Right legends' : 'Fewer wrong legends';
  return suggestion.coveredCount < first.coveredCount ? 'Smaller, covers less' : 'Also works';
}
