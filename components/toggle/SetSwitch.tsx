import { memo, useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';
import { useCollection } from '@/stores/collectionContext';
import type { KeycapSet } from '@/types/keycapSet';

import type { SwitchSets } from './useUndoableChanges';

const TRACK_WIDTH = 60;
const TRACK_HEIGHT = 34;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;
const THUMB_SPRING = { duration: 180, dampingRatio: 0.7 };

interface SetSwitchProps {
  set: Pick<KeycapSet, 'id' | 'name'>;
  /** What the switch will do, for screen readers. */
  hint: string | undefined;
  onSwitch: SwitchSets;
}

/** A keycap that slides in a slot. It reads the store itself, so it never waits for its row. */
export const SetSwitch = memo(function SetSwitch({
  set: { id, name },
  hint,
  onSwitch,
}: SetSwitchProps): ReactElement {
  const styles = useStyles();
  const isEnabled = useCollection(({ sets }) => sets.some((set) => set.id === id && set.enabled));
  const progress = useSharedValue(Number(isEnabled));
  useEffect(() => progress.set(withSpring(Number(isEnabled), THUMB_SPRING)), [progress, isEnabled]);
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={name}
      aria-checked={isEnabled}
      accessibilityHint={hint}
      onPress={() => onSwitch([id], !isEnabled)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={styles.track}>
          <View style={[StyleSheet.absoluteFill, styles.slot]}>
            <View style={styles.offMark} />
          </View>
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.slot, styles.filledSlot, fillStyle]}
          >
            <View style={styles.onMark} />
          </Animated.View>
          <Animated.View style={[styles.thumbSkirt, thumbStyle]}>
            <View style={[styles.thumbFace, pressed && styles.pressedFace]} />
          </Animated.View>
        </View>
      )}
    </Pressable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 8 },
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: THUMB_INSET },
  slot: {
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.recess,
  },
  filledSlot: { borderColor: colors.accentLip, backgroundColor: colors.accent },
  offMark: {
    alignSelf: 'flex-end',
    marginRight: 9,
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  onMark: {
    marginLeft: 13,
    width: 2.5,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.onAccent,
  },
  thumbSkirt: {
    width: TRACK_HEIGHT - 2 * THUMB_INSET,
    aspectRatio: 1,
    paddingHorizontal: 3,
    paddingTop: 1,
    paddingBottom: 5,
    borderRadius: 7,
    backgroundColor: '#C3CBD2',
    boxShadow: '0 1px 2px 0.5px #00000066',
  },
  thumbFace: { flex: 1, borderRadius: 5, backgroundColor: '#FFFFFF' },
  pressedFace: { transform: [{ translateY: 2.5 }] },
}));
