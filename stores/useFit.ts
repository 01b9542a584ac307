import type { Fit } from '@/types/fit';

import { useCollection, useKeyboard } from './collectionContext';
import { getFit } from './fitCache';

/** The current fit of a keyboard, or null if `keyboardId` names none. */
export function useFit(keyboardId: string): Fit | null {
  const keyboard = useKeyboard(keyboardId);
  const sets = useCollection((collection) => collection.sets);
  return keyboard ? getFit(keyboard, sets) : null;
}
