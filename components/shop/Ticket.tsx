import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { CheckMark } from '@/components/ui/CheckMark';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { OrderCondition, ShopOrder } from '@/types/shop';

import { Portrait } from './Portrait';
import { Stamp } from './Stamp';

interface TicketProps {
  order: ShopOrder;
  conditions: OrderCondition[];
  isStamped: boolean;
  onShowHints(): void;
  onReset(): void;
}

export function Ticket({
  order: { customer },
  conditions,
  isStamped,
  onShowHints,
  onReset,
}: TicketProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowClass();
  return (
    <Row gap={10} style={styles.ticket}>
      {!isNarrow && <Portrait customerId={customer.id} size={56} />}
      <Column fill gap={2} style={styles.conditions}>
        <Text variant="button">{customer.name}</Text>
        {conditions.map(({ text, isMet }) => (
          <Row
            accessible
            key={text}
            role="img"
            aria-label={`${text}: ${isMet ? 'met' : 'not met'}`}
            gap={6}
          >
            <CheckMark isChecked={isMet} size={15} />
            <Text variant="mono" color={isMet ? 'accent' : 'text'}>
              {text}
            </Text>
          </Row>
        ))}
      </Column>
      <Column align="flex-start" justify="center" style={styles.stub}>
        {isStamped ? (
          <Stamp isAnimated />
        ) : (
          <>
            <TextButton title="Hint" icon="help-circle" onPress={onShowHints} />
            <TextButton title="Reset" icon="rotate-ccw" onPress={onReset} />
          </>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  ticket: {
    paddingLeft: 10,
    marginBottom: 8,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  conditions: { paddingVertical: 7 },
  // React Native dashes a border only if all four sides have it.
  stub: {
    alignSelf: 'stretch',
    margin: -1,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
