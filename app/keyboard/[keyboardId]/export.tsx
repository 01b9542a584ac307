import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExportScreen } from '@/components/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  const { keyboardId } = useLocalSearchParams<{ keyboardId: string }>();
  return <ExportScreen keyboardId={keyboardId} />;
}
