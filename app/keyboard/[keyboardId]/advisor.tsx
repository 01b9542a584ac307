import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdvisorScreen } from '@/components/advisor/AdvisorScreen';

export default function AdvisorRoute(): ReactElement {
  const { keyboardId } = useLocalSearchParams<{ keyboardId: string }>();
  return <AdvisorScreen keyboardId={keyboardId} />;
}
