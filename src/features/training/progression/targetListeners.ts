import { api } from '../../../api';
import { entriesPulled, entryCacheLoaded } from '../../../entries';
import type { AppStartListening } from '../../../store/hooks';

const { listExerciseTargets, listWorkoutPlans, updateProfile } = api.endpoints;

/** Keeps the stored targets current on every screen, because the next workout may be offline. */
export function startTargetListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: entryCacheLoaded,
    effect(_action, { dispatch }) {
      // These subscriptions last until sign-out resets the queries.
      void dispatch(listWorkoutPlans.initiate());
      void dispatch(listExerciseTargets.initiate());
    },
  });

  startListening({
    predicate: (action) =>
      entriesPulled.match(action)
        ? action.payload.entries.some(({ kind }) => kind === 'workout')
        : updateProfile.matchFulfilled(action),
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['exerciseTargets', 'workoutPlans']));
    },
  });
}
