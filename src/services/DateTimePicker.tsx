import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { DateTimeButton } from './DateTimeButton';

export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`, and `time` keeps its date. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  /** The accessibility label. */
  label: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** A compact field that shows `value` and opens the system's picker. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

export function DateTimePicker({ label, onChange, ...options }: DateTimePickerProps) {
  const pickerProps = { ...options, onValueChange: (_: unknown, date: Date) => onChange(date) };
  if (Platform.OS === 'ios') {
    return <NativePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
  }
  return (
    <DateTimeButton
      {...options}
      label={label}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
