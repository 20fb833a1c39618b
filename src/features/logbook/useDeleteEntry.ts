import { describeEntry } from './summary/describeEntry';
import { useUnits } from '../../api';
import { useToast } from '../../components';
import { deleteEntry, type Entry, saveEntries } from '../../entries';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry(): (entry: Entry) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const units = useUnits();

  return async (entry) => {
    await dispatch(deleteEntry(entry.id));
    showToast({
      message: t('logbook.row.deleted', { title: describeEntry(entry, units).title }),
      action: { label: t('common.undo'), onPress: () => dispatch(saveEntries([entry])) },
    });
  };
}
