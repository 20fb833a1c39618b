import fc from 'fast-check';

import { launchSyncedStore, restartStore, stopStore } from '../../../../dev/testing';
import { buildStartEvent, buildWorkoutStep } from '../../../../dev/testing/workoutBuilders';
import { selectWorkoutEntries } from '../../../entries';
import type { AppStore } from '../../../store/createStore';
import { selectWorkoutInProgress } from '../trainingSlice';
import * as events from './workoutEvents';
import { getCurrentStep, INACTIVITY_TIMEOUT_MS } from './workoutStatus';

const USER_ACTIONS = [
  'start',
  'editSet',
  'removeSet',
  'addSet',
  'skip',
  'select',
  'swap',
  'addStep',
  'adjustRest',
  'skipRest',
  'finish',
] as const;

const actionArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom(...USER_ACTIONS), weight: 12 },
    { arbitrary: fc.constant('completeSet'), weight: 8 },
    { arbitrary: fc.constantFrom('restart', 'start'), weight: 3 },
  ),
  stepIndex: fc.nat(2),
  setIndex: fc.nat(2),
  delayMs: fc.oneof(
    { arbitrary: fc.nat(120_000), weight: 30 },
    { arbitrary: fc.constant(INACTIVITY_TIMEOUT_MS), weight: 1 },
  ),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Dispatches `action`, and applies to `expectedLoads` what the user meant by it. */
function performAction(
  store: AppStore,
  { name, stepIndex, setIndex }: Action,
  uniqueLoad: number,
  expectedLoads: Record<string, number[]>,
) {
  const workout = selectWorkoutInProgress(store.getState());
  const step =
    workout && (name === 'completeSet' ? getCurrentStep(workout) : workout.steps[stepIndex]);
  const newStep = buildWorkoutStep(`exercise ${uniqueLoad}`, {
    isSupersetWithNext: setIndex === 0,
  });
  if (name === 'start')
    store.dispatch(buildStartEvent([newStep, buildWorkoutStep(`other ${uniqueLoad}`)], Date.now()));
  if (!step || name === 'start' || name === 'restart') return;

  const stepId = step.id;
  const values = { amount: 5, load: uniqueLoad };
  const eventsByAction = {
    completeSet: events.setCompleted({ stepId, setIndex: step.completedSets.length, values }),
    editSet: events.setEdited({ stepId, setIndex, values }),
    removeSet: events.setRemoved({ stepId, setIndex }),
    addSet: events.setAdded({ stepId }),
    skip: events.stepSkipped({ stepId }),
    select: events.stepSelected({ stepId }),
    swap: events.stepSwapped({ stepId, replacement: newStep }),
    addStep: events.stepAdded(newStep),
    adjustRest: events.restAdjusted({ changeSec: setIndex === 0 ? -15 : 15 }),
    skipRest: events.restSkipped(),
    finish: events.workoutFinished(),
  };
  store.dispatch(eventsByAction[name]);

  const loads = (expectedLoads[stepId] ??= []);
  if (name === 'completeSet') loads.push(uniqueLoad);
  if (name === 'editSet' && setIndex < loads.length) loads[setIndex] = uniqueLoad;
  if (name === 'removeSet') loads.splice(setIndex, 1);
  if (loads.length === 0) delete expectedLoads[stepId];
}

afterEach(() => jest.restoreAllMocks());

test('no sequence of actions, pauses and restarts loses a finished set', async () => {
  let nowMs = Date.parse('2027-01-08T18:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);

  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 20, maxLength: 60 }),
    async (actions) => {
      let { services, store } = await launchSyncedStore();
      services.network.setOnline(false);
      const expectedLoads = {};

      store.dispatch(buildStartEvent([buildWorkoutStep('squat'), buildWorkoutStep('row')], nowMs));
      for (const [index, action] of actions.entries()) {
        nowMs += action.delayMs;
        if (action.name === 'restart') store = await restartStore(store, services);
        store.dispatch(events.clockAdvanced());
        performAction(store, action, index, expectedLoads);
      }
      store = await restartStore(store, services);

      const entries = selectWorkoutEntries(store.getState());
      await stopStore(store);
      const savedLoads = entries.map(({ id, sets }) => [id, sets.map((set) => set.load)]);
      expect(Object.fromEntries(savedLoads)).toEqual(expectedLoads);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
});
