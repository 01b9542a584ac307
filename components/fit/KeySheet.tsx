import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getProfileRow } from '@/services/catalog/profiles';
import { describeMissingReason, describeRemedy } from '@/services/fit/missingReason';
import { listCapCaveats, STATE_NAMES } from '@/services/text/fitText';
import { formatMillimetres } from '@/services/text/format';
import { formatLegend, formatRowWithLabel, formatSize } from '@/services/text/keyText';
import { PROFILE_NAMES } from '@/services/text/names';
import { useFreeFixes } from '@/stores/useFreeFixes';
import type { Profile } from '@/types/catalog';
import type { Fit, FitResult } from '@/types/fit';

import { HeightDiagram } from './HeightDiagram';

interface KeySheetProps {
  fit: Fit;
  positionId: string;
  onSelectPosition(positionId: string | null): void;
}

function formatHeight(profile: Profile, row: number): string {
  return `${formatMillimetres(getProfileRow(profile, row).heightMm)}, ${PROFILE_NAMES[profile]}`;
}

function listFacts({ position, cap, sourceSet }: FitResult, profile: Profile): [string, string][] {
  const keyFacts = {
    Row: upperFirst(formatRowWithLabel(position.row, profile)),
    Width: formatSize(position),
    'Target height': formatHeight(profile, position.row),
  };
  const capFacts = cap && {
    'Assigned cap': `${formatLegend(cap.legend)}, ${formatRowWithLabel(cap.row, sourceSet.profile)}`,
    'Cap height': formatHeight(sourceSet.profile, cap.row),
    'From set': sourceSet.name,
  };
  return Object.entries({ ...keyFacts, ...capFacts });
}

export function KeySheet({ fit, positionId, onSelectPosition }: KeySheetProps): ReactElement {
  const styles = useStyles();
  const freeFixes = useFreeFixes(fit);
  const {
    results,
    keyboard: { profile },
  } = fit;
  const index = results.findIndex((result) => result.positionId === positionId);
  const result = results[index];
  const caveats = result.state === 'MISSING' ? [] : listCapCaveats(result);

  function selectAdjacentKey(offset: -1 | 1): void {
    onSelectPosition(results[(index + offset + results.length) % results.length].positionId);
  }

  return (
    <Sheet
      title={`${formatLegend(result.position.label)} key`}
      onClose={() => onSelectPosition(null)}
    >
      <HeightDiagram result={result} targetProfile={profile} />
      {result.state === 'MISSING' && (
        <Notice
          tone="error"
          title={describeMissingReason(fit, result.position)}
          message={describeRemedy(fit, result.position, freeFixes)}
        />
      )}
      {caveats.length > 0 && <Notice message={`${caveats.join('. ')}.`} />}
      <Column>
        <Row accessible justify="space-between" style={styles.fact}>
          <Text variant="detail" color="mutedText">
            Fit
          </Text>
          <StatusTag text={upperFirst(STATE_NAMES[result.state])} state={result.state} />
        </Row>
        {listFacts(result, profile).map(([term, value]) => (
          <Row accessible key={term} wrap justify="space-between" style={styles.fact}>
            <Text variant="detail" color="mutedText">
              {term}
            </Text>
            <Text variant="label">{value}</Text>
          </Row>
        ))}
        <Row justify="space-between">
          <TextButton
            title="Previous key"
            icon="chevron-left"
            onPress={() => selectAdjacentKey(-1)}
          />
          <TextButton title="Next key" icon="chevron-right" onPress={() => selectAdjacentKey(1)} />
        </Row>
      </Column>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fact: {
    columnGap: 12,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
