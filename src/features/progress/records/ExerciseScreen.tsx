import { useState } from 'react';

import { BestResults, PlateauBadge } from './ExerciseCard';
import { ExerciseHistoryLists } from './ExerciseHistoryLists';
import type { ExerciseHistory } from '../../../api';
import { getErrorCode, useGetExerciseHistoryQuery } from '../../../api';
import { Card, EmptyState, IconButton, ListSkeleton, StackScreen } from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import type { ScreenProps } from '../../../navigation/types';
import { ExercisePicker, useRenameExercise } from '../../logbook';
import { ChartPanel } from '../charts/ChartPanel';
import type { ChartRange } from '../charts/RangeControl';
import { RangeControl } from '../charts/RangeControl';
import { CardSkeleton } from '../shared/CardSkeleton';
import { QueryContent, StaleDataBanner } from '../shared/QueryContent';

function ExerciseDetails({ history }: { history: ExerciseHistory }) {
  const { chart, summary } = history;
  return (
    <>
      <ChartPanel
        chart={chart}
        variant="summary"
        title={chart.title}
        badge={summary.isPlateau ? <PlateauBadge /> : undefined}
      />
      <Card>
        <BestResults summary={summary} />
      </Card>
      <ExerciseHistoryLists history={history} />
    </>
  );
}

function ExerciseSkeleton() {
  return (
    <>
      <CardSkeleton isSummary bodyHeight={106} />
      <ListSkeleton />
    </>
  );
}

export function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>) {
  const { name } = route.params;
  const [range, setRange] = useState<ChartRange>('90d');
  const [isRenaming, setIsRenaming] = useState(false);
  const renameExercise = useRenameExercise();
  const query = useGetExerciseHistoryQuery({ name, range });
  const title = query.currentData?.summary.label ?? capitalizeFirst(name);

  async function saveName(newName: string) {
    const savedName = await renameExercise(name, newName);
    if (savedName) navigation.setParams({ name: savedName });
  }

  // The exercise's last entry was deleted while this screen was open.
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="trophy-outline"
          title={t('progress.records.emptyTitle')}
          message={t('progress.records.emptyMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      onRefresh={query.refetch}
      headerRight={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('progress.records.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      <RangeControl value={range} onChange={setRange} />
      <StaleDataBanner query={query} />
      <QueryContent
        query={query}
        skeleton={<ExerciseSkeleton />}
        errorTitle={t('progress.loadError.records')}
      >
        {(history) => <ExerciseDetails history={history} />}
      </QueryContent>
      <ExercisePicker
        title={t('progress.records.rename')}
        isVisible={isRenaming}
        onSelect={saveName}
        onClose={() => setIsRenaming(false)}
      />
    </StackScreen>
  );
}
