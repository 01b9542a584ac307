import type { ComponentType, ReactElement } from 'react';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { useFit } from '@/stores/useFit';
import type { Fit } from '@/types/fit';

/** Makes a screen that resolves `keyboardId` to its current fit, or shows the not-found screen. */
export function withKeyboardFit(
  View: ComponentType<{ fit: Fit }>,
): ComponentType<{ keyboardId: string }> {
  return function KeyboardFitScreen({ keyboardId }): ReactElement {
    const fit = useFit(keyboardId);
    return fit ? <View key={keyboardId} fit={fit} /> : <NotFoundScreen subject="Keyboard" />;
  };
}
