import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ReminderFields } from './ReminderFields';
import {
  buildFormValues,
  reminderFormSchema,
  type ReminderFormValues,
  toReminderRequest,
} from './reminderForm';
import { useCreateReminderMutation, useDeleteReminderMutation } from '../../../api';
import {
  Button,
  IconButton,
  StackScreen,
  useConfirm,
  useErrorToast,
  useUnsavedChangesGuard,
} from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useUpdateReminderMutation } from '../remindersApi';

export function ReminderEditorScreen({ navigation, route }: ScreenProps<'ReminderEditor'>) {
  const reminder = route.params?.reminder;
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [createReminder] = useCreateReminderMutation();
  const [updateReminder] = useUpdateReminderMutation();
  const [deleteReminder] = useDeleteReminderMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: buildFormValues(reminder),
  });
  const { disableGuard } = useUnsavedChangesGuard(formState.isDirty);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  function saveReminder(values: ReminderFormValues) {
    const request = toReminderRequest(values);
    if (!reminder) return createReminder({ reminderInputRequest: request });
    // A reminder that has ended has no switch, so saving it with a new time switches it on.
    const active = reminder.nextFireAt ? undefined : true;
    return updateReminder({ id: reminder.id, patchedReminderInputRequest: { ...request, active } });
  }

  async function confirmDeletion(id: string) {
    const isConfirmed = await confirm({
      title: t('reminders.editor.deleteTitle'),
      message: t('reminders.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteReminder({ id }).unwrap().then(closeEditor, showError);
  }

  const submitReminder = handleSubmit((values) =>
    saveReminder(values).unwrap().then(closeEditor, showError),
  );

  return (
    <StackScreen
      title={t(reminder ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
      headerRight={
        reminder && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('reminders.editor.delete')}
            onPress={() => confirmDeletion(reminder.id)}
          />
        )
      }
      footer={
        <Button
          label={t(reminder ? 'common.saveChanges' : 'reminders.editor.create')}
          isLoading={formState.isSubmitting}
          onPress={submitReminder}
        />
      }
    >
      <ReminderFields control={control} />
    </StackScreen>
  );
}
