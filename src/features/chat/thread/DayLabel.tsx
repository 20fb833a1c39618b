import { Text } from '../../../components';
import { t } from '../../../i18n';
import { countDaysBetween, formatPastDate, toLocalDate, useToday } from '../../../lib';

interface DayLabelProps {
  time: string;
  previousTime: string | undefined;
}

/** Names the day of `time` when it differs from that of the previous message, or from today. */
export function DayLabel({ time, previousTime }: DayLabelProps) {
  const today = useToday();
  const date = toLocalDate(time);
  if (date === (previousTime ? toLocalDate(previousTime) : today)) return null;
  const relativeNames = [t('common.today'), t('common.yesterday')];

  return (
    <Text variant="overline" color="textSecondary" align="center" role="heading">
      {relativeNames[countDaysBetween(date, today)] ?? formatPastDate(date)}
    </Text>
  );
}
