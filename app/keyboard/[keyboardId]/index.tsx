import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FitScreen } from '@/components/fit/FitScreen';

export default function FitRoute(): ReactElement {
  const { keyboardId } = useLocalSearchParams<{ keyboardId: string }>();
  return <FitScreen keyboardId={keyboardId} />;
}
