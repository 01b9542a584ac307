import { useCallback, useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { getPlateStyle } from '@/components/plate/PlateFrame';
import { useTheme } from '@/components/theme/theme';
import { Column } from '@/components/ui/Flex';
import { useDragThrottle } from '@/components/ui/useDragThrottle';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import type { PhotoSample, PhotoSampler } from '@/services/palette/photoSampler';
import type { Point } from '@/types/geometry';

import { Magnifier } from './Magnifier';
import { NudgePad } from './NudgePad';
import { Pin } from './Pin';
import { movePin, START_POINTS } from './pinPoints';

const MAX_WINDOW_HEIGHT_RATIO = 0.46;
const STAGE_PADDING = 8;
const NUDGE_DISTANCE = 2;

interface PhotoStageProps {
  photo: PhotoSampler;
  colors: readonly string[];
  /** Must be memoized. */
  onSample(pinIndex: number, color: string): void;
}

export function PhotoStage({ photo, colors, onSample }: PhotoStageProps): ReactElement {
  const theme = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const [frameWidth, handleLayout] = useMeasuredWidth();
  const points = useSharedValue(START_POINTS);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [sample, setSample] = useState<PhotoSample | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const scale = Math.min((frameWidth - 2 * STAGE_PADDING) / photo.width, maxHeight / photo.height);
  const stageSize = { width: photo.width * scale, height: photo.height * scale };

  const samplePin = useDragThrottle(
    useCallback(
      (pinIndex: number, point: Point) => {
        const nextSample = photo.samplePoint(point);
        setSample(nextSample);
        onSample(pinIndex, nextSample.meanColor);
      },
      [photo, onSample],
    ),
  );

  function startPinDrag(pinIndex: number): void {
    setSelectedIndex(pinIndex);
    setSample(photo.samplePoint(points.get()[pinIndex]));
    setIsDragging(true);
  }

  function endPinDrag(): void {
    samplePin.flush();
    setIsDragging(false);
  }

  function nudgePin(direction: Point): void {
    const { x, y } = points.get()[selectedIndex];
    const movedPoints = movePin(points.get(), selectedIndex, {
      x: x + (direction.x * NUDGE_DISTANCE) / stageSize.width,
      y: y + (direction.y * NUDGE_DISTANCE) / stageSize.height,
    });
    points.set(movedPoints);
    samplePin(selectedIndex, movedPoints[selectedIndex]);
  }

  return (
    <Column gap={4}>
      <View onLayout={handleLayout} style={[getPlateStyle(theme), styles.frame]}>
        {frameWidth > 0 && (
          <View style={stageSize}>
            <View accessible role="img" aria-label="Your photo">
              <Image source={{ uri: photo.previewUri }} resizeMode="stretch" style={stageSize} />
            </View>
            {colors.map((color, index) => (
              <Pin
                key={index}
                index={index}
                color={color}
                isSelected={index === selectedIndex}
                points={points}
                stageSize={stageSize}
                onDragStart={startPinDrag}
                onMove={samplePin}
                onDragEnd={endPinDrag}
              />
            ))}
            {isDragging && sample && (
              <Magnifier
                sample={sample}
                points={points}
                pinIndex={selectedIndex}
                stageSize={stageSize}
              />
            )}
          </View>
        )}
      </View>
      <NudgePad
        pinIndex={selectedIndex}
        color={colors[selectedIndex]}
        onSelectPin={setSelectedIndex}
        onNudge={nudgePin}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: STAGE_PADDING, zIndex: 1 },
});
