import { api } from '../../../api';
import { entriesPulled } from '../../../entries';
import type { AppStartListening } from '../../../store/hooks';

/** Refetches the targets when a workout or the units change. */
export function startTargetListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action) =>
      entriesPulled.match(action)
        ? action.payload.entries.some(({ kind }) => kind === 'workout')
        : api.endpoints.updateProfile.matchFulfilled(action),
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['exerciseTargets', 'workoutPlans']));
    },
  });
}
