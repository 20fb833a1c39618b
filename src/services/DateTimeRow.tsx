import { type IconName, ListRow } from '../components';
import type { DateTimePickerProps } from './DateTimePicker';
import { useServices } from './ServicesContext';

export function DateTimeRow({ icon, ...pickerProps }: DateTimePickerProps & { icon: IconName }) {
  const { DateTimePicker } = useServices();

  return (
    <ListRow
      variant="menu"
      icon={icon}
      title={pickerProps.label}
      control={<DateTimePicker {...pickerProps} />}
    />
  );
}
