import { Text } from '../../../components';
import { toLocalDate, useToday } from '../../../lib';
import { formatDayName } from '../../logbook';

interface DayLabelProps {
  time: string;
  previousTime: string | undefined;
}

/** Names the day of `time` when it differs from that of the previous message, or from today. */
export function DayLabel({ time, previousTime }: DayLabelProps) {
  const today = useToday();
  const date = toLocalDate(time);
  if (date === (previousTime ? toLocalDate(previousTime) : today)) return null;

  return (
    <Text variant="overline" color="textSecondary" align="center" role="heading">
      {formatDayName(date, today)}
    </Text>
  );
}
