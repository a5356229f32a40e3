import type { ReactElement } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';

export interface FormFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Returns true, or the error message to show. */
  validate?: (value: string) => true | string;
}

/** A text field bound to react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
