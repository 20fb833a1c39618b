import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import type { TextFieldProps } from './TextField';
import { NumberField, TextField } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

function useFormFieldProps<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>): TextFieldProps {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return {
    ...fieldProps,
    ref,
    value,
    onChangeText: onChange,
    onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <TextField {...useFormFieldProps(props)} />;
}

export function FormNumberField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <NumberField {...useFormFieldProps(props)} />;
}
