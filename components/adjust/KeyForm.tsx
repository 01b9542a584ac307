import { zodResolver } from '@hookform/resolvers/zod';
import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { Grid } from '@/components/ui/Grid';
import type { KeySpec } from '@/services/adjust/keyRows';
import { keyFormSchema, type KeyFormInput } from '@/services/validation/keyForm';
import { parseWidthText } from '@/services/validation/numbers';
import { KEY_STEP_U, MAX_KEY_WIDTH_U, MIN_KEY_WIDTH_U } from '@/types/limits';

interface KeyFormProps {
  spec: KeySpec;
  /** Called for each change that leaves the form valid. */
  onChange(spec: KeySpec, fieldName: string): void;
}

function stepWidthText(text: string, direction: -1 | 1): string {
  const stepCount = Math.round((parseWidthText(text) || MIN_KEY_WIDTH_U) / KEY_STEP_U) + direction;
  return String(clamp(stepCount * KEY_STEP_U, MIN_KEY_WIDTH_U, MAX_KEY_WIDTH_U));
}

export function KeyForm({ spec: { label, shape, widthU }, onChange }: KeyFormProps): ReactElement {
  const { control, subscribe } = useForm<KeyFormInput, unknown, KeySpec>({
    defaultValues: { label, shape, widthU: String(widthU) },
    mode: 'onChange',
    resolver: zodResolver(keyFormSchema),
  });
  const reportChange = useEffectEvent((values: KeyFormInput, fieldName: string | undefined) => {
    const { data } = keyFormSchema.safeParse(values);
    if (data && fieldName) onChange(data, fieldName);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => reportChange(values, name),
      }),
    [subscribe],
  );

  return (
    <Grid columnCount={2}>
      <FormTextField control={control} name="label" label="Legend" placeholder="Blank" />
      <FormTextField
        isMono
        control={control}
        name="widthU"
        label="Width in U"
        inputMode="decimal"
        stepText={stepWidthText}
      />
    </Grid>
  );
}
