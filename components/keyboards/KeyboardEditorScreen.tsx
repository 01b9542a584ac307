import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AdjustKeysView } from '@/components/adjust/AdjustKeysView';
import { ProfileChoice } from '@/components/catalog/ProfileChoice';
import { StemChoice } from '@/components/catalog/StemChoice';
import { PlateScreen } from '@/components/plate/PlateScreen';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { LIMIT_MESSAGES } from '@/services/validation/limitMessages';
import { useCollectionActions, useCollectionStore } from '@/stores/collectionContext';
import type { KeyboardDraft } from '@/types/keyboard';
import { MAX_KEYBOARD_COUNT } from '@/types/limits';

import { DraftPlate } from './DraftPlate';
import { LayoutChoices } from './LayoutChoices';
import { selectDraft, useKeyboardForm } from './useKeyboardForm';

/** Edits the keyboard with `keyboardId`, or a new one if it is absent. */
export function KeyboardEditorScreen({ keyboardId }: { keyboardId?: string }): ReactElement {
  const actions = useCollectionActions();
  // A snapshot, so that saving or deleting does not change the screen while it closes.
  const [{ keyboards }] = useState(useCollectionStore().getState);
  const keyboard = keyboards.find(({ id }) => id === keyboardId);
  const isCollectionFull = !keyboard && keyboards.length >= MAX_KEYBOARD_COUNT;
  const [rejection, setRejection] = useState<string | null>(
    isCollectionFull ? LIMIT_MESSAGES.keyboardCount : null,
  );
  const { form, draft, hasChanges, changeDraft } = useKeyboardForm(keyboard);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const stopAdjusting = (): void => setIsAdjusting(false);
  const { leavePrompt, isLeaving, leaveScreen } = useLeaveGuard(
    hasChanges,
    isAdjusting ? stopAdjusting : undefined,
  );

  function saveKeyboard(values: KeyboardDraft): void {
    if (isLeaving) return;
    const result = keyboard
      ? actions.updateKeyboard(keyboard.id, selectDraft(values))
      : actions.addKeyboard(values);
    if (result.isAccepted) leaveScreen(() => router.dismissTo(`/keyboard/${result.id}`));
    else setRejection(result.message);
  }

  function deleteKeyboard(id: string): void {
    actions.deleteKeyboard(id);
    leaveScreen(() => router.dismissTo('/'));
  }

  if (keyboardId !== undefined && !keyboard) return <NotFoundScreen subject="Keyboard" />;
  if (isAdjusting) {
    return (
      <AdjustKeysView
        draft={draft}
        onChange={(positions) => changeDraft({ positions })}
        onClose={stopAdjusting}
      />
    );
  }
  return (
    <PlateScreen
      header={
        <Header title={keyboard ? 'Edit keyboard' : 'New keyboard'}>
          {keyboard && (
            <DeleteButton
              label="Delete keyboard"
              name={keyboard.name}
              message="Its pull run progress goes with it. Your sets stay."
              onDelete={() => deleteKeyboard(keyboard.id)}
            />
          )}
        </Header>
      }
      pinned={<DraftPlate draft={draft} onAdjust={() => setIsAdjusting(true)} />}
      footer={
        <SaveFooter
          title="Save keyboard"
          rejection={rejection}
          onSave={form.handleSubmit(saveKeyboard)}
        />
      }
    >
      <ScrollBody>
        <FormTextField control={form.control} name="name" label="Name" />
        <LayoutChoices
          layout={draft.layout}
          standard={draft.standard}
          bottomRow={draft.bottomRow}
          isAdjusted={draft.positions !== undefined}
          onChange={(preset) => changeDraft({ ...preset, positions: undefined })}
        />
        <StemChoice value={draft.stem} onChange={(stem) => changeDraft({ stem })} />
        <ProfileChoice
          hint="The profile you want on this board, which may not be the one on it now."
          value={draft.profile}
          onChange={(profile) => changeDraft({ profile })}
        />
      </ScrollBody>
      {leavePrompt}
    </PlateScreen>
  );
}
