import { clamp } from 'es-toolkit';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDragThrottle } from '@/components/ui/useDragThrottle';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { convertToTenths } from '@/services/catalog/profiles';
import { formatMillimetres } from '@/services/text/format';
import { useKeyboard } from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';
import { DEFAULT_SLACK_MM, MAX_SLACK_TENTHS } from '@/types/limits';

import { CaliperScale, SCALE_INSET } from './CaliperScale';

const DRAG_THRESHOLD = 4;

interface SlackSliderProps {
  keyboardId: string;
  /** Called during a drag. */
  onPreview(slackMm: number): void;
  /** Called on release. */
  onCommit(slackMm: number): void;
}

/** Reads the stored slack itself, so that it never waits for the list around it. */
export const SlackSlider = memo(function SlackSlider({
  keyboardId,
  onPreview,
  onCommit,
}: SlackSliderProps): ReactElement {
  const device = useDevice();
  const storedTenths = convertToTenths(useKeyboard(keyboardId)?.slackMm ?? DEFAULT_SLACK_MM);
  const [draggedTenths, setDraggedTenths] = useState<number | null>(null);
  const [width, handleLayout] = useMeasuredWidth();
  const slackTenths = draggedTenths ?? storedTenths;
  const previewSlack = useDragThrottle(onPreview);

  function getTenthsAt(x: number): number {
    return Math.round(
      clamp((x - SCALE_INSET) / (width - 2 * SCALE_INSET), 0, 1) * MAX_SLACK_TENTHS,
    );
  }

  function previewTenths(tenths: number): void {
    if (tenths === slackTenths) return;
    setDraggedTenths(tenths);
    previewSlack(tenths / 10);
    device.playHaptic('selection');
  }

  function commitTenths(tenths: number): void {
    previewSlack.cancel();
    setDraggedTenths(null);
    onCommit(clamp(tenths, 0, MAX_SLACK_TENTHS) / 10);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
      .onUpdate(({ x }) => previewTenths(getTenthsAt(x)))
      .onEnd(({ x }) => commitTenths(getTenthsAt(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(({ x }) => commitTenths(getTenthsAt(x))),
  );

  const valueText = formatMillimetres(slackTenths / 10);
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.titleRow}>
        <Text variant="label">Height slack</Text>
        <Text variant="readout">{`±${valueText}`}</Text>
      </Row>
      <Row align="flex-end">
        <IconButton
          icon="minus"
          color="accent"
          label="Less slack"
          disabled={slackTenths === 0}
          onPress={() => commitTenths(slackTenths - 1)}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label="Height slack"
            accessibilityHint="How much taller or lower a neighbouring cap may be"
            aria-valuemin={0}
            aria-valuemax={MAX_SLACK_TENTHS}
            aria-valuenow={slackTenths}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              commitTenths(slackTenths + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onLayout={handleLayout}
            style={styles.scale}
          >
            {width > 0 && <CaliperScale width={width} slackTenths={slackTenths} />}
          </View>
        </GestureDetector>
        <IconButton
          icon="plus"
          color="accent"
          label="More slack"
          disabled={slackTenths === MAX_SLACK_TENTHS}
          onPress={() => commitTenths(slackTenths + 1)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 9, paddingBottom: 0, gap: 2 },
  titleRow: { paddingHorizontal: 12 },
  // The margin lines the beam up with the buttons' icons.
  scale: { flex: 1, height: MIN_TOUCH_SIZE + 2, marginBottom: 8 },
});
