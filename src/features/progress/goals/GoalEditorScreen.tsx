import { useState } from 'react';

import { GoalEditor } from './GoalEditor';
import { buildNewGoalValues, toGoalFormValues } from './goalForm';
import { useListGoalsQuery, useListMetricsQuery } from '../../../api';
import { ListSkeleton, StackScreen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { QueryPlaceholder } from '../shared/QueryContent';

function SavedGoalEditor({ goalId }: { goalId: string }) {
  const query = useListGoalsQuery();
  const listedGoal = query.data?.results.find(({ id }) => id === goalId);
  // Kept in state, because a deleted goal leaves the list before this screen closes.
  const [goal, setGoal] = useState(listedGoal);
  if (listedGoal && !goal) setGoal(listedGoal);

  if (goal) return <GoalEditor goalId={goalId} initialValues={toGoalFormValues(goal)} />;
  return (
    <StackScreen title={t('progress.goals.edit')}>
      <QueryPlaceholder
        query={query}
        skeleton={<ListSkeleton />}
        errorTitle={t('progress.loadError.goals')}
      />
    </StackScreen>
  );
}

function NewGoalEditor({ metricKey }: { metricKey?: string }) {
  const metric = useListMetricsQuery().data?.results.find(({ key }) => key === metricKey);
  return <GoalEditor initialValues={buildNewGoalValues(metric ?? null)} />;
}

export function GoalEditorScreen({ route: { params } }: ScreenProps<'GoalEditor'>) {
  return params && 'goalId' in params ? (
    <SavedGoalEditor {...params} />
  ) : (
    <NewGoalEditor {...params} />
  );
}
