import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { KeyboardEditorScreen } from '@/components/keyboards/KeyboardEditorScreen';

export default function KeyboardEditorRoute(): ReactElement {
  const { keyboardId } = useLocalSearchParams<{ keyboardId: string }>();
  return <KeyboardEditorScreen key={keyboardId} keyboardId={keyboardId} />;
}
