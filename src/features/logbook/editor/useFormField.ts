import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';

interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds a field to a control that is not a text field, with a typed `onChange`. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control }: UseFormReturn<Values>,
  name: Name,
): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
