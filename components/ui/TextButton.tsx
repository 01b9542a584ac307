import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/components/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  title: string;
  /** The accessible name, when `title` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function TextButton({
  title,
  label = title,
  icon,
  color = 'accent',
  disabled,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    maxWidth: '100%',
  },
  disabled: { opacity: 0.4 },
});
