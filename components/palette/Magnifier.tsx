import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { PhotoSample } from '@/services/palette/photoSampler';
import { LIGHT_LEGEND_COLOR, PLATE_COLOR } from '@/services/plate/plateColors';
import type { Point, Size } from '@/types/geometry';

const WIDTH = 86;
const HEIGHT = 104;
const FINGER_CLEARANCE = 36;

interface MagnifierProps {
  sample: PhotoSample;
  points: SharedValue<Point[]>;
  pinIndex: number;
  stageSize: Size;
}

/** The 5×5 area under a dragged pin. It floats above the finger, or beside it near the top edge. */
export function Magnifier({
  sample,
  points,
  pinIndex,
  stageSize: { width, height },
}: MagnifierProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const point = points.get()[pinIndex];
    const top = point.y * height - FINGER_CLEARANCE - HEIGHT;
    const sideShift = clamp(-2 * top, 0, WIDTH / 2 + FINGER_CLEARANCE) * (point.x < 0.5 ? 1 : -1);
    const left = clamp(point.x * width - WIDTH / 2 + sideShift, 0, width - WIDTH);
    return { transform: [{ translateX: left }, { translateY: Math.max(top, 0) }] };
  });
  return (
    <Animated.View
      role="img"
      aria-label={`Magnifier ${sample.meanColor}`}
      style={[styles.magnifier, positionStyle]}
    >
      <Column gap={1}>
        {sample.pixelRows.map((pixels, rowIndex) => (
          <Row key={rowIndex} gap={1}>
            {pixels.map((color, columnIndex) => (
              <View
                key={columnIndex}
                style={[styles.pixel, { backgroundColor: color ?? PLATE_COLOR }]}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Text variant="mono" allowFontScaling={false} style={styles.hex}>
        {sample.meanColor}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    zIndex: 2,
    pointerEvents: 'none',
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    paddingTop: 6,
    gap: 4,
    borderRadius: 8,
    backgroundColor: PLATE_COLOR,
    boxShadow: '0 0 0 1.5px #FFFFFF, 0 4px 12px #00000066',
  },
  pixel: { width: 14, height: 14 },
  hex: { color: LIGHT_LEGEND_COLOR },
});
