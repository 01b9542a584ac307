import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ProfileChoice } from '@/components/catalog/ProfileChoice';
import { StemChoice } from '@/components/catalog/StemChoice';
import { PaletteSection } from '@/components/palette/PaletteSection';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigateBack';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { countCaps } from '@/services/catalog/caps';
import { formatCount, joinDetails } from '@/services/text/format';
import { formatProfileAndStem } from '@/services/text/keyText';
import { LIMIT_MESSAGES } from '@/services/validation/limitMessages';
import { suggestSetName } from '@/services/validation/names';
import { useCollectionActions } from '@/stores/collectionContext';
import type { Profile } from '@/types/catalog';
import type { CapDraft, SetDraft } from '@/types/keycapSet';
import { MAX_CAP_LINE_COUNT, MAX_SET_COUNT } from '@/types/limits';

import { CapsSection } from './CapsSection';
import { DraftVerdicts } from './DraftVerdicts';
import { KitShortcuts } from './KitShortcuts';
import { KitsSection } from './KitsSection';
import { useSetEditor } from './setEditorContext';
import { useKitSelection } from './useKitSelection';

function closeEditor(): void {
  navigateBack('/sets');
}

export function SetEditorScreen(): ReactElement {
  const actions = useCollectionActions();
  const { savedSet, initialDraft, takenNames, form } = useSetEditor();
  const { control, setValue } = form;
  const [name, profile, stem] = useWatch({ control, name: ['name', 'profile', 'stem'] });
  // `compute` keeps these arrays' identity until their contents change.
  const palette = useWatch({ control, compute: (draft) => draft.palette });
  const caps = useWatch({ control, compute: (draft) => draft.caps });
  const countRejection = takenNames.length >= MAX_SET_COUNT ? LIMIT_MESSAGES.setCount : null;
  const [rejection, setRejection] = useState<string | null>(null);
  // The Palette Picker stores a saved set's palette itself.
  const unsavedDraft = { name, profile, stem, caps, palette: savedSet?.palette ?? palette };
  const { leavePrompt, isLeaving, leaveScreen } = useLeaveGuard(
    !isEqual(unsavedDraft, initialDraft),
  );

  function changeProfile(nextProfile: Profile): void {
    const hasSuggestedName = !savedSet && name === suggestSetName(profile, takenNames);
    if (hasSuggestedName) setValue('name', suggestSetName(nextProfile, takenNames));
    setValue('profile', nextProfile);
  }

  function checkLineCount(lineCount: number): boolean {
    const isAllowed = lineCount <= MAX_CAP_LINE_COUNT;
    setRejection(isAllowed ? null : LIMIT_MESSAGES.capLineCount);
    return isAllowed;
  }

  function changeCaps(nextCaps: CapDraft[]): void {
    if (checkLineCount(nextCaps.length)) setValue('caps', nextCaps);
  }

  function saveSet(draft: SetDraft): void {
    if (isLeaving) return;
    const result = savedSet ? actions.updateSet(savedSet.id, draft) : actions.addSet(draft);
    if (result.isAccepted) leaveScreen(closeEditor);
    else setRejection(result.message);
  }

  function deleteSet(id: string): void {
    actions.deleteSet(id);
    leaveScreen(closeEditor);
  }

  const kitSelection = useKitSelection(caps, changeCaps);
  const subtitle = joinDetails([
    formatProfileAndStem({ profile, stem }),
    formatCount(countCaps(caps), 'cap'),
  ]);
  return (
    <Screen
      header={
        <Header title={savedSet ? 'Edit set' : 'New set'} subtitle={subtitle} onBack={closeEditor}>
          {savedSet && (
            <DeleteButton
              label="Delete set"
              name={savedSet.name}
              message="Its caps leave your collection, and every keyboard is fitted again without them."
              onDelete={() => deleteSet(savedSet.id)}
            />
          )}
        </Header>
      }
      footer={
        <>
          {caps.length > 0 && <DraftVerdicts profile={profile} stem={stem} caps={caps} />}
          <SaveFooter
            title="Save set"
            rejection={rejection ?? countRejection}
            onSave={form.handleSubmit(saveSet)}
          />
        </>
      }
    >
      <ScrollBody>
        <FormTextField control={control} name="name" label="Name" />
        <KitShortcuts {...kitSelection} />
        <ProfileChoice
          hint="The shape of these caps, seen from the side."
          value={profile}
          onChange={changeProfile}
        />
        <StemChoice value={stem} onChange={(nextStem) => setValue('stem', nextStem)} />
        <KitsSection {...kitSelection} />
        <PaletteSection
          palette={palette}
          onOpenPicker={() => router.navigate(`/set/${savedSet?.id ?? 'new'}/palette`)}
        />
        <CapsSection
          caps={caps}
          profile={profile}
          palette={palette}
          checkLineCount={checkLineCount}
          onChange={changeCaps}
        />
      </ScrollBody>
      {kitSelection.removalPrompt}
      {leavePrompt}
    </Screen>
  );
}
