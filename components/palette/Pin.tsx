import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import type { Point, Size } from '@/types/geometry';

import { movePin } from './pinPoints';
import { PinSwatch } from './PinSwatch';

interface PinProps {
  index: number;
  color: string;
  isSelected: boolean;
  points: SharedValue<Point[]>;
  stageSize: Size;
  onDragStart(index: number): void;
  onMove(index: number, point: Point): void;
  onDragEnd(): void;
}

/** Follows the finger on the UI thread, and reports to the JS thread for sampling. */
export function Pin({
  index,
  color,
  isSelected,
  points,
  stageSize: { width, height },
  onDragStart,
  onMove,
  onDragEnd,
}: PinProps): ReactElement {
  const dragOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = points.get()[index];
      dragOffset.set({ x: x - absoluteX / width, y: y - absoluteY / height });
      scheduleOnRN(onDragStart, index);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = dragOffset.get();
      const movedPoints = movePin(points.get(), index, {
        x: x + absoluteX / width,
        y: y + absoluteY / height,
      });
      points.set(movedPoints);
      scheduleOnRN(onMove, index, movedPoints[index]);
    })
    .onFinalize(() => {
      scheduleOnRN(onDragEnd);
    });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = points.get()[index];
    return { transform: [{ translateX: x * width }, { translateY: y * height }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="img"
        aria-label={`Pin ${index + 1}`}
        style={[styles.pin, isSelected && styles.selectedPin, positionStyle]}
      >
        <View style={styles.ring}>
          <PinSwatch index={index} color={color} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -MIN_TOUCH_SIZE / 2,
    top: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPin: { zIndex: 1, backgroundColor: '#1F45C4AA' },
  ring: {
    padding: 2.5,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 5px #000000AA',
  },
});
