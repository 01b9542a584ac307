import type { ReactElement } from 'react';

import { PaletteStrip } from '@/components/palette/PaletteStrip';
import { Card } from '@/components/ui/Card';
import { CARD_GAP, listStyles } from '@/components/ui/CardList';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { countResults, countSuppliedCaps, listSupplyingSets } from '@/services/fit/fitCounts';
import { formatAnswer } from '@/services/text/fitText';
import { formatCount } from '@/services/text/format';
import type { Fit } from '@/types/fit';

export function PullRunIntro({ fit, wasReset }: { fit: Fit; wasReset: boolean }): ReactElement {
  const counts = countResults(fit.results);
  const supplyingSets = listSupplyingSets(fit);
  return (
    <Column gap={CARD_GAP} style={listStyles.item}>
      {wasReset && (
        <Notice
          title="The fit changed, so the run starts over"
          message="Undo that change before you tick a step, and your ticks come back."
        />
      )}
      {counts.MISSING > 0 && (
        <Notice
          tone="error"
          title={formatAnswer(counts)}
          message="Keep the old caps of missing keys to hand: they go back on."
        />
      )}
      {supplyingSets.length > 0 && (
        <Card>
          <Text role="heading" variant="strong">
            Sets to fetch
          </Text>
          {supplyingSets.map((set) => (
            <Row key={set.id} gap={10}>
              <PaletteStrip palette={set.palette} swatchSize={14} />
              <Column fill>
                <Text variant="label">{set.name}</Text>
              </Column>
              <Text variant="mono" color="mutedText">
                {formatCount(countSuppliedCaps(fit, set.id), 'cap')}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </Column>
  );
}
