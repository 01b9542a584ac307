import { useMemo, type ReactElement } from 'react';

import { LivePlate } from '@/components/plate/LivePlate';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getPositions } from '@/services/layout/positions';
import { BRAND_PALETTE } from '@/services/palette/capColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createCapKey } from '@/services/plate/plateKeys';
import { formatCount, joinDetails } from '@/services/text/format';
import type { KeyboardDraft } from '@/types/keyboard';

interface DraftPlateProps {
  draft: KeyboardDraft;
  onAdjust(): void;
}

export function DraftPlate({ draft, onAdjust }: DraftPlateProps): ReactElement {
  const drawing = useMemo(
    () =>
      buildPlateDrawing(
        getPositions(draft).map((position) => createCapKey(position, draft.profile, BRAND_PALETTE)),
      ),
    [draft],
  );
  const summary = joinDetails([
    formatCount(drawing.keys.length, 'key'),
    draft.positions && 'Adjusted',
  ]);
  return (
    <LivePlate hasFixedHeight drawing={drawing} label={`Plate preview, ${summary}`}>
      <Row wrap justify="space-between">
        <Text variant="mono" color="mutedText">
          {summary}
        </Text>
        <TextButton title="Adjust keys" icon="tool" onPress={onAdjust} />
      </Row>
    </LivePlate>
  );
}
