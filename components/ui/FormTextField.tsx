import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Adds − and + buttons. Returns the text one step away from `text`. */
  stepText?(text: string, direction: -1 | 1): string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  stepText,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const noun = props.label.toLowerCase();
  const stepButtons = stepText && {
    leading: (
      <IconButton
        icon="minus"
        color="accent"
        label={`Decrease ${noun}`}
        onPress={() => onChange(stepText(value, -1))}
      />
    ),
    trailing: (
      <IconButton
        icon="plus"
        color="accent"
        label={`Increase ${noun}`}
        onPress={() => onChange(stepText(value, 1))}
      />
    ),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...stepButtons}
      {...props}
    />
  );
}
