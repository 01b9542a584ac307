import type { UseFormReturn } from 'react-hook-form';

import { createRequiredContext } from '@/stores/requiredContext';
import type { KeycapSet, SetDraft } from '@/types/keycapSet';

/** Shared by the Set Editor and the Palette Picker, so that the draft outlives either screen. */
export interface SetEditor {
  /** Undefined for a set that has not been saved yet. */
  savedSet: KeycapSet | undefined;
  initialDraft: SetDraft;
  takenNames: readonly string[];
  form: UseFormReturn<SetDraft>;
}

export const [SetEditorProvider, useSetEditor] =
  createRequiredContext<SetEditor>('SetEditorProvider');
