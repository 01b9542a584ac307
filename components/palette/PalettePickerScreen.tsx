import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSetEditor } from '@/components/sets/setEditorContext';
import { Row } from '@/components/ui/Flex';
import { FormTextField } from '@/components/ui/FormTextField';
import { Grid } from '@/components/ui/Grid';
import { Header } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TextButton } from '@/components/ui/TextButton';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { NEUTRAL_PALETTE } from '@/services/palette/capColors';
import { PALETTE_ROLE_NAMES } from '@/services/text/names';
import {
  paletteFormSchema,
  parseHexColor,
  type PaletteForm,
} from '@/services/validation/paletteForm';
import { useCollectionActions } from '@/stores/collectionContext';
import { PALETTE_ROLES } from '@/types/keycapSet';

import { PalettePreview } from './PalettePreview';
import { PhotoPrompt } from './PhotoPrompt';
import { PhotoStage } from './PhotoStage';
import { START_POINTS } from './pinPoints';
import { PinSwatch } from './PinSwatch';
import { usePhoto } from './usePhoto';

export function PalettePickerScreen(): ReactElement {
  const { updateSet } = useCollectionActions();
  const { savedSet, initialDraft, form: setForm } = useSetEditor();
  const [draft] = useState(() => setForm.getValues());
  const initialColors = draft.palette.length > 0 ? draft.palette : [...NEUTRAL_PALETTE];
  const { control, setValue, handleSubmit } = useForm<PaletteForm>({
    defaultValues: { colors: initialColors },
    mode: 'onTouched',
    resolver: zodResolver(paletteFormSchema),
  });
  const colors = useWatch({
    control,
    compute: (values) =>
      values.colors.map((text, index) => parseHexColor(text) ?? initialColors[index]),
  });
  const previewColors = useDeferredValue(colors);
  const [rejection, setRejection] = useState<string | null>(null);
  const { leavePrompt, leaveScreen } = useLeaveGuard(!isEqual(colors, initialColors));

  const setColor = useCallback(
    (index: number, color: string) => setValue(`colors.${index}`, color, { shouldValidate: true }),
    [setValue],
  );
  const photoState = usePhoto((picked) =>
    START_POINTS.forEach((point, index) => setColor(index, picked.samplePoint(point).meanColor)),
  );
  const { photo, photoVersion, pickStatus, pickPhoto } = photoState;

  /** A saved set gets the palette at once. The rest of its draft stays unsaved in the editor. */
  function savePalette(palette: string[]): void {
    const result = savedSet && updateSet(savedSet.id, { ...initialDraft, palette });
    if (result?.isAccepted === false) {
      setRejection(result.message);
      return;
    }
    setForm.setValue('palette', palette);
    leaveScreen(navigateBack);
  }

  return (
    <Screen
      header={
        <Header title="Palette" subtitle={draft.name}>
          {photo && (
            <TextButton
              title="New photo"
              icon="image"
              disabled={pickStatus === 'picking'}
              onPress={pickPhoto}
            />
          )}
        </Header>
      }
      footer={
        <SaveFooter
          title="Save palette"
          rejection={rejection}
          onSave={handleSubmit((values) => savePalette(values.colors))}
        />
      }
    >
      <ScrollBody gap={12}>
        {pickStatus === 'unreadable' && (
          <Notice
            tone="error"
            message="That file isn’t a picture that Capwright can read. Choose a photo instead."
          />
        )}
        {photo ? (
          <PhotoStage key={photoVersion} photo={photo} colors={colors} onSample={setColor} />
        ) : (
          <PhotoPrompt {...photoState} colors={colors} />
        )}
        <PalettePreview palette={previewColors} profile={draft.profile} />
        <Grid columnCount={2}>
          {PALETTE_ROLES.map((role, index) => (
            <FormTextField
              key={role}
              isMono
              control={control}
              name={`colors.${index}`}
              label={PALETTE_ROLE_NAMES[role]}
              autoCapitalize="characters"
              leading={
                <View style={styles.swatch}>
                  <PinSwatch index={index} color={colors[index]} />
                </View>
              }
            />
          ))}
        </Grid>
        {draft.palette.length > 0 && (
          <Row>
            <TextButton
              title="Clear palette"
              icon="x-circle"
              color="missing"
              onPress={() => savePalette([])}
            />
          </Row>
        )}
      </ScrollBody>
      {leavePrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({ swatch: { marginLeft: 8, marginRight: -4 } });
