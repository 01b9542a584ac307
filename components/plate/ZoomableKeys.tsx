import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { findNearestKey } from '@/services/layout/geometry';
import { panViewport, zoomViewport, type Viewport } from '@/services/plate/viewport';
import type { Point } from '@/types/geometry';

import { ChangedKeysOverlay } from './ChangedKeysOverlay';
import { KeysCanvas, type KeysCanvasProps } from './KeysCanvas';

export interface ZoomableKeysProps extends Required<KeysCanvasProps> {
  label: string;
  animatesChanges?: boolean;
  onViewportChange: Dispatch<SetStateAction<Viewport>>;
  onPressKey?(keyId: string): void;
}

export function ZoomableKeys({
  label,
  animatesChanges,
  onViewportChange,
  onPressKey,
  ...canvasProps
}: ZoomableKeysProps): ReactElement {
  const { drawing, unitSize, viewport } = canvasProps;
  const { bounds } = drawing;
  const isMotionReduced = useReducedMotion();
  const convertToUnits = (x: number, y: number): Point => ({ x: x / unitSize, y: y / unitSize });

  // The gestures run on the JS thread because each step re-records the picture, keeping it sharp.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onViewportChange((current) =>
        zoomViewport(current, scaleChange, convertToUnits(focalX, focalY), bounds),
      ),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onViewportChange((current) => panViewport(current, convertToUnits(changeX, changeY), bounds)),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => {
      const { x, y } = convertToUnits(event.x, event.y);
      const point = {
        x: bounds.x + (x - viewport.x) / viewport.zoom,
        y: bounds.y + (y - viewport.y) / viewport.zoom,
      };
      const key = findNearestKey(drawing.keys, point);
      if (key) onPressKey?.(key.id);
    });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <KeysCanvas {...canvasProps} />
        {animatesChanges && !isMotionReduced && <ChangedKeysOverlay {...canvasProps} />}
      </View>
    </GestureDetector>
  );
}
