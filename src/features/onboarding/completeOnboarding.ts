import type { OnboardingAnswers } from './onboardingSchema';
import type { GoalInputRequest } from '../../api';
import { api } from '../../api';
import { buildEntryFields, saveEntries } from '../../entries';
import { getTimeZone } from '../../lib';
import type { AppThunk } from '../../store/hooks';

function buildGoalRequests(answers: OnboardingAnswers): GoalInputRequest[] {
  const goalsByTarget: [number | null, Omit<GoalInputRequest, 'target'>][] = [
    [
      answers.targetWeight,
      { metric: 'weight', direction: 'toward', period: 'day', unit: answers.units },
    ],
    [answers.proteinG, { metric: 'protein_g', direction: 'atLeast', period: 'day' }],
    [answers.kcal, { metric: 'kcal', direction: 'toward', period: 'day' }],
    [answers.workoutsPerWeek, { metric: 'training_days', direction: 'atLeast', period: 'week' }],
  ];
  return goalsByTarget.flatMap(([target, goal]) => (target === null ? [] : [{ ...goal, target }]));
}

/**
 * Saves `answers`, and rejects when a request fails. A retry duplicates nothing: the server keeps
 * one goal per metric and period, and the weight entry keeps `weightEntryId`. The profile is saved
 * last, because that ends onboarding.
 */
export function completeOnboarding(
  answers: OnboardingAnswers,
  weightEntryId: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { createGoal, updateProfile } = api.endpoints;
    const { goalType, displayName, units, currentWeight } = answers;

    for (const goalInputRequest of buildGoalRequests(answers)) {
      await dispatch(createGoal.initiate({ goalInputRequest }, { track: false })).unwrap();
    }
    if (currentWeight !== null) {
      const measurement = {
        metricKey: 'weight',
        value: currentWeight,
        unit: units,
        startedAt: null,
        endedAt: null,
      };
      await dispatch(
        saveEntries([
          { ...buildEntryFields('manual'), id: weightEntryId, kind: 'weight', measurement },
        ]),
      );
    }
    const profileChangesRequest = { goalType, displayName, units, timezone: getTimeZone() };
    await dispatch(updateProfile.initiate({ profileChangesRequest }, { track: false })).unwrap();
  };
}
