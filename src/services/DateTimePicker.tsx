import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Button, Platform } from 'react-native';

import { formatPastDate, formatTime, toLocalDate } from '../lib';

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
  const { mode, value } = options;
  return (
    <Button
      accessibilityLabel={label}
      title={mode === 'date' ? formatPastDate(toLocalDate(value)) : formatTime(value)}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
