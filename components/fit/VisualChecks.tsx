import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listVisualChecks } from '@/services/fit/visualChecks';
import { formatCount } from '@/services/text/format';
import type { Fit } from '@/types/fit';

export function VisualChecks({ fit }: { fit: Fit }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const checks = listVisualChecks(fit);
  if (checks.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Touchable
        label="Check by eye"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.titleRow}
      >
        <Column fill>
          <Text variant="label">Check by eye</Text>
        </Column>
        <Text variant="caption" color="mutedText">
          {formatCount(checks.length, 'point')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" />
      </Touchable>
      {isExpanded &&
        checks.map(({ title, text }) => (
          <Column accessible key={title} style={styles.check}>
            <Text variant="label" color="accent">
              {title}
            </Text>
            <Text variant="detail">{text}</Text>
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 0, gap: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  check: { paddingBottom: 12 },
});
