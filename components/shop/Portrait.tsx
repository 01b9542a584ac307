import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import type { CustomerId } from '@/types/shop';

import { BRASS, ENAMEL } from './materials';
import { PORTRAIT_DESIGNS } from './portraitDesigns';

export function Portrait({
  customerId,
  size,
}: {
  customerId: CustomerId;
  size: number;
}): ReactElement {
  const { background, skin, coat, backLayer, frontLayer } = PORTRAIT_DESIGNS[customerId];
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: background },
      ]}
    >
      <Svg width="100%" height="100%" viewBox="3 4 74 74">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {backLayer}
          <Path d="M10 80q2-18 23-21h14q21 3 23 21Z" fill={coat} />
          <Path d="M34 50v10q6 6 12 0V50Z" fill={skin} />
          <Path d="M34 52v5q6 4 12 0v-5Z" fill={ENAMEL} opacity={0.15} />
          <Ellipse cx={40} cy={40} rx={17.5} ry={4.5} fill={skin} />
          <Ellipse cx={40} cy={38} rx={15} ry={18} fill={skin} />
          <Path d="M33.5 39v.8M46.5 39v.8" stroke={ENAMEL} strokeWidth={2.8} />
          <Path
            d="M30.5 34.5q3-2 6-.5M43.5 34q3-1.5 6 .5M40 41l-1.5 4h2.5"
            stroke={ENAMEL}
            opacity={0.55}
          />
          <Path d="M36 49.5q4 3 8 0" stroke="#6E2A26" strokeWidth={1.5} />
          {frontLayer}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderColor: BRASS, overflow: 'hidden' },
});
