import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlateImage } from '@/components/plate/PlateImage';
import { ChoiceTile, type ChoiceProps } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BOTTOM_ROW_INDEX, buildPresetPositions, listBottomRows } from '@/services/layout/presets';
import { ACCENT_CAP_COLORS, NEUTRAL_CAP_COLORS } from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createPlateKey } from '@/services/plate/plateKeys';
import { BOTTOM_ROW_NAMES } from '@/services/text/names';
import { BOTTOM_ROWS, type BottomRow, type Layout } from '@/types/catalog';

/** The arrows and numpad of larger boards start past this point and never vary. */
const MAIN_BLOCK_WIDTH_U = 15;
const UNAVAILABLE_REASON = 'Not on a split board: its 7U spacebar would cross the gap.';

interface BottomRowStripProps {
  layout: Layout;
  bottomRow: BottomRow;
  isSelected: boolean;
}

function BottomRowStrip({ layout, bottomRow, isSelected }: BottomRowStripProps): ReactElement {
  const drawing = useMemo(() => {
    const colors = isSelected ? ACCENT_CAP_COLORS : NEUTRAL_CAP_COLORS;
    const keys = buildPresetPositions({ layout, bottomRow, standard: 'ANSI' })
      .filter(({ row, x }) => row === BOTTOM_ROW_INDEX && x <= MAIN_BLOCK_WIDTH_U)
      .map((position) =>
        createPlateKey(
          { ...position, y: 0, label: String(position.widthU) },
          { ...colors, form: 'SPHERICAL' },
        ),
      );
    return buildPlateDrawing(keys, 0.2);
  }, [layout, bottomRow, isSelected]);
  return <PlateImage drawing={drawing} subject={layout} />;
}

export function BottomRowChoice({
  layout,
  value,
  onChange,
}: ChoiceProps<BottomRow> & { layout: Layout }): ReactElement {
  return (
    <Section title="Bottom row" hint="Match the widths. A letter key is 1 unit (1U) wide.">
      <Column role="radiogroup" aria-label="Bottom row" gap={8}>
        {BOTTOM_ROWS.map((bottomRow) => {
          const name = BOTTOM_ROW_NAMES[bottomRow];
          const isSelected = bottomRow === value;
          const isAvailable = listBottomRows(layout).includes(bottomRow);
          return (
            <ChoiceTile
              key={bottomRow}
              role="radio"
              label={isAvailable ? name : `${name}. ${UNAVAILABLE_REASON}`}
              isSelected={isSelected}
              disabled={!isAvailable}
              onPress={() => onChange(bottomRow)}
            >
              <Column gap={4} style={styles.content}>
                <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                  {name}
                </Text>
                {isAvailable ? (
                  <BottomRowStrip layout={layout} bottomRow={bottomRow} isSelected={isSelected} />
                ) : (
                  <Text variant="detail" color="mutedText">
                    {UNAVAILABLE_REASON}
                  </Text>
                )}
              </Column>
            </ChoiceTile>
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 10, paddingBottom: 2 } });
