import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api';
import type { AppStartListening } from '../../store/hooks';

const { createGoal, deleteGoal, updateGoal, updateProfile } = api.endpoints;

/** Refetches what a change elsewhere affects: charts draw goal lines, and all use the units. */
export function startProgressListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(
      createGoal.matchFulfilled,
      updateGoal.matchFulfilled,
      deleteGoal.matchFulfilled,
    ),
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['dashboards', 'metrics', 'records']));
    },
  });
  startListening({
    matcher: updateProfile.matchFulfilled,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['dashboards', 'goals', 'metrics', 'records']));
    },
  });
}
