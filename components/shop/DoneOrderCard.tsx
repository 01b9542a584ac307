import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ShopOrder } from '@/types/shop';

import { CustomerHeading } from './CustomerHeading';
import { Stamp } from './Stamp';

export function DoneOrderCard({
  order,
  onOpen,
}: {
  order: ShopOrder;
  onOpen(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card
      role="group"
      aria-label={`Order ${order.index}, ${order.customer.name}, Done`}
      style={styles.ticket}
    >
      <CustomerHeading order={order}>
        <Stamp />
      </CustomerHeading>
      <Row gap={8}>
        <Column fill>
          <Text variant="detail" color="mutedText">
            {order.lesson}
          </Text>
        </Column>
        <TextButton
          title="Replay"
          label={`Replay order ${order.index}`}
          icon="rotate-ccw"
          onPress={onOpen}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  ticket: { paddingBottom: 8, borderColor: colors.controlBorder },
}));
