import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing';
import { buildWorkoutPlan, trainingBackend } from '../../../../dev/testing/handlers/training';
import { pressButton } from '../../../../dev/testing/interactions';

test('asks before it logs the first set of a new machine exercise with no load', async () => {
  const plan = buildWorkoutPlan({
    title: 'Pull',
    steps: [{ exercise: 'lat pulldown', sets: 3, reps: 8 }],
  });
  const steps = plan.steps.map((step) => ({ ...step, equipment: 'machine' as const }));
  trainingBackend.plans = [{ ...plan, steps }];
  await renderApp({ initialRoute: 'Train' });
  await pressButton('Start workout');

  await pressButton('Next');
  await pressButton('Log with no load');

  expect(await screen.findByRole('button', { name: 'Skip rest' })).toBeOnTheScreen();
});
