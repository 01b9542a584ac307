import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/components/theme/colors';
import { useTheme } from '@/components/theme/theme';
import type { Typography } from '@/components/theme/typography';

export const MAX_FONT_SCALE = 2;
/** Bars stay compact under large text, as the platforms' own do. */
export const MAX_BAR_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof Typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...props}
    />
  );
}
