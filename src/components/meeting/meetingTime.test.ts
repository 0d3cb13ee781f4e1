import { formatMeetingDate, formatMeetingDay, formatMeetingTime, isNighttime } from './meetingTime';

describe('isNighttime', () => {
  it.each([
    ['07:59', true],
    ['08:00', false],
    ['19:59', false],
    ['20:00', true],
    ['00:30', true],
  ])('returns for %s in Istanbul: %s', (time, expected) => {
    expect(isNighttime(`2027-03-13T${time}:00+03:00`)).toBe(expected);
  });
});

describe('formatMeetingTime', () => {
  it('shows a UTC time on its Istanbul day', () => {
    expect(formatMeetingTime('2027-03-12T21:30:00Z', 'tr')).toBe('13 Mart Cmt · 00:30');
  });
});

describe('formatMeetingDay', () => {
  it.each([
    ['2027-03-10T09:00', 'Sat, 13 Mar'],
    ['2027-03-12T23:00', 'Tomorrow'],
    ['2027-03-13T12:30', 'Today, in 2 hours'],
    ['2027-03-13T14:29', 'Today, in 1 minute'],
    ['2027-03-13T14:30', 'Today'],
    ['2027-03-14T09:00', 'Yesterday'],
  ])('returns at %s: %s', (now, expected) => {
    const label = formatMeetingDay('2027-03-13T14:30:00+03:00', 'en', Date.parse(`${now}+03:00`));

    expect(label).toBe(expected);
  });
});

test('a Turkish meeting date has the full weekday name', () => {
  expect(formatMeetingDate('2027-01-16T11:30:00Z', 'tr')).toBe('16 Ocak Cumartesi');
});
