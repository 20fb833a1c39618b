import { PlanEditorScreen } from './editor/PlanEditorScreen';
import { GuidedWorkoutScreen } from './guided/GuidedWorkoutScreen';
import { WORKOUT_PATH } from './workout/lockScreen';
import type { ScreenList } from '../../navigation/types';

export type TrainingRoutes = {
  GuidedWorkout: undefined;
  /** Without `planId`, creates a plan. */
  PlanEditor: { planId?: string };
};

export const trainingScreens = {
  GuidedWorkout: {
    component: GuidedWorkoutScreen,
    options: { animation: 'slide_from_bottom' },
    path: WORKOUT_PATH,
  },
  PlanEditor: { component: PlanEditorScreen, options: { animation: 'slide_from_bottom' } },
} satisfies ScreenList<TrainingRoutes>;
