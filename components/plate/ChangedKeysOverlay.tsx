import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SHORT_DURATION_MS } from '@/components/theme/metrics';
import { getKeySignature } from '@/services/plate/keyShapes';
import { createPlateKey } from '@/services/plate/plateKeys';
import type { KeyAppearance, PlateDrawing } from '@/types/plate';

import { KeysCanvas, type KeysCanvasProps } from './KeysCanvas';

const START_OPACITY = 0.6;
const FLASH_APPEARANCE: KeyAppearance = { form: 'SOCKET', fill: '#FFFFFF', legendColor: '#FFFFFF' };

function highlightChangedKeys(previous: PlateDrawing, current: PlateDrawing): PlateDrawing {
  const previousSignatures = new Map(previous.keys.map((key) => [key.id, getKeySignature(key)]));
  const keys = current.keys
    .filter((key) => previousSignatures.get(key.id) !== getKeySignature(key))
    .map((key) => createPlateKey({ ...key, label: '' }, FLASH_APPEARANCE));
  return { bounds: current.bounds, keys };
}

/** Flashes the keys that differ from the previous `drawing`. The fade runs on the UI thread. */
export function ChangedKeysOverlay({ drawing, ...canvasProps }: KeysCanvasProps): ReactElement {
  const [history, setHistory] = useState({ previous: drawing, latest: drawing });
  if (history.latest !== drawing) setHistory({ previous: history.latest, latest: drawing });
  const changedDrawing = useMemo(
    () => highlightChangedKeys(history.previous, history.latest),
    [history],
  );

  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(START_OPACITY);
    opacity.set(withTiming(0, { duration: SHORT_DURATION_MS }));
  }, [opacity, changedDrawing]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      testID="changed-keys"
      style={[StyleSheet.absoluteFill, styles.overlay, fadeStyle]}
    >
      <KeysCanvas drawing={changedDrawing} {...canvasProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
