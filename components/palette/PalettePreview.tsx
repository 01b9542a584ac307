import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { KeysCanvas } from '@/components/plate/KeysCanvas';
import { PlateFrame } from '@/components/plate/PlateFrame';
import { buildPresetPositions } from '@/services/layout/presets';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createCapKey } from '@/services/plate/plateKeys';
import type { Profile } from '@/types/catalog';

const POSITIONS = buildPresetPositions({ layout: '40', standard: 'ANSI', bottomRow: 'CLASSIC' });

interface PalettePreviewProps {
  palette: readonly string[];
  profile: Profile;
}

export const PalettePreview = memo(function PalettePreview({
  palette,
  profile,
}: PalettePreviewProps): ReactElement {
  const drawing = useMemo(
    () => buildPlateDrawing(POSITIONS.map((position) => createCapKey(position, profile, palette))),
    [palette, profile],
  );
  return (
    <View accessible role="img" aria-label="Plate in these colours">
      <PlateFrame drawing={drawing}>
        {(unitSize) => <KeysCanvas drawing={drawing} unitSize={unitSize} />}
      </PlateFrame>
    </View>
  );
});
