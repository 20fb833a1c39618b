import type { Workout, WorkoutStep } from '../types';
import type { SetPosition } from '../workout/workoutEvents';

export interface StepViewProps {
  workout: Workout;
  /** The step whose set is next. */
  step: WorkoutStep;
  onEditSet: (position: SetPosition) => void;
  onOpenMenu: () => void;
}
