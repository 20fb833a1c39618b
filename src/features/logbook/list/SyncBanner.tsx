import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../../api';
import { Banner } from '../../../components';
import {
  selectEntryWrites,
  selectHasMorePages,
  selectHasSyncFailed,
  syncRequested,
} from '../../../entries';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Explains why entries are not syncing, when they are not. */
export function SyncBanner() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  const hasMorePages = useAppSelector(selectHasMorePages);
  const writes = useAppSelector(selectEntryWrites);
  const rejectedWrites = Object.values(writes).filter((write) => write.rejectionMessage);
  const entryId = rejectedWrites[0]?.entry.id;

  if (entryId) {
    return (
      <Banner
        tone="danger"
        title={t('logbook.sync.rejected', { count: rejectedWrites.length })}
        action={{
          label: t('logbook.sync.fix'),
          onPress: () => navigation.navigate('EntryEditor', { entryId }),
        }}
      />
    );
  }
  if (isOnline && !hasSyncFailed) {
    return (
      hasMorePages && (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          title={t('logbook.sync.downloading')}
        />
      )
    );
  }

  const retryAction = { label: t('common.retry'), onPress: () => dispatch(syncRequested()) };
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t(isOnline ? 'logbook.sync.failed' : 'logbook.sync.offline')}
      message={t('logbook.sync.savedOnPhone')}
      action={isOnline ? retryAction : undefined}
    />
  );
}
