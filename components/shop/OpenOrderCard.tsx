import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ShopOrder } from '@/types/shop';

import { CustomerHeading } from './CustomerHeading';
import { BRASS, ENAMEL } from './materials';

/** A sheet in a typewriter's platen. */
export function OpenOrderCard({
  order,
  onOpen,
}: {
  order: ShopOrder;
  onOpen(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={`Order ${order.index}, ${order.customer.name}, Open`}>
      <Card style={styles.sheet}>
        <CustomerHeading order={order}>
          <Text variant="mono" color="onAccent" style={styles.state}>
            Open
          </Text>
        </CustomerHeading>
        <Text>{`“${order.request}”`}</Text>
        <Button title="Take the order" onPress={onOpen} />
      </Card>
      <Row style={styles.platen}>
        <View style={styles.knob} />
        <View style={styles.roller}>
          <View style={styles.bail} />
        </View>
        <View style={styles.knob} />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: { marginHorizontal: 14, paddingBottom: 22, gap: 14, borderColor: colors.controlBorder },
  state: { paddingHorizontal: 7, paddingVertical: 2, backgroundColor: colors.accent },
  platen: { marginTop: -10, marginHorizontal: -4 },
  knob: {
    width: 11,
    height: 32,
    borderRadius: 4,
    backgroundColor: BRASS,
    boxShadow: 'inset 0 -7px 0 #00000038',
  },
  roller: {
    flex: 1,
    height: 22,
    paddingTop: 4,
    backgroundColor: ENAMEL,
    borderWidth: 1,
    borderColor: '#5A4E47',
  },
  bail: { height: 3, backgroundColor: '#FFFFFF38' },
}));
