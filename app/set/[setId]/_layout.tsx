import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SetEditorLayout } from '@/components/sets/SetEditorLayout';

export const unstable_settings = { anchor: 'index' };

export default function SetEditorRoute(): ReactElement {
  const { setId, keyboardId } = useLocalSearchParams<{ setId: string; keyboardId?: string }>();
  return (
    <SetEditorLayout
      key={setId}
      setId={setId === 'new' ? undefined : setId}
      keyboardId={keyboardId}
    />
  );
}
