import { useNavigation } from '@react-navigation/native';

import { SwipeToDelete } from './SwipeToDelete';
import { Badge } from '../../../components';
import { type Entry, selectEntryWrite } from '../../../entries';
import { t } from '../../../i18n';
import { formatTime } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { EntryRow } from '../summary/EntryRow';
import { useDeleteEntry } from '../useDeleteEntry';

export function LogbookRow({ entry, isRecord }: { entry: Entry; isRecord: boolean }) {
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const write = useAppSelector((state) => selectEntryWrite(state, entry.id));
  const isRejected = Boolean(write?.rejectionMessage);
  const hasOwnTimes = entry.kind === 'sleep' && entry.measurement.startedAt !== null && !write;
  const handleDelete = () => deleteEntry(entry);

  return (
    <SwipeToDelete onDelete={handleDelete}>
      <EntryRow
        entry={entry}
        subtitle={write && t(isRejected ? 'logbook.row.rejected' : 'logbook.row.waitingToSync')}
        subtitleSuffix={hasOwnTimes ? undefined : formatTime(entry.occurredAt)}
        color={isRejected ? 'danger' : undefined}
        titleAccessory={
          isRecord && <Badge label={t('logbook.row.personalRecord')} tone="brand" size="small" />
        }
        accessibilityHint={isRecord ? t('logbook.row.personalRecordLabel') : undefined}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={handleDelete}
        onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      />
    </SwipeToDelete>
  );
}
