import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/theme/theme';

export function ScreenStack(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
