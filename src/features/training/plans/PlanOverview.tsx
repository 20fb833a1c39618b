import { StyleSheet } from 'react-native';

import type { WorkoutPlan } from '../../../api';
import { Badge, Button, Column, Row, Text, useIsNarrowWindow } from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { formatChangeNumber, formatTarget } from '../format';
import { buildPlanStep } from '../progression/buildSteps';
import { selectTrainingContext } from '../progression/trainingContext';
import { selectWorkoutInProgress } from '../trainingSlice';
import type { PlannedStep } from '../types';
import { startPlanWorkout } from '../workout/workoutThunks';

interface PlanProps {
  plan: WorkoutPlan;
}

export function usePlannedSteps(plan: WorkoutPlan): PlannedStep[] {
  const context = useAppSelector(selectTrainingContext);
  return plan.steps.map((step) => buildPlanStep(step, context));
}

export function describePlanSize({ steps, durationMin }: WorkoutPlan): string {
  return t('training.plans.size', { count: steps.length, durationMin });
}

export function TargetRow({ step }: { step: PlannedStep }) {
  const { reason, change } = step.target;
  const isNarrow = useIsNarrowWindow();
  const Container = isNarrow ? Column : Row;
  return (
    <Container accessible gap={isNarrow ? 'none' : 'sm'}>
      <Text variant="bodyMedium" fill={!isNarrow} numberOfLines={2}>
        {capitalizeFirst(step.exercise)}
      </Text>
      <Row gap="sm" style={isNarrow && styles.targetBelow}>
        {(reason === 'progressed' || reason === 'deloaded') && (
          <Badge
            size="small"
            tone={reason === 'progressed' ? 'success' : 'warning'}
            label={formatChangeNumber(change)}
          />
        )}
        <Text color="textSecondary">{formatTarget(step)}</Text>
      </Row>
    </Container>
  );
}

export function PlanTargets({ plan }: PlanProps) {
  return (
    <Column gap="sm">
      {usePlannedSteps(plan).map((step, index) => (
        <TargetRow key={index} step={step} />
      ))}
    </Column>
  );
}

interface StartPlanButtonProps extends PlanProps {
  size?: 'large' | 'small';
  fill?: boolean;
  onPress?: () => void;
}

/** Starts `plan`, or returns to the workout in progress, because only one can run. */
export function StartPlanButton({ plan, onPress, ...buttonProps }: StartPlanButtonProps) {
  const dispatch = useAppDispatch();
  const runningTitle = useAppSelector((state) => selectWorkoutInProgress(state)?.title);

  function startPlan() {
    onPress?.();
    dispatch(startPlanWorkout(plan));
  }

  const label = runningTitle
    ? t('training.workout.returnTo', { title: runningTitle })
    : t('training.workout.start');
  return <Button {...buttonProps} icon="play" label={label} onPress={startPlan} />;
}

const styles = StyleSheet.create({
  targetBelow: { flexDirection: 'row-reverse', alignSelf: 'flex-start' },
});
