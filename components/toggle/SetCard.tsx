import { useCallback, type ReactElement, type ReactNode } from 'react';

import { KeyImage } from '@/components/plate/KeyImage';
import { createStyleHook } from '@/components/theme/theme';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { Card } from '@/components/ui/Card';
import { listStyles } from '@/components/ui/CardList';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { countCaps } from '@/services/catalog/caps';
import { describeSetStatus } from '@/services/fit/setStatus';
import { getRoleColors } from '@/services/palette/capColors';
import { createUnitKey, getCapForm } from '@/services/plate/plateKeys';
import { formatCount, joinDetails } from '@/services/text/format';
import { formatProfileAndStem } from '@/services/text/keyText';
import { listFits } from '@/stores/fitCache';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { SetSwitch } from './SetSwitch';
import type { SwitchSets } from './useUndoableChanges';

export interface SetCardProps {
  set: KeycapSet;
  /** The whole list, which contains `set`. */
  sets: readonly KeycapSet[];
  /** The keyboards that the status line describes. Must be memoized. */
  keyboards: readonly Keyboard[];
  nameButton: Omit<TouchableProps, 'style' | 'children'>;
  isHighlighted?: boolean;
  onSwitch: SwitchSets;
  /** The card's last row: the verdict and actions. */
  children: ReactNode;
}

/** A set with its switch, what it supplies now and what the switch will do. */
export function SetCard({
  set,
  sets,
  keyboards,
  nameButton,
  isHighlighted,
  onSwitch,
  children,
}: SetCardProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowClass();
  const createStatusTask = useCallback(
    function* () {
      return yield* describeSetStatus(yield* listFits(keyboards, sets), set);
    },
    [keyboards, sets, set],
  );
  const status = useBackgroundResult(createStatusTask, set.id).value;
  const details = joinDetails([formatProfileAndStem(set), formatCount(countCaps(set.caps), 'cap')]);
  const [initial] = set.name.toUpperCase();

  return (
    <Card
      role="group"
      aria-label={set.name}
      style={[styles.card, listStyles.item, isHighlighted && styles.highlightedCard]}
    >
      <Row>
        <Touchable accessibilityHint={details} {...nameButton} style={styles.nameButton}>
          {!isNarrow && (
            <KeyImage
              plateKey={createUnitKey(
                { ...getRoleColors(set.palette).accent, form: getCapForm(set.profile) },
                initial,
              )}
              height={40}
            />
          )}
          <Column fill>
            <Text variant="strong">{set.name}</Text>
            <Text variant="mono" color="mutedText">
              {details}
            </Text>
          </Column>
        </Touchable>
        {/* The key stops a recycled row from animating to its new set's state. */}
        <SetSwitch key={set.id} set={set} hint={status?.previewText} onSwitch={onSwitch} />
      </Row>
      {keyboards.length > 0 && (
        <Row accessible gap={12} align="flex-start" justify="space-between" style={styles.status}>
          <Text variant="detail">{status?.supplyText}</Text>
          <Text variant="detail" color="mutedText" align="right" style={styles.preview}>
            {status?.previewText}
          </Text>
        </Row>
      )}
      <Row wrap justify="space-between" style={styles.actions}>
        {children}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 0, paddingHorizontal: 12, paddingTop: 10, paddingBottom: 0 },
  highlightedCard: { borderColor: colors.accent, boxShadow: `0 0 0 1.5px ${colors.accent}` },
  nameButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  status: { minHeight: 20, marginTop: 4 },
  preview: { flexShrink: 0, maxWidth: '50%' },
  actions: { minHeight: 45, marginTop: 7, borderTopWidth: 1, borderTopColor: colors.divider },
}));
