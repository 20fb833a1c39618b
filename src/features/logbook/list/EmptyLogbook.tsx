import { ImportOffer } from './ImportOffer';
import { useIsOnline } from '../../../api';
import { EmptyState, ErrorState, ListSkeleton, Row, Skeleton } from '../../../components';
import {
  selectHasSyncFailed,
  selectIsEntryCacheLoaded,
  selectNextSince,
  syncRequested,
} from '../../../entries';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const CHIP_WIDTHS = [48, 90, 70];

function LogbookSkeleton() {
  return (
    <>
      <Skeleton height={46} radius="field" />
      <Row gap="sm">
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius="full" />
        ))}
      </Row>
      <ListSkeleton rowCount={4} />
    </>
  );
}

/** What the Logbook shows with no entries: it is loading, it failed to load, or it is empty. */
export function EmptyLogbook({ onAdd }: { onAdd: () => void }) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isCacheLoaded = useAppSelector(selectIsEntryCacheLoaded);
  const hasSynced = useAppSelector(selectNextSince) !== null;
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);

  if (!hasSynced) {
    if (!isCacheLoaded || (isOnline && !hasSyncFailed)) return <LogbookSkeleton />;
    return (
      <ErrorState
        title={t('logbook.sync.loadFailed')}
        message={t('logbook.sync.loadFailedMessage')}
        isOffline={!isOnline}
        onRetry={() => dispatch(syncRequested())}
      />
    );
  }

  return (
    <>
      <EmptyState
        icon="book-outline"
        title={t('logbook.empty.title')}
        message={t('logbook.empty.message')}
        action={{ label: t('logbook.empty.action'), onPress: onAdd }}
      />
      <ImportOffer />
    </>
  );
}
