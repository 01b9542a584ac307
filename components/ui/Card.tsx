import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createStyleHook, type Theme } from '@/components/theme/theme';

export function getCardStyle({ colors, radius }: Theme): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: 14,
    gap: 10,
  };
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyleHook((theme) => ({ card: getCardStyle(theme) }));
