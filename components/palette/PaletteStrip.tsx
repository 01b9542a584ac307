import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/theme';
import { Row } from '@/components/ui/Flex';
import { PALETTE_ROLES } from '@/types/keycapSet';

interface PaletteStripProps {
  palette: readonly string[];
  swatchSize: number;
}

export function PaletteStrip({ palette, swatchSize }: PaletteStripProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={palette.length > 0 ? `Palette ${palette.join(' ')}` : 'No palette'}
      gap={swatchSize / 8}
    >
      {PALETTE_ROLES.map((role, index) => (
        <View
          key={role}
          style={[
            styles.swatch,
            palette.length === 0 && styles.emptySwatch,
            {
              width: swatchSize,
              height: swatchSize,
              borderRadius: swatchSize / 4,
              backgroundColor: palette[index],
            },
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  swatch: { borderWidth: 1, borderColor: `${colors.controlBorder}88` },
  emptySwatch: { borderStyle: 'dashed' },
}));
