import { useCallback, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FitThumbnail } from '@/components/fit/FitThumbnail';
import { findSuggestions } from '@/services/advisor/advise';
import { countResults } from '@/services/fit/fitCounts';
import { formatSuggestionRank } from '@/services/text/adviceText';
import { formatAnswer } from '@/services/text/fitText';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import { useFreeFixes } from '@/stores/useFreeFixes';
import type { Fit, FreeFix } from '@/types/fit';

import { FreeFixes } from './FreeFixes';
import { TYPICAL_CONTENTS_HINT } from './KitList';
import { SuggestionCard } from './SuggestionCard';
import { UncoveredKeys } from './UncoveredKeys';

interface GapAdviceProps {
  fit: Fit;
  onApplyFix(fix: FreeFix): void;
}

export function GapAdvice({ fit, onApplyFix }: GapAdviceProps): ReactElement {
  const freeFixes = useFreeFixes(fit);
  const suggestions = useBackgroundResult(
    useCallback(() => findSuggestions(fit), [fit]),
    fit,
  ).value;
  return (
    <>
      <Text role="heading" variant="title" color="missing">
        {formatAnswer(countResults(fit.results))}
      </Text>
      {freeFixes && <FreeFixes fixes={freeFixes} onApply={onApplyFix} />}
      {freeFixes && suggestions ? (
        <Section title="Kits to add" hint={TYPICAL_CONTENTS_HINT}>
          {suggestions.map((suggestion) => (
            <SuggestionCard
              key={suggestion.kits.join()}
              fit={fit}
              suggestion={suggestion}
              rank={formatSuggestionRank(suggestion, suggestions[0])}
            />
          ))}
          {suggestions.length === 0 && (
            <Card>
              <Text variant="heading">No new kit helps</Text>
              <FitThumbnail keyboard={fit.keyboard} results={fit.results} />
              <UncoveredKeys fit={fit} results={fit.results} />
            </Card>
          )}
        </Section>
      ) : (
        <LoadingState message="Trying the twelve kits…" />
      )}
    </>
  );
}
