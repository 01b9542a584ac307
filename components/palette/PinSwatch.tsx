import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getContrastingColor } from '@/services/palette/colorMath';

export function PinSwatch({ index, color }: { index: number; color: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor: color }]}>
      <Text variant="label" allowFontScaling={false} style={{ color: getContrastingColor(color) }}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 28,
    height: 28,
    paddingTop: 2,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: '#737F8A88',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
