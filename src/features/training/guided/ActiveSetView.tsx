import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SetList } from './SetList';
import { SetSteppers } from './SetSteppers';
import { TargetCard } from './TargetCard';
import type { StepViewProps } from './viewProps';
import { WorkoutLayout } from './WorkoutLayout';
import {
  Button,
  Column,
  IconButton,
  Row,
  Text,
  useConfirm,
  useIsNarrowWindow,
} from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { explainTarget } from '../format';
import { HoldTimer } from '../timers/HoldTimer';
import { setCompleted } from '../workout/workoutEvents';
import { getNextSetValues } from '../workout/workoutStatus';

const MAX_DISPLAY_NAME_LENGTH = 14;

export function ActiveSetView({ workout, step, onEditSet, onOpenMenu }: StepViewProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [values, setValues] = useState(getNextSetValues(step));
  const setIndex = step.completedSets.length;
  // A first-time exercise has no load to prefill, so its 0 is more often missed than meant.
  const isLoadMissing =
    step.target.reason === 'first' &&
    setIndex === 0 &&
    values.load === 0 &&
    !['assisted', 'bodyweight'].includes(step.loadKind);

  async function completeSet() {
    const isConfirmed =
      !isLoadMissing ||
      (await confirm({
        title: t('training.set.noLoad.title'),
        message: t('training.set.noLoad.message'),
        confirmLabel: t('training.set.noLoad.confirm'),
        cancelLabel: t('training.set.noLoad.cancel'),
      }));
    if (isConfirmed) dispatch(setCompleted({ stepId: step.id, setIndex, values }));
  }

  return (
    <WorkoutLayout
      workout={workout}
      footer={
        <>
          <SetSteppers step={step} values={values} onChange={setValues} />
          <Button
            label={t('training.set.next')}
            trailingIcon="arrow-forward"
            onPress={completeSet}
          />
        </>
      }
    >
      <ExerciseHeading workout={workout} step={step} onOpenMenu={onOpenMenu} />
      <TargetCard step={step} load={values.load}>
        {step.measure === 'seconds' && (
          <HoldTimer
            targetSec={step.target.amount}
            onStop={(amount) => setValues({ ...values, amount })}
          />
        )}
      </TargetCard>
      {step.completedSets.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {explainTarget(step)}
        </Text>
      )}
      <SetList step={step} onEditSet={onEditSet} />
    </WorkoutLayout>
  );
}

function ExerciseHeading({ workout, step, onOpenMenu }: Omit<StepViewProps, 'onEditSet'>) {
  const { steps, stepIndex } = workout;
  const isInSuperset = step.isSupersetWithNext || steps[stepIndex - 1]?.isSupersetWithNext;
  const isCompact = useIsNarrowWindow() || step.exercise.length > MAX_DISPLAY_NAME_LENGTH;

  return (
    <Row align="flex-end" style={styles.heading}>
      <Column fill gap="xxs">
        <Text variant="overline" color="textSecondary">
          {t('training.exercise.position', { number: stepIndex + 1, total: steps.length })}
          {isInSuperset && ` · ${t('training.exercise.superset')}`}
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} numberOfLines={3}>
          {capitalizeFirst(step.exercise)}
        </Text>
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('training.exercise.options')}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.gap, marginBottom: spacing.xxs },
});
