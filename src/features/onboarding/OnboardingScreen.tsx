import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';

import { completeOnboarding } from './completeOnboarding';
import { GoalStep } from './GoalStep';
import type { OnboardingAnswers, OnboardingFormValues } from './onboardingSchema';
import { onboardingSchema } from './onboardingSchema';
import { ProfileStep } from './ProfileStep';
import { TargetsStep } from './TargetsStep';
import { getErrorMessage, signOut } from '../../api';
import {
  Banner,
  Button,
  Column,
  Headline,
  RiseIn,
  SectionHeader,
  StackScreen,
  StepSegments,
  useAndroidBackPress,
  useConfirm,
} from '../../components';
import { t } from '../../i18n';
import { createId, getRegionWeightUnit } from '../../lib';
import { useAppDispatch } from '../../store/hooks';

const STEPS = [
  { name: 'goal', Fields: GoalStep, fieldNames: ['goalType'] },
  { name: 'profile', Fields: ProfileStep, fieldNames: ['currentWeight', 'targetWeight'] },
  { name: 'targets', Fields: TargetsStep, fieldNames: ['kcal', 'proteinG', 'workoutsPerWeek'] },
] as const;

const DEFAULT_VALUES: DefaultValues<OnboardingFormValues> = {
  displayName: '',
  units: getRegionWeightUnit(),
  currentWeight: '',
  targetWeight: '',
  kcal: '',
  proteinG: '',
  workoutsPerWeek: '',
};

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const form = useForm<OnboardingFormValues, unknown, OnboardingAnswers>({
    resolver: zodResolver(onboardingSchema),
    defaultValues: DEFAULT_VALUES,
    mode: 'onTouched',
  });
  const { errors, isSubmitting } = form.formState;
  const [weightEntryId] = useState(createId);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepLabel = t('onboarding.stepCount', { number: stepIndex + 1, total: STEPS.length });

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBackPress(showPreviousStep, stepIndex > 0);

  async function showNextStep() {
    if (await form.trigger(step.fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('onboarding.signOut.title'),
      message: t('onboarding.signOut.message'),
      confirmLabel: t('onboarding.signOut.confirm'),
    });
    if (isConfirmed) await dispatch(signOut());
  }

  const submitAnswers = form.handleSubmit((answers) =>
    dispatch(completeOnboarding(answers, weightEntryId)).catch((error: unknown) =>
      form.setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <StackScreen
      onLeadingPress={stepIndex > 0 ? showPreviousStep : confirmSignOut}
      headerContent={
        <StepSegments
          stepCount={STEPS.length}
          filledCount={stepIndex + 1}
          accessibilityLabel={stepLabel}
        />
      }
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" title={errors.root.message} />}
          <Button
            label={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
            isLoading={isSubmitting}
            onPress={isLastStep ? submitAnswers : showNextStep}
          />
        </>
      }
    >
      <SectionHeader title={stepLabel} />
      <RiseIn key={step.name}>
        <Column gap="xl">
          <Headline
            text={t(`onboarding.${step.name}.headline`)}
            accentText={t(`onboarding.${step.name}.headlineAccent`)}
            description={t(`onboarding.${step.name}.description`)}
          />
          <step.Fields control={form.control} />
        </Column>
      </RiseIn>
    </StackScreen>
  );
}
