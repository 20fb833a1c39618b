import type { UnknownAction } from '@reduxjs/toolkit';

import {
  Button,
  Column,
  type IconName,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  Sheet,
  TextButton,
} from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { formatTarget } from '../format';
import type { WorkoutStep } from '../types';
import { CompletedSetChips } from './CompletedSetChips';
import type { StepViewProps } from './viewProps';
import { countRemainingSets } from '../workout/stepOrder';
import { setAdded, setRemoved, stepSelected, stepSkipped } from '../workout/workoutEvents';

interface ExerciseMenuProps extends Omit<StepViewProps, 'onOpenMenu'> {
  onClose: () => void;
  onPickExercise: (replacedStepId?: string) => void;
}

function getStepIcon(step: WorkoutStep, currentStep: WorkoutStep): IconName {
  if (step === currentStep) return 'radio-button-on';
  if (step.isSkipped) return 'play-skip-forward-circle-outline';
  return countRemainingSets(step) > 0 ? 'ellipse-outline' : 'checkmark-circle';
}

export function ExerciseMenu({
  workout,
  step,
  onClose,
  onEditSet,
  onPickExercise,
}: ExerciseMenuProps) {
  const dispatch = useAppDispatch();
  const stepId = step.id;
  const buttonProps = { fill: true, size: 'small', variant: 'secondary' } as const;

  function applyEvent(event: UnknownAction) {
    onClose();
    dispatch(event);
  }

  function renderStep(item: WorkoutStep) {
    const isComplete = item.completedSets.length === item.setCount;
    return (
      <Column key={item.id}>
        <ListRow
          variant="menu"
          icon={getStepIcon(item, step)}
          title={capitalizeFirst(item.exercise)}
          subtitle={item.isSkipped ? t('training.exercise.skipped') : formatTarget(item)}
          hasChevron={!isComplete}
          onPress={isComplete ? undefined : () => applyEvent(stepSelected({ stepId: item.id }))}
          control={
            isComplete && (
              <TextButton
                icon="add"
                label={t('training.set.add')}
                onPress={() => applyEvent(setAdded({ stepId: item.id }))}
              />
            )
          }
        />
        <CompletedSetChips step={item} variant="wrap" onEditSet={onEditSet} />
      </Column>
    );
  }

  return (
    <Sheet isVisible onClose={onClose} title={capitalizeFirst(step.exercise)}>
      <Row>
        <Button
          {...buttonProps}
          icon="add"
          label={t('training.set.add')}
          onPress={() => applyEvent(setAdded({ stepId }))}
        />
        <Button
          {...buttonProps}
          icon="remove"
          label={t('training.set.remove')}
          onPress={() => applyEvent(setRemoved({ stepId, setIndex: step.setCount - 1 }))}
        />
      </Row>
      <Row>
        <Button
          {...buttonProps}
          icon="swap-horizontal"
          label={t('training.exercise.swap')}
          onPress={() => onPickExercise(stepId)}
        />
        <Button
          {...buttonProps}
          icon="play-skip-forward-outline"
          label={t('training.exercise.skip')}
          onPress={() => applyEvent(stepSkipped({ stepId }))}
        />
      </Row>
      <SectionHeader
        title={t('training.exercise.list')}
        action={{ icon: 'add', label: t('training.exercise.add'), onPress: () => onPickExercise() }}
      />
      <ListGroup>{workout.steps.map(renderStep)}</ListGroup>
    </Sheet>
  );
}
