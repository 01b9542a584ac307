import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCapRows } from '@/services/catalog/kits';
import { buildPresetPositions } from '@/services/layout/presets';
import { BRAND_PALETTE } from '@/services/palette/capColors';
import {
  ACCENT_CAP_COLORS,
  EMPTY_SOCKET_APPEARANCE,
  MISSING_APPEARANCE,
  NEUTRAL_CAP_COLORS,
} from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createCapKey, createPlateKey, createUnitKey } from '@/services/plate/plateKeys';
import { layOutTray } from '@/services/plate/trayLayout';

import { PlateImage } from './PlateImage';

const BARE_BOARD_DRAWING = buildPlateDrawing(
  buildPresetPositions({ layout: '40', standard: 'ANSI', bottomRow: 'CLASSIC' }).map((position) => {
    const letter = 'CAPWRIGHT'[[...'ASDFGHJKL'].indexOf(position.label)];
    return createPlateKey(
      { ...position, label: letter ?? '' },
      letter ? { ...ACCENT_CAP_COLORS, form: 'SPHERICAL' } : EMPTY_SOCKET_APPEARANCE,
    );
  }),
);

const CAP_TRAY_DRAWING = buildPlateDrawing(
  layOutTray(
    parseCapRows({
      2: 'Esc Q W E R T Backspace:2',
      3: 'Caps:1.75 A S D F Enter:2.25',
      5: 'Ctrl:1.25 Alt Space:2.75 Left Down Right',
    }),
    8,
  ).map((key) => createCapKey(key, 'CHERRY', BRAND_PALETTE)),
);

export function BareBoardIllustration(): ReactElement {
  return <PlateImage drawing={BARE_BOARD_DRAWING} />;
}

export function CapTrayIllustration(): ReactElement {
  return <PlateImage drawing={CAP_TRAY_DRAWING} />;
}

/** Spells `word` in keycaps. A space is drawn as a missing key. */
export function WordIllustration({ word }: { word: string }): ReactElement {
  const drawing = useMemo(
    () =>
      buildPlateDrawing(
        [...word].map((letter, index) =>
          createUnitKey(
            letter === ' ' ? MISSING_APPEARANCE : { ...NEUTRAL_CAP_COLORS, form: 'SPHERICAL' },
            letter,
            index,
          ),
        ),
      ),
    [word],
  );
  return (
    <View style={styles.word}>
      <PlateImage drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({ word: { width: 256, alignSelf: 'center' } });
