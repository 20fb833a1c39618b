import { ReminderCard } from './ReminderCard';
import { type ReminderCard as CardData, useListRemindersQuery } from '../../api';
import { ListGroup, ListRow } from '../../components';
import { t } from '../../i18n';

/** Shows the reminder as it is now, and as the reply recorded it until that is known. */
export function ReminderReplyCard({ card }: { card: CardData }) {
  const { data, isSuccess, isFetching } = useListRemindersQuery();
  const reminder = data?.results.find(({ id }) => id === card.reminder.id);

  if (reminder || isFetching || !isSuccess) {
    return <ReminderCard reminder={reminder ?? card.reminder} />;
  }
  return (
    <ListGroup>
      <ListRow icon="alarm-outline" title={card.reminder.text} subtitle={t('reminders.deleted')} />
    </ListGroup>
  );
}
