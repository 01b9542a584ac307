import { upperFirst } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { KeysImage } from '@/components/plate/KeysImage';
import { getPlateStyle } from '@/components/plate/PlateFrame';
import { createStyleHook } from '@/components/theme/theme';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { getHeightU } from '@/services/layout/geometry';
import { ACCENT_CAP_COLORS, EMPTY_SOCKET_APPEARANCE } from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createCapKey } from '@/services/plate/plateKeys';
import { layOutTray } from '@/services/plate/trayLayout';
import { formatLegend, formatRow, formatRowWithLabel, formatSize } from '@/services/text/keyText';
import { ROWS, type Profile } from '@/types/catalog';
import type { CapDraft } from '@/types/keycapSet';

const TRAY_PADDING = 10;

interface CapTrayProps {
  caps: readonly CapDraft[];
  profile: Profile;
  palette: readonly string[];
  /** Points per key unit. It grows to fill the tray, and shrinks for a cap that would not fit. */
  unitSize: number;
  onPressCap?(cap: CapDraft): void;
}

function formatCapLabel(cap: CapDraft): string {
  const description = `${formatLegend(cap.legend)}, ${formatSize(cap)}, ${formatRow(cap.row)}`;
  return cap.count > 1 ? `${cap.count} × ${description}` : description;
}

function TrayRow({
  caps,
  row,
  width,
  profile,
  palette,
  unitSize,
  onPressCap,
}: CapTrayProps & { row: number; width: number }): ReactElement | null {
  const styles = useStyles();
  const rowCaps = useMemo(() => caps.filter((cap) => cap.row === row), [caps, row]);
  const scale = Math.min(
    Math.floor(width / Math.floor(width / unitSize)),
    ...rowCaps.map((cap) => Math.floor(width / cap.widthU)),
  );
  const drawing = useMemo(
    () =>
      buildPlateDrawing(
        layOutTray(rowCaps, width / scale).map((key) => createCapKey(key, profile, palette)),
        0,
      ),
    [rowCaps, width, scale, profile, palette],
  );

  if (rowCaps.length === 0) return null;
  return (
    <Column gap={4} align="flex-start">
      <Text variant="mono" style={styles.rowTitle}>
        {upperFirst(formatRowWithLabel(row, profile))}
      </Text>
      <View
        {...(!onPressCap && {
          accessible: true,
          role: 'img',
          'aria-label': rowCaps.map(formatCapLabel).join('; '),
        })}
      >
        <KeysImage drawing={drawing} unitSize={scale} />
        {rowCaps.map((cap, index) => {
          const { x, y } = drawing.keys[index];
          const frame = [
            styles.cap,
            {
              left: x * scale,
              top: y * scale,
              width: cap.widthU * scale,
              height: getHeightU(cap.shape) * scale,
            },
          ];
          const badge = cap.count > 1 && (
            <Text variant="mono" allowFontScaling={false} style={styles.count}>
              ×{cap.count}
            </Text>
          );
          if (!onPressCap)
            return (
              badge && (
                <View key={index} style={frame}>
                  {badge}
                </View>
              )
            );
          return (
            <Pressable
              key={index}
              role="button"
              aria-label={formatCapLabel(cap)}
              onPress={() => onPressCap(cap)}
              style={({ pressed }) => [frame, pressed && styles.pressedCap]}
            >
              {badge}
            </Pressable>
          );
        })}
      </View>
    </Column>
  );
}

/** Caps grouped by row, in their set's colours. */
export function CapTray(props: CapTrayProps): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  return (
    <Column gap={10} onLayout={handleLayout} style={styles.tray}>
      {width > 0 &&
        ROWS.map((row) => (
          <TrayRow key={row} {...props} row={row} width={width - 2 * TRAY_PADDING} />
        ))}
    </Column>
  );
}

const useStyles = createStyleHook((theme) => ({
  tray: { ...getPlateStyle(theme), padding: TRAY_PADDING },
  rowTitle: { color: EMPTY_SOCKET_APPEARANCE.legendColor },
  cap: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: 5,
  },
  pressedCap: { backgroundColor: '#00000055' },
  count: {
    color: ACCENT_CAP_COLORS.legendColor,
    backgroundColor: ACCENT_CAP_COLORS.fill,
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden',
  },
}));
