import { useIsFocused, useNavigation } from '@react-navigation/native';

import { type ImportJob, useIsOnline, useListImportsQuery } from '../../../api';
import { Badge, Banner, ListGroup, ListRow, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { formatNumber, formatPastDate, joinDetails, toLocalDate } from '../../../lib';
import { FORMAT_ICONS } from '../formats';
import { isJobActive, usePolling } from '../polling';

const STATUS_TONES = {
  running: 'brand',
  undoing: 'brand',
  failed: 'danger',
  undone: 'neutral',
} as const;

/** Most users have no past import, so this shows no skeleton while it loads. */
export function PastImports() {
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useListImportsQuery();
  const jobs = data?.results ?? [];
  usePolling(refetch, useIsFocused() && jobs.some(isJobActive));

  if (isError && isOnline && !data) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Banner tone="neutral" title={t('importExport.history.loadFailed')} action={action} />;
  }
  if (jobs.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('importExport.history.title')} />
      <ListGroup>
        {jobs.map((job) => (
          <PastImportRow key={job.id} {...job} />
        ))}
      </ListGroup>
    </>
  );
}

function PastImportRow({ id, status, format, createdAt, entryCount }: ImportJob) {
  const navigation = useNavigation();
  const badge = status !== 'done' && status !== 'preview' && (
    <Badge label={t(`importExport.history.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );

  return (
    <ListRow
      icon={FORMAT_ICONS[format]}
      title={t(`importExport.formats.${format}`)}
      subtitle={joinDetails(
        formatPastDate(toLocalDate(createdAt)),
        t('importExport.history.entries', { count: entryCount, number: formatNumber(entryCount) }),
      )}
      trailing={badge}
      hasChevron
      onPress={() => navigation.navigate('ImportJob', { importId: id })}
    />
  );
}
