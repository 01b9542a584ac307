import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStyleHook, useTheme } from '@/components/theme/theme';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ShopOrder } from '@/types/shop';

import { RIBBON } from './materials';
import { OrderNumber } from './OrderNumber';

const FLAP_HEIGHT = 34;

/** A sealed envelope. */
export function LockedOrderCard({
  order: { index, customer },
}: {
  order: ShopOrder;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Order ${index}, ${customer.name}, Locked`}
      style={styles.envelope}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={FLAP_HEIGHT} viewBox="0 0 356 34" preserveAspectRatio="none">
          <Path
            d="M-1 -1L178 33 357 -1Z"
            fill={colors.divider}
            fillOpacity={0.55}
            stroke={colors.controlBorder}
            strokeWidth={0.8}
          />
        </Svg>
      </View>
      <View style={styles.seal}>
        <Svg width={32} height={32} viewBox="0 0 32 32">
          <Path
            d="M16 1q5 0 7 3 6 1 6 7 4 5 0 10-1 7-8 8-5 4-10 0-7-1-8-8-3-5 0-10 1-6 7-7 2-3 6-3Z"
            fill={RIBBON}
          />
          <Circle cx={16} cy={16} r={9.5} fill="none" stroke="#9D7CC4" />
          <Path
            d="M16 11.5a4 4.3 0 1 0 .01 0M16.5 18l4 3.5"
            fill="none"
            stroke="#CDB0F0"
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Row gap={10} style={styles.address}>
        <OrderNumber index={index} />
        <Column fill>
          <Text variant="button">{customer.name}</Text>
          <Text variant="mono" color="mutedText">
            {customer.trade}
          </Text>
        </Column>
        <Text variant="mono" color="mutedText">
          Locked
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  envelope: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.recess },
  seal: { alignSelf: 'center', marginTop: 12 },
  address: { paddingHorizontal: 14, paddingBottom: 12 },
}));
