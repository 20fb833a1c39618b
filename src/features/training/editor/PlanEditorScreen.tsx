import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';

import {
  getErrorMessage,
  useCreateWorkoutPlanMutation,
  useDeleteWorkoutPlanMutation,
  useListWorkoutPlansQuery,
  useUnits,
  useReplaceWorkoutPlanMutation,
} from '../../../api';
import {
  Banner,
  Button,
  Column,
  FormTextField,
  IconButton,
  StackScreen,
  useConfirm,
  useUnsavedChangesGuard,
} from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { MAX_TITLE_LENGTH } from '../limits';
import { planFormSchema, type PlanFormValues, toFormValues, toPlanRequest } from './planForm';
import { StepsField } from './StepsField';

export function PlanEditorScreen({ navigation, route }: ScreenProps<'PlanEditor'>) {
  const { planId } = route.params;
  const confirm = useConfirm();
  // Every screen that opens the editor has loaded the list.
  const plan = useListWorkoutPlansQuery().data?.results.find(({ id }) => id === planId);
  const [createPlan] = useCreateWorkoutPlanMutation();
  const [replacePlan] = useReplaceWorkoutPlanMutation();
  const [deletePlan] = useDeleteWorkoutPlanMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: toFormValues(plan, useUnits()),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { disableGuard } = useUnsavedChangesGuard(isDirty);

  function handleResult({ error }: { error?: unknown }) {
    if (error) return setErrorMessage(getErrorMessage(error));
    disableGuard();
    navigation.goBack();
  }

  async function savePlan(values: PlanFormValues) {
    const request = { workoutPlanRequest: toPlanRequest(values) };
    handleResult(await (planId ? replacePlan({ planId, ...request }) : createPlan(request)));
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('training.editor.delete.title'),
      message: t('training.editor.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && planId) handleResult(await deletePlan({ planId }));
  }

  return (
    <StackScreen
      leading="close"
      title={t(planId ? 'training.editor.editTitle' : 'training.plans.new')}
      headerRight={
        planId && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('training.editor.delete.label')}
            onPress={confirmDeletion}
          />
        )
      }
      footer={
        <>
          {errorMessage && (
            <Banner tone="danger" title={t('training.editor.failed')} message={errorMessage} />
          )}
          <Button
            label={t('training.editor.save')}
            isLoading={isSubmitting}
            onPress={handleSubmit(savePlan)}
          />
        </>
      }
    >
      <Column gap="page">
        <FormTextField
          control={control}
          name="title"
          label={t('training.editor.name')}
          placeholder={t('training.editor.namePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="steps"
          render={({ field, fieldState }) => (
            <StepsField
              steps={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
    </StackScreen>
  );
}
