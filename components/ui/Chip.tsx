import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  isActive?: boolean;
  onPress(): void;
}

/** A one-tap shortcut. */
export function Chip({ title, isActive, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={title} onPress={onPress} style={[styles.chip, isActive && styles.activeChip]}>
      <Text variant="label" align="center" color={isActive ? 'onAccent' : 'accent'}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  activeChip: { backgroundColor: colors.accent },
}));
