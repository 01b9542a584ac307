import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/theme';

import { Grid } from './Grid';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceTileProps extends Omit<TouchableProps, 'style'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function ChoiceTile({ isSelected, ...props }: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isSelected}
      style={[
        styles.tile,
        isSelected && styles.selectedTile,
        props.disabled && styles.disabledTile,
      ]}
      {...props}
    />
  );
}

export interface ChoiceProps<Value> {
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

interface ChoiceGroupProps<Value> extends ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  columnCount: number;
  getName(option: Value): string;
  getCaption?(option: Value): string | null;
  renderPicture?(option: Value, isSelected: boolean): ReactNode;
}

/** A radio group of pictured tiles. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  columnCount,
  value,
  onChange,
  getName,
  getCaption,
  renderPicture,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid columnCount={columnCount}>
        {options.map((option) => {
          const isSelected = option === value;
          const caption = getCaption?.(option);
          return (
            <ChoiceTile
              key={option}
              role="radio"
              label={getName(option)}
              isSelected={isSelected}
              onPress={() => onChange(option)}
            >
              {renderPicture && (
                <View style={styles.picture}>{renderPicture(option, isSelected)}</View>
              )}
              <Text variant="label" align="center" color={isSelected ? 'accent' : 'text'}>
                {getName(option)}
              </Text>
              {Boolean(caption) && (
                <Text variant="caption" align="center" color="mutedText">
                  {caption}
                </Text>
              )}
            </ChoiceTile>
          );
        })}
      </Grid>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  tile: {
    flexGrow: 1,
    paddingVertical: 8,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  selectedTile: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.accent}`,
  },
  disabledTile: { backgroundColor: colors.background, borderStyle: 'dashed' },
  picture: { alignItems: 'center', paddingHorizontal: 8, paddingTop: 3, paddingBottom: 7 },
}));
