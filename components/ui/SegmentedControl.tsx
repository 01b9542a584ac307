import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/theme';

import type { ChoiceProps } from './ChoiceGroup';
import { Row } from './Flex';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  label: string;
  segments: readonly { value: Value; title: string; count?: number }[];
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap role="tablist" aria-label={label} align="stretch" style={styles.track}>
      {segments.map(({ value: segmentValue, title, count }) => {
        const isSelected = segmentValue === value;
        const color = isSelected ? 'accent' : 'mutedText';
        return (
          <Touchable
            key={segmentValue}
            role="tab"
            label={count === undefined ? title : `${title}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onChange(segmentValue)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color={color}>
                {title}
              </Text>
              {count !== undefined && (
                <Text variant="mono" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color={color}>
                  {count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  track: { padding: 1, backgroundColor: colors.recess, borderRadius: radius.control },
  segment: { flexGrow: 1, padding: 2 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control - 2,
  },
  selectedFace: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
}));
