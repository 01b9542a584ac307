import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/components/theme/colors';
import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LIP_HEIGHT = 4;

const VARIANTS = {
  primary: { face: 'accent', border: 'accent', lip: 'accentLip', content: 'onAccent' },
  secondary: { face: 'surface', border: 'controlBorder', lip: 'controlBorder', content: 'text' },
  danger: { face: 'surface', border: 'missing', lip: 'missing', content: 'missing' },
  disabled: { face: 'recess', border: 'divider', lip: 'divider', content: 'mutedText' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  title: string;
  /** The accessible name, when `title` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  isIconOnly?: boolean;
  variant?: 'primary' | 'secondary' | 'danger';
  /** Shares the free width of a row. */
  grow?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A keycap whose front lip sinks when it is pressed. */
export function Button({
  title,
  label = title,
  icon,
  isIconOnly,
  variant = 'primary',
  grow,
  disabled,
  onPress,
}: ButtonProps): ReactElement {
  const { colors, radius } = useTheme();
  const { face, border, lip, content } = VARIANTS[disabled ? 'disabled' : variant];
  const borderRadius = radius.control;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, grow && styles.grow]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.lip, { borderRadius, backgroundColor: colors[lip] }]} />
          <View
            style={[
              styles.face,
              { borderRadius, backgroundColor: colors[face], borderColor: colors[border] },
              pressed && styles.pressedFace,
            ]}
          >
            {icon && <Icon name={icon} color={content} size={isIconOnly ? 22 : 18} />}
            {!isIconOnly && (
              <Text variant="button" color={content} align="center">
                {title}
              </Text>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: LIP_HEIGHT, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  lip: { position: 'absolute', top: LIP_HEIGHT, right: 0, bottom: 0, left: 0 },
  face: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
  },
  pressedFace: { transform: [{ translateY: LIP_HEIGHT - 1 }] },
});
