import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SHORT_DURATION_MS } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';

const START_SCALE = 2.2;

export function Stamp({ isAnimated }: { isAnimated?: boolean }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(isAnimated ? START_SCALE : 1);
  useEffect(
    () => scale.set(withTiming(1, { duration: SHORT_DURATION_MS, easing: Easing.cubic })),
    [scale],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: '-11deg' }, { scale: scale.get() }],
  }));
  return (
    <Animated.View style={[styles.outerFrame, animatedStyle]}>
      <Text variant="button" color="accent" allowFontScaling={false} style={styles.word}>
        Done
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  outerFrame: { padding: 2, borderWidth: 2, borderRadius: 4, borderColor: colors.accent },
  word: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.accent,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
}));
