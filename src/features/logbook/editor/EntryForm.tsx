import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { EditedEntryContext } from './EditedEntryContext';
import type { EditorProps } from './editorProps';
import { EntryDetailFields, type EntryDetails } from './EntryDetailFields';
import { type EntryWarning, EntryWarningSheet } from './EntryWarningSheet';
import { useSaveEntry } from './useSaveEntry';
import {
  Banner,
  Button,
  IconButton,
  StackScreen,
  useUnsavedChangesGuard,
} from '../../../components';
import { type Entry, selectEntryById, selectEntryWrite } from '../../../entries';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { useDeleteEntry } from '../useDeleteEntry';

interface EntryFormProps<EditedEntry extends Entry, Values extends FieldValues>
  extends EditorProps<EditedEntry>, PropsWithChildren {
  form: UseFormReturn<Values>;
  /** Returns `entry`, which has its edited date, time and note, with the valid `values` applied. */
  applyValues: (entry: EditedEntry, values: Values) => EditedEntry;
  findWarning?: (entry: EditedEntry) => EntryWarning<EditedEntry> | undefined;
}

/** The screen around each kind's fields: date, note, save, delete and the unsaved-edit question. */
export function EntryForm<EditedEntry extends Entry, Values extends FieldValues>({
  entry,
  mode,
  cardId,
  form,
  applyValues,
  findWarning,
  children,
}: EntryFormProps<EditedEntry, Values>) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const saveEntry = useSaveEntry({ mode, cardId });
  const deleteEntry = useDeleteEntry();
  const storedEntry = useAppSelector((state) => selectEntryById(state, entry.id));
  const rejectionMessage = useAppSelector(
    (state) => selectEntryWrite(state, entry.id)?.rejectionMessage,
  );
  const [details, setDetails] = useState<EntryDetails>(entry);
  const [warning, setWarning] = useState<EntryWarning<EditedEntry>>();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { disableGuard } = useUnsavedChangesGuard(isDirty || details !== entry);

  async function handleConfirm(editedEntry: EditedEntry) {
    setWarning(undefined);
    disableGuard();
    await saveEntry(editedEntry);
  }

  async function submitEntry(editedEntry: EditedEntry) {
    const nextWarning = findWarning?.(editedEntry);
    if (nextWarning) setWarning(nextWarning);
    else await handleConfirm(editedEntry);
  }

  const handleSave = form.handleSubmit(
    (values) => submitEntry(applyValues({ ...entry, ...details }, values)),
    () => haptics.play('warning'),
  );

  function handleDelete() {
    disableGuard();
    navigation.goBack();
    if (storedEntry) void deleteEntry(storedEntry);
  }

  return (
    <StackScreen
      title={t(`logbook.kinds.${entry.kind}`)}
      headerRight={
        mode === 'existing' && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('logbook.editor.delete')}
            onPress={handleDelete}
          />
        )
      }
      footer={
        <Button
          label={t(mode === 'existing' ? 'common.saveChanges' : 'common.save')}
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      }
    >
      {rejectionMessage ? (
        <Banner
          tone="danger"
          title={t('logbook.editor.rejectedTitle')}
          message={rejectionMessage}
        />
      ) : null}
      <EditedEntryContext value={{ ...entry, ...details }}>{children}</EditedEntryContext>
      <EntryDetailFields details={details} onChange={setDetails} />
      {warning && (
        <EntryWarningSheet
          warning={warning}
          onCorrect={submitEntry}
          onConfirm={handleConfirm}
          onClose={() => setWarning(undefined)}
        />
      )}
    </StackScreen>
  );
}
