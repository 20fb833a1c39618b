import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';
import { getErrorMessage, useGetImportQuery, useIsOnline } from '../../../api';
import { ErrorState, ListSkeleton, Skeleton, StackScreen, SummaryCard } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { isJobActive, usePolling } from '../polling';

export function ImportJobScreen({ route }: ScreenProps<'ImportJob'>) {
  const isOnline = useIsOnline();
  const { currentData: job, error, refetch } = useGetImportQuery(route.params);
  usePolling(refetch, isJobActive(job));

  if (job?.status === 'preview') return <ImportPreview job={job} />;
  if (job && isJobActive(job)) return <ImportProgress job={job} isStale={Boolean(error)} />;
  if (job) return <ImportSummary key={job.status} job={job} />;

  return (
    <StackScreen title={t('importExport.title')}>
      {error ? (
        <ErrorState
          title={t('importExport.loadFailed')}
          message={getErrorMessage(error)}
          isOffline={!isOnline}
          onRetry={refetch}
        />
      ) : (
        <>
          <SummaryCard gap="card">
            <Skeleton width="50%" />
            <Skeleton height={96} radius="tile" />
          </SummaryCard>
          <ListSkeleton />
        </>
      )}
    </StackScreen>
  );
}
