import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';

import { GoalFields } from './GoalFields';
import type { GoalFormOutput, GoalFormValues } from './goalForm';
import { goalFormSchema } from './goalForm';
import type { Metric } from '../../../api';
import { getErrorMessage, useGetChartQuery } from '../../../api';
import {
  Button,
  Column,
  IconButton,
  StackScreen,
  useConfirm,
  useErrorToast,
  useUnsavedChangesGuard,
} from '../../../components';
import { t } from '../../../i18n';
import { getRecentChartConfig, hasChartData } from '../charts/chartModel';
import { ChartPanel } from '../charts/ChartPanel';
import {
  useCreateGoalMutation,
  useDeleteGoalMutation,
  useUpdateGoalMutation,
} from '../progressApi';

/** Shows where the user stands now, which helps them choose a realistic target. */
function RecentValues({ metric }: { metric: Metric | null }) {
  const { currentData: chart } = useGetChartQuery(
    metric ? getRecentChartConfig(metric) : skipToken,
  );
  return chart && hasChartData(chart) ? <ChartPanel chart={chart} variant="summary" /> : null;
}

interface GoalEditorProps {
  goalId?: string;
  initialValues: GoalFormValues;
}

export function GoalEditor({ goalId, initialValues }: GoalEditorProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [createGoal] = useCreateGoalMutation();
  const [updateGoal] = useUpdateGoalMutation();
  const [deleteGoal] = useDeleteGoalMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(goalFormSchema),
    // A preselected metric can load after mounting; fields that the user edited keep their input.
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const metric = useWatch({ control, name: 'metric' });
  const { disableGuard } = useUnsavedChangesGuard(isDirty);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  function saveGoal(goal: GoalFormOutput) {
    if (!goalId) return createGoal({ goalInputRequest: goal });
    // An unedited target is left out, so that one set in other units is not rounded.
    const target = dirtyFields.target || dirtyFields.metric ? goal.target : undefined;
    return updateGoal({ id: goalId, patchedGoalInputRequest: { ...goal, target } });
  }

  const submitGoal = handleSubmit((goal) =>
    saveGoal(goal)
      .unwrap()
      .then(closeEditor, (error: unknown) =>
        setError('target', { message: getErrorMessage(error) }),
      ),
  );

  async function confirmDeletion(id: string) {
    const isConfirmed = await confirm({
      title: t('progress.goals.deleteTitle'),
      message: t('progress.goals.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteGoal({ id }).unwrap().then(closeEditor, showError);
  }

  return (
    <StackScreen
      title={t(goalId ? 'progress.goals.edit' : 'progress.goals.new')}
      headerRight={
        goalId && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('progress.goals.delete')}
            onPress={() => confirmDeletion(goalId)}
          />
        )
      }
      footer={
        <Button
          label={t(goalId ? 'common.saveChanges' : 'progress.goals.create')}
          isLoading={isSubmitting}
          onPress={submitGoal}
        />
      }
    >
      <Column gap="page">
        <GoalFields control={control} canPause={goalId !== undefined} />
        <RecentValues metric={metric} />
      </Column>
    </StackScreen>
  );
}
