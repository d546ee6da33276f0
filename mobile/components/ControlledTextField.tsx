import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFieldError } from '@/i18n/useFieldError';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. Its schema's messages are codes, shown as `errors.<code>`. */
export function ControlledTextField<Values extends FieldValues, Output = Values>(
  props: ControlledTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, error, onChangeText, onBlur, ...textField } = props;
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  const ruleError = useFieldError(fieldState.error?.message);
  return (
    <TextField
      {...textField}
      ref={ref}
      value={value ?? ''}
      error={error ?? ruleError}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
