import type { GoalCard as CardData } from '../../../api';
import { useListGoalsQuery } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { GoalProgressCard } from '../goals/GoalProgressCard';

/** Shows the goal as it is now, and as the reply recorded it until that is known. */
export function GoalCard({ card }: { card: CardData }) {
  const { data, isSuccess, isFetching } = useListGoalsQuery();
  const goal = data?.results.find(({ id }) => id === card.goal.id);
  const isDeleted = isSuccess && !isFetching && !goal;

  if (!isDeleted) return <GoalProgressCard goal={goal ?? card.goal} />;
  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        title={card.goal.metricInfo.label}
        subtitle={t('progress.deleted')}
      />
    </ListGroup>
  );
}
