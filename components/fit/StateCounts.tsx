import type { ReactElement } from 'react';

import { KeyImage } from '@/components/plate/KeyImage';
import { STATE_COLOR_NAMES } from '@/components/theme/theme';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { Row } from '@/components/ui/Flex';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/Text';
import { createUnitKey, SAMPLE_APPEARANCES } from '@/services/plate/plateKeys';
import { STATE_NAMES } from '@/services/text/fitText';
import { FIT_STATES, type FitCounts } from '@/types/fit';

export function StateCounts({ counts }: { counts: FitCounts }): ReactElement {
  const { isNarrow } = useWindowClass();
  return (
    <Row wrap gap={isNarrow ? 7 : 14}>
      {FIT_STATES.map((state) => (
        <Row key={state} gap={isNarrow ? 3 : 5}>
          <KeyImage
            plateKey={createUnitKey(SAMPLE_APPEARANCES[state])}
            height={isNarrow ? 15 : 20}
          />
          <Text
            variant={isNarrow ? 'caption' : 'label'}
            color={counts[state] > 0 ? STATE_COLOR_NAMES[state] : 'mutedText'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {`${counts[state]} ${STATE_NAMES[state]}`}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
