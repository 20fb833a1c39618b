import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing';
import {
  buildExerciseTargets,
  buildWorkoutPlan,
  trainingBackend,
} from '../../../../dev/testing/handlers/training';
import { pressButton } from '../../../../dev/testing/interactions';
import { buildUnchangedTarget } from '../progression/chooseTarget';

test('asks before it logs the first set of a new machine exercise with no load', async () => {
  const plan = buildWorkoutPlan({
    title: 'Pull',
    steps: [{ exercise: 'lat pulldown', sets: 3, reps: 8 }],
  });
  const target = buildUnchangedTarget({ amount: 8, load: 0 }, 'first');
  const targets = buildExerciseTargets({ exercise: 'lat pulldown', loadKind: 'other', target });
  const steps = plan.steps.map((step) => ({ ...step, targets }));
  trainingBackend.plans = [{ ...plan, steps }];
  await renderApp({ initialRoute: 'Train' });
  await pressButton('Start workout');

  await pressButton('Next');
  await pressButton('Log with no load');

  expect(await screen.findByRole('button', { name: 'Skip rest' })).toBeOnTheScreen();
});
