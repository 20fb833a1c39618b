import { format, isValid, parseISO } from 'date-fns';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** A text field that takes `2027-01-08` for a date and `07:30` for a time. */
export function FakeDateTimePicker({ mode, value, onChange, label }: DateTimePickerProps) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChangeText(text: string) {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = parseISO(`${nextParts.date}T${nextParts.time}`);
    if (text.length === parts[mode].length && isValid(nextValue)) onChange(nextValue);
  }

  return (
    <TextInput aria-label={label} defaultValue={parts[mode]} onChangeText={handleChangeText} />
  );
}
