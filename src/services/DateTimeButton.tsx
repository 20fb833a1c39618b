import { Button } from '../components';
import { formatPastDate, formatTime, toLocalDate } from '../lib';

interface DateTimeButtonProps {
  mode: 'date' | 'time';
  value: Date;
  label: string;
  onPress: () => void;
}

/** Shows `value` where the picker has no inline form of its own. */
export function DateTimeButton({ mode, value, label, onPress }: DateTimeButtonProps) {
  const text = mode === 'date' ? formatPastDate(toLocalDate(value)) : formatTime(value);
  return (
    <Button
      variant="secondary"
      size="small"
      label={text}
      accessibilityLabel={`${label}, ${text}`}
      onPress={onPress}
    />
  );
}
