import { useMemo, type ReactElement } from 'react';

import { PlateImage } from '@/components/plate/PlateImage';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { listStandIns } from '@/services/fit/fitCounts';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createResultKey, dimKey } from '@/services/plate/plateKeys';
import { formatKitNames } from '@/services/text/adviceText';
import { formatStandIn } from '@/services/text/fitText';
import { formatCount, joinDetails } from '@/services/text/format';
import { listKeyNames } from '@/services/text/keyText';
import { useOfferedActions } from '@/stores/collectionContext';
import type { Suggestion } from '@/types/advice';
import type { Fit } from '@/types/fit';

import { KitList } from './KitList';
import { NameList } from './NameList';
import { UncoveredKeys } from './UncoveredKeys';

interface SuggestionCardProps {
  fit: Fit;
  suggestion: Suggestion;
  rank: string;
}

export function SuggestionCard({ fit, suggestion, rank }: SuggestionCardProps): ReactElement {
  const { KitAction } = useOfferedActions();
  const { kits, capCount, coveredCount, coveredPositionIds, standInCount, results } = suggestion;
  const drawing = useMemo(() => {
    const keys = results.map((result) => {
      const isRelevant =
        result.state === 'MISSING' || coveredPositionIds.includes(result.positionId);
      return isRelevant ? createResultKey(result) : dimKey(createResultKey(result));
    });
    return buildPlateDrawing(keys);
  }, [results, coveredPositionIds]);

  return (
    <Card role="group" aria-label={`${rank}: ${formatKitNames(kits)}`}>
      <Row wrap justify="space-between">
        <Text variant="label" color="accent">
          {rank}
        </Text>
        <Text variant="mono" color="mutedText">
          {joinDetails([formatCount(kits.length, 'kit'), formatCount(capCount, 'cap')])}
        </Text>
      </Row>
      <KitList kits={kits} />
      <PlateImage drawing={drawing} />
      <NameList
        title={`Covers ${coveredCount}`}
        color="exact"
        names={listKeyNames(fit.positions.filter(({ id }) => coveredPositionIds.includes(id)))}
      />
      <UncoveredKeys fit={fit} results={results} />
      <NameList
        title={`Leaves ${formatCount(standInCount, 'wrong legend')}`}
        color="neighbour"
        names={listStandIns(results).map(formatStandIn)}
      />
      <KitAction keyboard={fit.keyboard} kits={kits} />
    </Card>
  );
}
