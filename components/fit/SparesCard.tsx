import { memo, useMemo, type ReactElement } from 'react';

import { CapTray } from '@/components/sets/CapTray';
import { Card } from '@/components/ui/Card';
import { listStyles } from '@/components/ui/CardList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countCaps } from '@/services/catalog/caps';
import { listSpareCaps } from '@/services/fit/spares';
import { formatCount } from '@/services/text/format';
import type { Fit } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

export const SparesCard = memo(function SparesCard({
  fit,
  set,
}: {
  fit: Fit;
  set: KeycapSet;
}): ReactElement {
  const caps = useMemo(() => listSpareCaps(fit, set), [fit, set]);
  return (
    <Card style={listStyles.item}>
      <Section
        title={set.name}
        action={
          <Text variant="mono" color="mutedText">
            {formatCount(countCaps(caps), 'spare')}
          </Text>
        }
      >
        <CapTray caps={caps} profile={set.profile} palette={set.palette} unitSize={34} />
      </Section>
    </Card>
  );
});
