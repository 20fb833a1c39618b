import { useNavigation } from '@react-navigation/native';

import { ExerciseList } from './ExerciseList';
import { LatestRecordCard } from './LatestRecordCard';
import { useGetRecordsOverviewQuery } from '../../../api';
import { EmptyState, SkeletonGroup } from '../../../components';
import { t } from '../../../i18n';
import { CardSkeleton } from '../shared/CardSkeleton';
import { QueryContent, StaleDataBanner } from '../shared/QueryContent';
import { SectionContent } from '../shared/SectionContent';

function RecordsSkeleton() {
  return (
    <SkeletonGroup>
      <CardSkeleton isSummary bodyHeight={106} />
      <CardSkeleton bodyHeight={18} />
      <CardSkeleton bodyHeight={18} />
    </SkeletonGroup>
  );
}

export function RecordsSection() {
  const navigation = useNavigation();
  const query = useGetRecordsOverviewQuery();
  const overview = query.currentData;

  if (overview && overview.exercises.length > 0) {
    return (
      <ExerciseList exercises={overview.exercises} onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <LatestRecordCard overview={overview} />
      </ExerciseList>
    );
  }
  return (
    <SectionContent onRefresh={query.refetch}>
      <QueryContent
        query={query}
        skeleton={<RecordsSkeleton />}
        errorTitle={t('progress.loadError.records')}
      >
        {() => (
          <EmptyState
            icon="trophy-outline"
            title={t('progress.records.emptyTitle')}
            message={t('progress.records.emptyMessage')}
            action={{
              label: t('progress.records.logWorkout'),
              onPress: () => navigation.navigate('EntryEditor', { kind: 'workout' }),
            }}
          />
        )}
      </QueryContent>
    </SectionContent>
  );
}
