import { zodResolver } from '@hookform/resolvers/zod';
import { clamp, upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ShapeChoice } from '@/components/catalog/ShapeChoice';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ConfirmButtons } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { FormTextField } from '@/components/ui/FormTextField';
import { Grid } from '@/components/ui/Grid';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getProfileRow } from '@/services/catalog/profiles';
import { FIXED_WIDTHS_U } from '@/services/layout/geometry';
import { formatRow } from '@/services/text/keyText';
import { capFormSchema, type CapFormInput } from '@/services/validation/capForm';
import { parseCountText, parseWidthText } from '@/services/validation/numbers';
import { ROWS, type CapSpec, type Profile, type Shape } from '@/types/catalog';
import { CAP_WIDTHS_U, MAX_CAP_COUNT } from '@/types/limits';

const ROW_EXAMPLES = ['F1 F2', '1 2 3', 'Q W E', 'A S D', 'Z X C', 'Ctrl'];
const ISO_ENTER_ROW = 2;
const UPDATE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function stepWidthText(text: string, direction: -1 | 1): string {
  const widthU = parseWidthText(text) || 1;
  const nextWidthU =
    direction > 0
      ? CAP_WIDTHS_U.find((other) => other > widthU)
      : CAP_WIDTHS_U.findLast((other) => other < widthU);
  return String(nextWidthU ?? widthU);
}

function stepCountText(text: string, direction: -1 | 1): string {
  return String(clamp((parseCountText(text) || 0) + direction, 1, MAX_CAP_COUNT));
}

interface CapSheetProps {
  cap: CapSpec;
  profile: Profile;
  onSave(cap: CapSpec): void;
  /** Absent for a new cap. */
  onRemove?(): void;
  onClose(): void;
}

export function CapSheet({ cap, profile, onSave, onRemove, onClose }: CapSheetProps): ReactElement {
  const {
    control,
    setValue,
    handleSubmit,
    formState: { isDirty },
  } = useForm<CapFormInput, unknown, CapSpec>({
    defaultValues: {
      legend: cap.legend,
      row: cap.row,
      shape: cap.shape,
      widthU: String(cap.widthU),
      count: String(cap.count),
    },
    mode: 'onTouched',
    resolver: zodResolver(capFormSchema),
  });
  const [row, shape] = useWatch({ control, name: ['row', 'shape'] });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function changeShape(nextShape: Shape): void {
    setValue('shape', nextShape, UPDATE_OPTIONS);
    const fixedWidthU = FIXED_WIDTHS_U[nextShape];
    if (fixedWidthU) setValue('widthU', String(fixedWidthU), UPDATE_OPTIONS);
    if (nextShape === 'ISO_ENTER') setValue('row', ISO_ENTER_ROW, UPDATE_OPTIONS);
  }

  const footer = isConfirmingClose ? (
    <>
      <Text variant="strong">Discard the changes to this cap?</Text>
      <ConfirmButtons
        cancelTitle="Keep editing"
        confirmTitle="Discard"
        onCancel={() => setIsConfirmingClose(false)}
        onConfirm={onClose}
      />
    </>
  ) : (
    <Row wrap gap={8}>
      {onRemove && <Button variant="danger" title="Remove" icon="trash-2" onPress={onRemove} />}
      <Button grow title={onRemove ? 'Done' : 'Add cap'} onPress={() => handleSubmit(onSave)()} />
    </Row>
  );
  return (
    <Sheet
      title={onRemove ? 'Edit cap' : 'New cap'}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormTextField
        control={control}
        name="legend"
        label="Legend"
        placeholder="Leave empty for a blank cap"
      />
      <Grid columnCount={2}>
        <FormTextField
          isMono
          control={control}
          name="widthU"
          label="Width in U"
          inputMode="decimal"
          stepText={stepWidthText}
        />
        <FormTextField
          isMono
          control={control}
          name="count"
          label="Count"
          inputMode="numeric"
          stepText={stepCountText}
        />
      </Grid>
      <Column gap={4}>
        <Text variant="label" color="mutedText">
          Row
        </Text>
        <ChoiceGroup
          label="Row"
          options={ROWS}
          columnCount={3}
          value={row}
          onChange={(nextRow) => setValue('row', nextRow, UPDATE_OPTIONS)}
          getName={(option) => upperFirst(formatRow(option))}
          getCaption={(option) =>
            [getProfileRow(profile, option).mouldLabel, ROW_EXAMPLES[option]]
              .filter(Boolean)
              .join(': ')
          }
        />
      </Column>
      <ShapeChoice value={shape} onChange={changeShape} />
    </Sheet>
  );
}
