import { formatDate, formatTime } from './dateFormat';
import { addLocalDays, countDaysBetween, toLocalDate } from './localDate';

// Jest runs in Europe/Berlin, whose clocks go forward on 2027-03-28.

test('an instant just after local midnight has the local date and time', () => {
  expect(toLocalDate('2027-01-07T23:30:00Z')).toBe('2027-01-08');
  expect(formatTime('2027-01-07T23:30:00Z')).toBe('00:30');
});

test('the day of a clock change counts as one day', () => {
  expect(addLocalDays('2027-03-29', -1)).toBe('2027-03-28');
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('a date is formatted without a time zone shift', () => {
  expect(formatDate('2026-08-26', 'dayMonth')).toBe('26 August');
});
