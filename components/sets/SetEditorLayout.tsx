import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { ScreenStack } from '@/components/root/ScreenStack';
import { suggestSetName } from '@/services/validation/names';
import { createSetFormSchema } from '@/services/validation/setForm';
import { useCollectionStore } from '@/stores/collectionContext';
import type { SetDraft } from '@/types/keycapSet';

import { SetEditorProvider } from './setEditorContext';

interface SetEditorLayoutProps {
  /** Undefined for a new set. */
  setId: string | undefined;
  /** The keyboard whose profile and stem a new set starts with. */
  keyboardId: string | undefined;
}

export function SetEditorLayout({ setId, keyboardId }: SetEditorLayoutProps): ReactElement {
  // A snapshot, so that saving or deleting does not change the screen while it closes.
  const [{ keyboards, sets }] = useState(useCollectionStore().getState);
  const savedSet = sets.find(({ id }) => id === setId);
  const takenNames = sets.filter((set) => set !== savedSet).map(({ name }) => name);

  const [initialDraft] = useState((): SetDraft => {
    if (savedSet) return pick(savedSet, ['name', 'profile', 'stem', 'palette', 'caps']);
    const { profile = 'CHERRY', stem = 'MX' } = keyboards.find(({ id }) => id === keyboardId) ?? {};
    return { name: suggestSetName(profile, takenNames), profile, stem, palette: [], caps: [] };
  });
  const form = useForm<SetDraft>({
    defaultValues: initialDraft,
    mode: 'onChange',
    resolver: zodResolver(createSetFormSchema(takenNames)),
  });

  if (setId !== undefined && !savedSet) return <NotFoundScreen subject="Set" />;
  return (
    <SetEditorProvider value={{ savedSet, initialDraft, takenNames, form }}>
      <ScreenStack />
    </SetEditorProvider>
  );
}
