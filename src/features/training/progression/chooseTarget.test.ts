import { chooseTarget, listUnsyncedSets } from './chooseTarget';
import { buildExerciseTargets, buildRaisedTarget } from '../../../../dev/testing/handlers/training';

const TARGETS = buildExerciseTargets({
  target: buildRaisedTarget(100),
  followingTargets: [buildRaisedTarget(102.5), buildRaisedTarget(105)],
  lastSession: { localDate: '2027-01-04', setCount: 1 },
});

function buildSession(localDate: string, load: number, amounts: number[]) {
  return { localDate, sets: amounts.map((amount) => ({ load, amount })) };
}

test.each([
  ['ignores a session that the server has', buildSession('2027-01-04', 90, [5]), 100],
  ['ignores a session in another rep range', buildSession('2027-01-06', 70, [12, 12, 12]), 100],
  ['advances after a made session', buildSession('2027-01-06', 100, [5, 5, 5]), 102.5],
  ['advances after a partly synced session', buildSession('2027-01-04', 100, [5, 5, 5]), 102.5],
  ['advances from a following target', buildSession('2027-01-08', 102.5, [5, 5, 5]), 105],
  ['repeats a session with a missed rep', buildSession('2027-01-06', 100, [5, 5, 4]), 100],
  ['repeats a load that was no target', buildSession('2027-01-06', 120, [5, 5, 5]), 120],
])('%s', (_title, session, expectedLoad) => {
  expect(chooseTarget(TARGETS, listUnsyncedSets(TARGETS, [session])).load).toBe(expectedLoad);
});
