import {
  formatAge,
  formatClockTime,
  formatDayLabel,
  formatTimeLeft,
  formatWeekdayDate,
} from './dates';

const now = '2027-03-12T21:30:00Z';

test('the clock time is in Europe/Istanbul', () => {
  expect(formatClockTime('2027-03-12T13:30:00-08:00')).toBe('00:30');
});

test('the date is in Europe/Istanbul', () => {
  expect(formatWeekdayDate(now, 'tr')).toMatch(/^13 Mart/);
});

test.each([
  ['2027-03-12T21:00:00Z', 'Today'],
  ['2027-03-12T20:59:00Z', 'Yesterday'],
  ['2027-03-13T21:00:00Z', 'Tomorrow'],
  ['2027-01-04T10:00:00Z', '4 Jan'],
  ['2026-01-04T10:00:00Z', '4 Jan 2026'],
])('the day label of %s is %s', (timestamp, expected) => {
  expect(formatDayLabel(timestamp, 'en', now)).toBe(expected);
});

test.each([
  ['2027-03-12T21:35:00Z', 'now'],
  ['2027-03-12T20:48:00Z', '42 min'],
  ['2027-03-12T19:00:00Z', '2 h'],
  ['2027-03-11T19:00:00Z', '1 d'],
  ['2027-01-04T10:00:00Z', '4 Jan'],
])('the age of %s is %s', (timestamp, expected) => {
  expect(formatAge(timestamp, 'en', now)).toBe(expected);
});

test.each([
  [now, 'Ended'],
  ['2027-03-12T21:30:01Z', '1 min left'],
  ['2027-03-13T00:45:00Z', '3 h left'],
  ['2027-03-13T22:00:00Z', '1 day left'],
  ['2027-03-14T22:00:00Z', '2 days left'],
])('the time left until %s is %s', (deadline, expected) => {
  expect(formatTimeLeft(deadline, 'en', now)).toBe(expected);
});
