import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecentExerciseList } from './RecentExerciseList';
import { SetList } from './SetList';
import { useFinishWorkout } from './useFinishWorkout';
import type { StepViewProps } from './viewProps';
import { WorkoutLayout } from './WorkoutLayout';
import { Button, Headline, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { setAdded } from '../workout/workoutEvents';
import { listPerformedSteps } from '../workout/workoutStatus';

interface NoSetsLeftViewProps extends Pick<StepViewProps, 'workout' | 'onEditSet'> {
  onAddExercise: () => void;
}

/** Shown at the start of an empty workout, and after the last set of any workout. */
export function NoSetsLeftView({ workout, onEditSet, onAddExercise }: NoSetsLeftViewProps) {
  const dispatch = useAppDispatch();
  const finishWorkout = useFinishWorkout(workout);
  const steps = listPerformedSteps(workout);
  const state = steps.length > 0 ? 'allDone' : 'empty';

  return (
    <WorkoutLayout
      workout={workout}
      footer={
        <>
          <Button
            icon="add"
            variant={state === 'empty' ? 'primary' : 'secondary'}
            label={t('training.exercise.add')}
            onPress={() => onAddExercise()}
          />
          {state === 'allDone' && (
            <Button
              icon="checkmark"
              label={t('training.workout.finishWorkout')}
              onPress={finishWorkout}
            />
          )}
        </>
      }
    >
      <View style={styles.headline}>
        <Headline
          text={t(`training.workout.${state}.headline`)}
          accentText={t(`training.workout.${state}.accent`)}
          description={t(`training.workout.${state}.message`)}
        />
      </View>
      {state === 'empty' && <RecentExerciseList />}
      {steps.map((step) => (
        <Fragment key={step.id}>
          <SectionHeader
            title={step.exercise}
            action={{
              icon: 'add',
              label: t('training.set.add'),
              onPress: () => dispatch(setAdded({ stepId: step.id })),
            }}
          />
          <SetList step={step} onEditSet={onEditSet} />
        </Fragment>
      ))}
    </WorkoutLayout>
  );
}

const styles = StyleSheet.create({ headline: { marginTop: spacing.gap } });
