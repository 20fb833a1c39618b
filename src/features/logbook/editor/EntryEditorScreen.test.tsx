import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCustomEntry,
  buildHabitEntry,
  buildWeightEntry,
  buildWorkoutEntry,
  handleRoute,
  renderApp,
  server,
} from '../../../../dev/testing';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { selectEntries } from '../../../entries';

async function renderEditor(params, options = {}) {
  const { store, user } = await renderApp({ initialRoute: 'EntryEditor', params, ...options });
  const getEntries = () => selectEntries(store.getState());

  async function saveEntry(buttonName = /^Save( changes)?$/) {
    await pressButton(buttonName);
    await screen.findByText(/ saved$/);
    return getEntries()[0];
  }

  return { getEntries, saveEntry, user };
}

function renderExistingEntry(entry, otherEntries = []) {
  return renderEditor({ entryId: entry.id }, { entries: [entry, ...otherEntries] });
}

describe('any entry', () => {
  test('moves to the chosen date and time', async () => {
    const { saveEntry } = await renderExistingEntry(buildWeightEntry());

    await pressButton(/^When/);
    await fillField('Date', '2026-08-26');
    await fillField('Time', '00:30');
    await pressButton('Done');

    expect(await saveEntry()).toMatchObject({
      localDate: '2026-08-26',
      occurredAt: '2026-08-25T22:30:00.000Z',
    });
  });

  test('asks before dropping an edit', async () => {
    await renderExistingEntry(buildWeightEntry());
    await fillField('Body weight', '79');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { getEntries } = await renderExistingEntry(buildWeightEntry());

    await pressButton('Delete entry');

    expect(getEntries()).toEqual([]);
  });

  test('is reported missing when a link names an unknown ID', async () => {
    await renderEditor({ entryId: 'unknown' });

    expect(screen.getByText('This entry isn’t here')).toBeOnTheScreen();
  });
});

describe('body weight', () => {
  test('out of range is not saved', async () => {
    const { getEntries } = await renderEditor({ kind: 'weight' });
    await fillField('Body weight', '814');

    await pressButton('Save');

    expect(
      await screen.findByText('Body weight must be between 20 kg and 400 kg.'),
    ).toBeOnTheScreen();
    expect(getEntries()).toEqual([]);
  });

  test('in a draft can be corrected to the likely value', async () => {
    const draft = buildWeightEntry({ value: 814 });
    const { saveEntry } = await renderEditor({ draft });

    await pressButton('Use 81.4 kg');

    expect(await saveEntry()).toMatchObject({ id: draft.id, measurement: { value: 81.4 } });
  });
});

describe('a workout', () => {
  test('is prefilled from the previous session', async () => {
    const sets = [{ load: 60, setType: 'warmup' as const }, { load: 97.5 }];
    const entries = [buildWorkoutEntry(sets, { daysAgo: 3 })];
    const { getEntries, saveEntry } = await renderEditor({ kind: 'workout' }, { entries });

    await pressButton(/^Bench press/);
    await saveEntry();

    expect(getEntries()).toMatchObject([{ sets }, { sets }]);
  });

  test('shows the estimated max of the sets as they are typed', async () => {
    await renderExistingEntry(buildWorkoutEntry([{ load: 90 }]));

    await fillField('Set 1 Load', '100');

    expect(await screen.findByText(/^116\.7/)).toBeOnTheScreen();
  });

  test('takes an added drop set with its RPE', async () => {
    const { saveEntry } = await renderExistingEntry(buildWorkoutEntry());

    await pressButton('Add set');
    await fillField('Set 2 RPE', '9,5');
    await pressButton('Set 2, Working set');
    await pressButton('Drop set');

    expect((await saveEntry()).sets[1]).toMatchObject({
      setIndex: 1,
      setType: 'drop',
      load: 100,
      rpe: 9.5,
    });
  });

  test('takes a distance and a time for a run', async () => {
    const { saveEntry } = await renderEditor({ kind: 'workout' });

    await pressButton('Run');
    await fillField('Set 1 Distance', '5');
    await fillField('Set 1 Time', '24:30');

    expect((await saveEntry()).sets).toMatchObject([
      { distanceM: 5000, durationSec: 1470, reps: null },
    ]);
  });

  test('keeps a load in lb exact when only its reps are edited in kg', async () => {
    const { saveEntry } = await renderExistingEntry(
      buildWorkoutEntry([{ load: 225, loadUnit: 'lb' }]),
    );

    await fillField('Set 1 Reps', '6');

    expect((await saveEntry()).sets).toMatchObject([{ load: 225, loadUnit: 'lb', reps: 6 }]);
  });

  test('with over 100 reps is saved once confirmed', async () => {
    const { saveEntry } = await renderExistingEntry(buildWorkoutEntry());
    await fillField('Set 1 Reps', '150');

    await pressButton('Save changes');

    expect((await saveEntry(/Save as it is/)).sets).toMatchObject([{ reps: 150 }]);
  });

  test('with an empty set is not saved', async () => {
    await renderExistingEntry(buildWorkoutEntry());
    await fillField('Set 1 Reps', '');

    await pressButton('Save changes');

    expect(await screen.findByText('Enter reps, a time or a distance.')).toBeOnTheScreen();
  });

  test('can merge its exercise into another', async () => {
    const renameExercise = jest.fn(({ body }) => ({ exercise: body.newName, entryCount: 1 }));
    server.use(handleRoute('post', '/exercises/rename', renameExercise));
    const entry = buildWorkoutEntry([{ exercise: 'bnech' }]);
    await renderExistingEntry(entry, [buildWorkoutEntry()]);

    await pressButton('Exercise options');
    await pressButton('Rename or merge');
    await pressButton(/^Bench press/);
    await pressButton('Merge');

    expect(await screen.findByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
    expect(renameExercise.mock.calls[0][0].body).toEqual({
      exercise: 'bnech',
      newName: 'bench press',
    });
  });
});

test('sleep across midnight gets its hours from its times', async () => {
  const { saveEntry, user } = await renderEditor({ kind: 'sleep' });

  await user.press(screen.getByRole('switch', { name: 'Bed and wake times' }));
  await fillField('Went to bed', '20:00');
  await fillField('Woke up', '01:30');

  expect((await saveEntry()).measurement.value).toBe(5.5);
});

test('a habit continues its streak', async () => {
  const entries = [buildHabitEntry({ habitKey: 'cold_shower' }, { daysAgo: 1 })];
  const { saveEntry } = await renderEditor({ kind: 'habit' }, { entries });

  await fillField('Habit', ' Cold  Shower ');

  expect(await screen.findByLabelText('2 days in a row')).toBeOnTheScreen();
  expect((await saveEntry()).habit).toEqual({ habitKey: 'cold_shower', done: true });
});

test('a new metric is defined by its first entry', async () => {
  const { saveEntry, user } = await renderEditor({ kind: 'custom' }, { isOnline: false });

  await fillField('Metric', 'Resting HR');
  await fillField('Unit', 'bpm');
  await fillField('Value', '52');
  await user.press(screen.getByRole('radio', { name: 'Average' }));

  expect((await saveEntry()).measurement).toMatchObject({
    metricKey: 'resting_hr',
    label: 'Resting HR',
    unit: 'bpm',
    aggregation: 'avg',
    value: 52,
  });
});

test('choosing a known metric fills in its unit', async () => {
  const entries = [buildCustomEntry({ metricKey: 'water', unit: 'ml' })];
  await renderEditor({ kind: 'custom' }, { entries });

  await pressButton('Water');

  await waitFor(() => expect(screen.getByLabelText('Unit')).toHaveDisplayValue('ml'));
});
