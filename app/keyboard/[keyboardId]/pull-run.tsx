import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PullRunScreen } from '@/components/pullRun/PullRunScreen';

export default function PullRunRoute(): ReactElement {
  const { keyboardId } = useLocalSearchParams<{ keyboardId: string }>();
  return <PullRunScreen keyboardId={keyboardId} />;
}
