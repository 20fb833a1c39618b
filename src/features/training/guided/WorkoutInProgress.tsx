import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../../store/hooks';
import { ExercisePicker } from '../../logbook';
import type { Workout } from '../types';
import { ActiveSetView } from './ActiveSetView';
import { EditSetSheet } from './EditSetSheet';
import { ExerciseMenu } from './ExerciseMenu';
import { NoSetsLeftView } from './NoSetsLeftView';
import { RestView } from './RestView';
import type { StepViewProps } from './viewProps';
import { useServices } from '../../../services/ServicesContext';
import type { SetPosition } from '../workout/workoutEvents';
import { getCurrentStep, getNextSetValues } from '../workout/workoutStatus';
import { addExercise } from '../workout/workoutThunks';

type OpenSheet =
  | { name: 'menu' }
  | { name: 'picker'; replacedStepId?: string }
  | ({ name: 'setEditor' } & SetPosition);

/** Owns the sheets, so that one stays open when a rest ends behind it. */
export function WorkoutInProgress({ workout }: { workout: Workout }) {
  const dispatch = useAppDispatch();
  const { keepAwake } = useServices();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const step = getCurrentStep(workout);
  const editedStep =
    sheet?.name === 'setEditor' && workout.steps.find(({ id }) => id === sheet.stepId);

  const closeSheet = () => setSheet(null);
  const openSetEditor = (position: SetPosition) => setSheet({ name: 'setEditor', ...position });
  const openPicker = (replacedStepId?: string) => setSheet({ name: 'picker', replacedStepId });

  useEffect(() => keepAwake.activate(), [keepAwake]);

  return (
    <>
      {step ? (
        <StepView
          workout={workout}
          step={step}
          onEditSet={openSetEditor}
          onOpenMenu={() => setSheet({ name: 'menu' })}
        />
      ) : (
        <NoSetsLeftView workout={workout} onEditSet={openSetEditor} onAddExercise={openPicker} />
      )}
      {step && sheet?.name === 'menu' && (
        <ExerciseMenu
          workout={workout}
          step={step}
          onClose={closeSheet}
          onEditSet={openSetEditor}
          onPickExercise={openPicker}
        />
      )}
      {editedStep && (
        <EditSetSheet step={editedStep} setIndex={sheet.setIndex} onClose={closeSheet} />
      )}
      {sheet?.name === 'picker' && (
        <ExercisePicker
          isVisible
          onClose={closeSheet}
          onSelect={(exercise) => dispatch(addExercise(exercise, sheet.replacedStepId))}
        />
      )}
    </>
  );
}

function StepView(props: StepViewProps) {
  const { workout, step } = props;
  if (workout.rest) return <RestView {...props} rest={workout.rest} />;
  // The key resets the steppers whenever their prefilled values change.
  const key = [step.id, step.completedSets.length, getNextSetValues(step).load].join();
  return <ActiveSetView key={key} {...props} />;
}
