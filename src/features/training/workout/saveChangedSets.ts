import {
  buildEntryFields,
  deleteEntry,
  saveEntries,
  selectEntryById,
  type WorkoutSet,
} from '../../../entries';
import type { AppThunk } from '../../../store/hooks';
import type { Workout, WorkoutStep } from '../types';

export function toWorkoutSets({
  exercise,
  measure,
  unit,
  completedSets,
}: WorkoutStep): WorkoutSet[] {
  return completedSets.map(({ amount, load }, setIndex) => ({
    exercise,
    setIndex,
    setType: 'working',
    reps: measure === 'reps' ? amount : null,
    durationSec: measure === 'seconds' ? amount : null,
    load,
    loadUnit: unit,
    rpe: null,
    distanceM: null,
  }));
}

function saveStep(step: WorkoutStep, { localDate }: Workout): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const [firstSet] = step.completedSets;
    if (!firstSet) return dispatch(deleteEntry(step.id));
    const fields = buildEntryFields('guided', new Date(firstSet.completedAtMs));
    const note = selectEntryById(getState(), step.id)?.note ?? '';
    return dispatch(
      saveEntries([
        { ...fields, id: step.id, kind: 'workout', localDate, note, sets: toWorkoutSets(step) },
      ]),
    );
  };
}

/** Queues the entry of each step whose completed sets differ from those in `previousWorkout`. */
export function saveChangedSets(workout: Workout, previousWorkout: Workout | null): AppThunk {
  return (dispatch) => {
    for (const step of workout.steps) {
      const previousStep = previousWorkout?.steps.find(({ id }) => id === step.id);
      if (previousStep && previousStep.completedSets !== step.completedSets)
        void dispatch(saveStep(step, workout));
    }
  };
}
