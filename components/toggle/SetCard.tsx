import type { ReactElement, ReactNode } from 'react';

import { KeyImage } from '@/components/plate/KeyImage';
import { createStyleHook } from '@/components/theme/theme';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { Card } from '@/components/ui/Card';
import { listStyles } from '@/components/ui/CardList';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { countCaps } from '@/services/catalog/caps';
import { getRoleColors } from '@/services/palette/capColors';
import { createUnitKey, getCapForm } from '@/services/plate/plateKeys';
import { formatCount, joinDetails } from '@/services/text/format';
import { formatProfileAndStem } from '@/services/text/keyText';

import { SwitchWithStatus, type SwitchWithStatusProps } from './SwitchWithStatus';

export interface SetCardProps extends Omit<SwitchWithStatusProps, 'children'> {
  nameButton: Omit<TouchableProps, 'style' | 'children'>;
  isHighlighted?: boolean;
  /** The card's last row: the verdict and actions. */
  children: ReactNode;
}

export function SetCard({
  set,
  keyboards,
  nameButton,
  isHighlighted,
  onSwitch,
  children,
}: SetCardProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowClass();
  const details = joinDetails([formatProfileAndStem(set), formatCount(countCaps(set.caps), 'cap')]);
  const [initial] = set.name.toUpperCase();

  return (
    <Card
      role="group"
      aria-label={set.name}
      style={[styles.card, listStyles.item, isHighlighted && styles.highlightedCard]}
    >
      <SwitchWithStatus set={set} keyboards={keyboards} onSwitch={onSwitch}>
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
      </SwitchWithStatus>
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
  actions: { minHeight: 45, marginTop: 7, borderTopWidth: 1, borderTopColor: colors.divider },
}));
