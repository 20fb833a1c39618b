import { StackActions, useNavigation } from '@react-navigation/native';

import type { EditorProps } from './editorProps';
import { entryDraftSaved } from './entryDraftSaved';
import { useUnits } from '../../../api';
import { useToast } from '../../../components';
import { type Entry, saveEntries } from '../../../entries';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { describeEntry } from '../summary/describeEntry';

/** Returns a function that saves an entry, confirms it to the user and closes the editor. */
export function useSaveEntry({
  mode,
  cardId,
}: Omit<EditorProps, 'entry'>): (entry: Entry) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const units = useUnits();
  const { haptics } = useServices();

  return async (entry) => {
    await dispatch(saveEntries([entry]));
    if (cardId) dispatch(entryDraftSaved({ cardId, entry }));
    haptics.play('saved');
    const { title } = describeEntry(entry, units);
    showToast({ tone: 'success', message: t('logbook.editor.saved', { title }) });
    // The screens that built a draft, such as the food search, are finished too.
    navigation.dispatch(mode === 'draft' ? StackActions.popToTop() : StackActions.pop());
  };
}
