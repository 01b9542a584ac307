import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';

import { ProfileBadge } from '@/components/catalog/ProfileBadge';
import { FitThumbnail } from '@/components/fit/FitThumbnail';
import { createStyleHook } from '@/components/theme/theme';
import { PendingTag } from '@/components/toggle/VerdictTag';
import { getCardStyle } from '@/components/ui/Card';
import { listStyles } from '@/components/ui/CardList';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countResults } from '@/services/fit/fitCounts';
import { formatFitStatus, getOverallState } from '@/services/text/fitText';
import { formatLayout, formatProfileAndStem } from '@/services/text/keyText';
import { getFit } from '@/stores/fitCache';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

interface KeyboardCardProps {
  keyboard: Keyboard;
  sets: readonly KeycapSet[];
}

export const KeyboardCard = memo(function KeyboardCard({
  keyboard,
  sets,
}: KeyboardCardProps): ReactElement {
  const styles = useStyles();
  // The first fit indexes every set, so it waits until the card has been painted.
  const isPainted = useDeferredValue(true, false);
  const results = isPainted ? getFit(keyboard, sets).results : undefined;
  const counts = results && countResults(results);
  return (
    <Touchable
      label={counts ? `${keyboard.name}, ${formatFitStatus(counts)}` : keyboard.name}
      accessibilityHint={`${formatLayout(keyboard)}, ${formatProfileAndStem(keyboard)}`}
      onPress={() => router.navigate(`/keyboard/${keyboard.id}`)}
      style={[styles.card, listStyles.item]}
    >
      <Row gap={10} align="flex-end">
        <Column fill>
          <Text variant="heading">{keyboard.name}</Text>
          <Text variant="mono" color="mutedText">
            {formatLayout(keyboard)}
          </Text>
        </Column>
        <Column gap={3} style={styles.badge}>
          <ProfileBadge profile={keyboard.profile} />
          <Text variant="mono" color="mutedText" align="center">
            {formatProfileAndStem(keyboard)}
          </Text>
        </Column>
      </Row>
      <FitThumbnail keyboard={keyboard} results={results} />
      <Row justify="space-between">
        {counts ? (
          <StatusTag text={formatFitStatus(counts)} state={getOverallState(counts)} />
        ) : (
          <PendingTag />
        )}
        <Icon name="chevron-right" color="mutedText" />
      </Row>
    </Touchable>
  );
});

const useStyles = createStyleHook((theme) => ({ card: getCardStyle(theme), badge: { width: 90 } }));
