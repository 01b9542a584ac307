import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LivePlate } from '@/components/plate/LivePlate';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { Column, Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/Text';
import { STATE_COLOR_NAMES } from '@/components/theme/theme';
import { countResults } from '@/services/fit/fitCounts';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createResultKey, dimKey, type ColorMode } from '@/services/plate/plateKeys';
import { formatAnswer, getOverallState } from '@/services/text/fitText';
import type { Fit } from '@/types/fit';

import { StateCounts } from './StateCounts';

const COLOR_MODE_SEGMENTS = [
  { value: 'STATE', title: 'Fit' },
  { value: 'PALETTE', title: 'Colours' },
] as const;

interface FitPlateProps {
  fit: Fit;
  highlightedSetId: string | null;
  selectedPositionId: string | null;
  onSelectPosition(positionId: string): void;
}

/** The answer, the plate and the counts. */
export function FitPlate({
  fit: { results },
  highlightedSetId,
  selectedPositionId,
  onSelectPosition,
}: FitPlateProps): ReactElement {
  const { isShort } = useWindowClass();
  const [colorMode, setColorMode] = useState<ColorMode>('STATE');
  const drawing = useMemo(() => {
    const keys = results.map((result) => {
      const key = createResultKey(result, colorMode);
      if (result.positionId === selectedPositionId) return { ...key, isSelected: true };
      return highlightedSetId === null || result.sourceSet?.id === highlightedSetId
        ? key
        : dimKey(key);
    });
    return buildPlateDrawing(keys);
  }, [results, colorMode, highlightedSetId, selectedPositionId]);

  const counts = countResults(results);
  const answer = formatAnswer(counts);
  return (
    <Column>
      <Row gap={8} style={styles.answerRow}>
        <Column fill>
          <Text
            role="heading"
            variant={isShort ? 'heading' : 'title'}
            color={STATE_COLOR_NAMES[getOverallState(counts)]}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.answer}
          >
            {answer}
          </Text>
        </Column>
        <SegmentedControl
          label="Plate colours"
          segments={COLOR_MODE_SEGMENTS}
          value={colorMode}
          onChange={setColorMode}
        />
      </Row>
      <LivePlate
        animatesChanges
        drawing={drawing}
        label={`Plate. ${answer}`}
        onPressKey={onSelectPosition}
      >
        <StateCounts counts={counts} />
      </LivePlate>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Room for a two-line answer, so that a toggle never moves the switch under the finger.
  answerRow: { minHeight: 48, marginBottom: 8 },
  answer: { lineHeight: 24 },
});
