import { useCallback, type ReactElement } from 'react';

import { FitThumbnail } from '@/components/fit/FitThumbnail';
import { StateCounts } from '@/components/fit/StateCounts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { findLegendKit } from '@/services/advisor/advise';
import { countResults, listStandIns } from '@/services/fit/fitCounts';
import { formatAnswer, formatStandIn } from '@/services/text/fitText';
import { formatCount } from '@/services/text/format';
import { useOfferedActions } from '@/stores/collectionContext';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Fit } from '@/types/fit';

import { KitList, TYPICAL_CONTENTS_HINT } from './KitList';
import { NameList } from './NameList';

export function NothingMissing({ fit }: { fit: Fit }): ReactElement {
  const { keyboard, results } = fit;
  const { KitAction, openPullRun } = useOfferedActions();
  const legendKit = useBackgroundResult(
    useCallback(() => findLegendKit(fit), [fit]),
    fit,
  ).value;
  const counts = countResults(results);
  return (
    <>
      <Column gap={12}>
        <Column>
          <Text role="heading" variant="display" color="exact">
            Nothing missing
          </Text>
          <Text color="mutedText">{`${formatAnswer(counts)}.`}</Text>
        </Column>
        <FitThumbnail keyboard={keyboard} results={results} />
        <StateCounts counts={counts} />
        <NameList
          title="Wrong legends"
          color="neighbour"
          names={listStandIns(results).map(formatStandIn)}
        />
      </Column>
      {openPullRun && (
        <Button
          variant={legendKit ? 'secondary' : 'primary'}
          title="Start the pull run"
          icon="check-square"
          onPress={() => openPullRun(keyboard)}
        />
      )}
      {legendKit && (
        <Section title="For better legends" hint={TYPICAL_CONTENTS_HINT}>
          <Card>
            <Text
              variant="label"
              color="accent"
            >{`Replaces ${legendKit.replacedCount} of ${formatCount(counts.standIns, 'stand-in')}`}</Text>
            <KitList kits={[legendKit.kitType]} />
            <KitAction keyboard={keyboard} kits={[legendKit.kitType]} />
          </Card>
        </Section>
      )}
    </>
  );
}
