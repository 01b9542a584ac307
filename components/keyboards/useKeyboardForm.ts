import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { LAYOUT_NAMES } from '@/services/text/names';
import { createKeyboardFormSchema } from '@/services/validation/keyboardForm';
import { suggestUniqueName } from '@/services/validation/names';
import { useCollection } from '@/stores/collectionContext';
import type { Layout } from '@/types/catalog';
import type { Keyboard, KeyboardDraft } from '@/types/keyboard';

const DEFAULT_CHOICES = {
  layout: '60',
  standard: 'ANSI',
  bottomRow: 'CLASSIC',
  stem: 'MX',
  profile: 'CHERRY',
} as const;

interface KeyboardForm {
  form: UseFormReturn<KeyboardDraft>;
  draft: KeyboardDraft;
  hasChanges: boolean;
  changeDraft(changes: Partial<KeyboardDraft>): void;
}

/** Always includes the `positions` key, so that saving the draft clears reverted adjustments. */
export function selectDraft({
  name,
  layout,
  standard,
  bottomRow,
  stem,
  profile,
  positions,
}: KeyboardDraft): KeyboardDraft {
  return { name, layout, standard, bottomRow, stem, profile, positions };
}

export function useKeyboardForm(keyboard: Keyboard | undefined): KeyboardForm {
  const keyboards = useCollection((collection) => collection.keyboards);
  const takenNames = keyboards.filter(({ id }) => id !== keyboard?.id).map(({ name }) => name);
  const suggestName = (layout: Layout): string =>
    suggestUniqueName(`My ${LAYOUT_NAMES[layout]}`, takenNames);

  const [defaultValues] = useState(() =>
    selectDraft(keyboard ?? { ...DEFAULT_CHOICES, name: suggestName(DEFAULT_CHOICES.layout) }),
  );
  const form = useForm<KeyboardDraft>({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(createKeyboardFormSchema(takenNames)),
  });
  const draft = useWatch({ control: form.control, compute: selectDraft });

  function changeDraft(changes: Partial<KeyboardDraft>): void {
    const hasSuggestedName = !keyboard && draft.name === suggestName(draft.layout);
    if (changes.layout && hasSuggestedName) form.setValue('name', suggestName(changes.layout));
    for (const field of Object.keys(changes) as (keyof KeyboardDraft)[])
      form.setValue(field, changes[field]);
  }

  return { form, draft, hasChanges: !isEqual(draft, defaultValues), changeDraft };
}
