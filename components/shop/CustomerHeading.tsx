import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ShopOrder } from '@/types/shop';

import { OrderNumber } from './OrderNumber';
import { Portrait } from './Portrait';

interface CustomerHeadingProps {
  order: ShopOrder;
  /** Shown after the name. */
  children?: ReactNode;
}

export function CustomerHeading({
  order: { index, customer },
  children,
}: CustomerHeadingProps): ReactElement {
  return (
    <Row gap={14}>
      <View>
        <Portrait customerId={customer.id} size={72} />
        <View style={styles.number}>
          <OrderNumber index={index} />
        </View>
      </View>
      <Row fill wrap justify="space-between">
        <Column style={styles.name}>
          <Text variant="heading">{customer.name}</Text>
          <Text variant="mono" color="mutedText">
            {customer.trade}
          </Text>
        </Column>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', right: -8, bottom: -4 },
  name: { maxWidth: '100%', paddingVertical: 6 },
});
