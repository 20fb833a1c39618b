import { findExactMatch, searchExercises } from './searchExercises';

const OPTIONS = [
  { name: 'crunch', aliases: [], muscles: ['abs'] },
  { name: 'jefferson squats', aliases: [], muscles: [] },
  { name: 'squat', aliases: [], muscles: [] },
  { name: 'pull-up', aliases: [], muscles: ['lats'] },
  { name: 'trail running', aliases: [], muscles: [] },
  {
    name: 'dumbbell romanian deadlift',
    aliases: ['db romanian deadlift', 'dumbbell rdl'],
    muscles: [],
  },
];

test.each([
  ['squats', 'squat'],
  ['pullups', 'pull-up'],
  ['Pull ups', 'pull-up'],
  ['crunches', 'crunch'],
  ['db rdl', 'dumbbell romanian deadlift'],
  ['run', 'trail running'],
  ['lats', 'pull-up'],
])('lists the intended exercise first for "%s"', (query, expectedName) => {
  expect(searchExercises(OPTIONS, query)[0]?.name).toBe(expectedName);
});

test('finds no exact match for a part of a name', () => {
  expect(findExactMatch(OPTIONS, 'pull')).toBeUndefined();
});
