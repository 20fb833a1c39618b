import { describeSets } from './describeSets';
import { buildWorkoutSet } from '../../../../dev/testing/entryBuilders';

const TIMED = { reps: null, load: 0 };

test.each([
  ['2 sets of 5 at 100 kg', [{ setType: 'warmup', load: 60 }, {}, {}]],
  ['2 sets of 5, up to 101.25 kg', [{}, { load: 101.25 }]],
  ['1 set of 5 at 102.1 kg', [{ load: 225, loadUnit: 'lb' }]],
  ['10, 10 and 9 reps', [10, 10, 9].map((reps) => ({ reps, load: 0 }))],
  ['5 sets, 15 reps at 100 kg', [5, 4, 3, 2, 1].map((reps) => ({ reps }))],
  ['2 sets of 1:30', [90, 90].map((durationSec) => ({ ...TIMED, durationSec }))],
  ['20 min', [{ ...TIMED, durationSec: 1200 }]],
  ['5 km · 24:30 · 4:54 per km', [{ ...TIMED, distanceM: 5000, durationSec: 1470 }]],
  ['40 m · 30 kg', [{ reps: null, load: 30, distanceM: 40 }]],
])('describes sets as %p', (expected, sets) => {
  expect(describeSets(sets.map(buildWorkoutSet), 'kg')).toBe(expected);
});
