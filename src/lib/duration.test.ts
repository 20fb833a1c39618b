import { formatDuration, parseDuration } from './duration';

test.each([
  ['0:45', 45],
  ['24:30', 1470],
  ['1:02:03', 3723],
])('converts between %p and %p seconds', (text, durationSec) => {
  expect(parseDuration(text)).toBe(durationSec);
  expect(formatDuration(durationSec)).toBe(text);
});

test('parses a bare number as minutes', () => {
  expect(parseDuration('1,5')).toBe(90);
});

test.each(['', '1:75', ':30', 'soon'])('rejects %p', (text) => {
  expect(parseDuration(text)).toBeNull();
});
