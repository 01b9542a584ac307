import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyleHook, useTheme } from '@/components/theme/theme';

import { Column, Row } from './Flex';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  isMono?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isMono,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap={4}>
      {!isLabelHidden && (
        <Text variant="label" color="mutedText">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          style={[
            styles.input,
            isMono && styles.monoInput,
            Boolean(leading && trailing) && styles.centeredInput,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error !== undefined && (
        <Text variant="detail" color="missing">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focusedFrame: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidFrame: { borderColor: colors.missing, boxShadow: `0 0 0 1px ${colors.missing}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 12,
    color: colors.text,
    fontFamily: 'Overpass_400Regular',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  monoInput: { fontFamily: 'OverpassMono_600SemiBold' },
  centeredInput: { textAlign: 'center', paddingHorizontal: 0 },
}));
