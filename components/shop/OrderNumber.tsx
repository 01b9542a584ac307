import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { BRASS, ENAMEL, PAPER } from './materials';

/** The order's number on a round typewriter key. */
export function OrderNumber({ index }: { index: number }): ReactElement {
  return (
    <View style={styles.key}>
      <Text variant="button" allowFontScaling={false} style={styles.number}>
        {index}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2.5,
    borderColor: BRASS,
    backgroundColor: ENAMEL,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 2px 0 #6F5620',
  },
  number: { color: PAPER },
});
