import { screen } from '@testing-library/react-native';

import { buildWorkoutEntry, handleRoute, renderApp, server } from '../../../dev/testing';
import { progressBackend } from '../../../dev/testing/handlers/progress';
import { failNextRequest, fillField, pressButton } from '../../../dev/testing/interactions';
import {
  buildExerciseSummary,
  buildGoal,
  buildWidget,
} from '../../../dev/testing/progressBuilders';
import type { ExerciseHistory, ExerciseSummary, Goal } from '../../api';

function renderGoals(...goals: Goal[]) {
  progressBackend.goals = goals;
  return renderApp({ initialRoute: 'Progress', params: { section: 'goals' } });
}

function renderRecords(...summaries: ExerciseSummary[]) {
  progressBackend.exerciseSummaries = summaries;
  return renderApp({ initialRoute: 'Progress', params: { section: 'records' } });
}

describe('goals', () => {
  test('shows today’s value and the last seven days', async () => {
    await renderGoals(buildGoal({}, { current: 135, metDayCount: 4 }));

    const name = 'Protein, 135 g, At least 160 g a day, Met on 4 of the last 7 days';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the distance to a target weight', async () => {
    await renderGoals(
      buildGoal({ metric: 'weight', target: 78 }, { current: 81.6, remaining: -3.6 }),
    );

    expect(
      await screen.findByRole('button', { name: 'Reach 78 kg, 3.6 kg to go, Now at 81.6 kg' }),
    ).toBeOnTheScreen();
  });

  test('creates a goal with the usual direction for its metric', async () => {
    await renderGoals();
    await pressButton('New goal');
    await pressButton('Choose a metric');
    await pressButton('Calories, kcal');
    await fillField('Target', '2,300');

    await pressButton('Set goal');

    expect(await screen.findByText('Around 2,300 kcal a day')).toBeOnTheScreen();
  });

  test('explains each missing field', async () => {
    await renderGoals();
    await pressButton('New goal');

    await pressButton('Set goal');

    expect(await screen.findByText('Choose what this goal is about.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number above 0.')).toBeOnTheScreen();
  });

  test('keeps the typed target when saving fails', async () => {
    await renderGoals(buildGoal());
    await pressButton(/^Protein/);
    await fillField('Target', '180');
    failNextRequest('patch', '/goals/:id');

    await pressButton('Save changes');

    await screen.findByText(/Something went wrong/);
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('180');
  });

  test('pauses a goal without rounding its target', async () => {
    const { user } = await renderGoals(buildGoal({ metric: 'weight', target: 77.1103 }));
    await pressButton(/^Reach 77.1 kg/);
    await user.press(await screen.findByRole('switch', { name: 'Paused' }));

    await pressButton('Save changes');

    await screen.findByRole('heading', { name: 'Paused' });
    expect(progressBackend.goals).toMatchObject([{ active: false, target: 77.1103 }]);
  });

  test('deletes a goal once confirmed', async () => {
    await renderGoals(buildGoal());
    await pressButton(/^Protein/);
    await pressButton('Delete goal');

    await pressButton('Delete');

    expect(await screen.findByText('No goals yet')).toBeOnTheScreen();
  });
});

describe('records', () => {
  test('shows the bests that apply to each exercise', async () => {
    await renderRecords(
      buildExerciseSummary({ estimatedOneRepMax: 116.67, maxLoad: 100, maxReps: 12, isNew: true }),
      buildExerciseSummary({
        exercise: 'run',
        label: 'Run',
        maxDistanceM: 5000,
        maxDurationSec: 1470,
      }),
    );

    const liftName = 'Bench press, New, Est. 1RM 116.7 kg, Heaviest 100 kg, Most reps 12';
    expect(await screen.findByRole('button', { name: liftName })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Run, Farthest 5 km, Longest 24:30' }),
    ).toBeOnTheScreen();
  });

  test('opens an exercise’s record history', async () => {
    const summary = buildExerciseSummary({ maxLoad: 100 });
    const entry = buildWorkoutEntry();
    const record = {
      exercise: summary.exercise,
      type: 'max_load',
      date: entry.localDate,
      entryId: entry.id,
      value: 100,
      improvement: 2.5,
      unit: 'kg',
      reps: 5,
      load: 100,
    } as const;
    const history = { summary, chart: buildWidget().chart, records: [record], sessions: [entry] };
    server.use(handleRoute<ExerciseHistory>('get', '/records/exercise', () => history));
    await renderRecords(summary);

    await pressButton(/^Bench press/);

    expect(await screen.findByRole('button', { name: /^Heaviest, 100 kg/ })).toHaveTextContent(
      /\+2\.5/,
    );
  });
});
