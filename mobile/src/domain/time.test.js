import {
  addCalendarDays,
  formatClockTime,
  getStartOfDayMs,
  toBrisbaneDate,
  toIsoString,
} from './time';

test('the date changes at midnight in Brisbane', () => {
  expect(toBrisbaneDate('2027-06-30T13:59:59Z')).toBe('2027-06-30');
  expect(toBrisbaneDate('2027-06-30T14:00:00Z')).toBe('2027-07-01');
});

test('a Sydney summer time is shown an hour earlier', () => {
  expect(formatClockTime('2027-01-11T17:30:00+11:00')).toBe('4:30\u00A0pm');
});

test('a day starts at 14:00 UTC on the day before', () => {
  expect(toIsoString(getStartOfDayMs('2027-03-10'))).toBe('2027-03-09T14:00:00.000Z');
});

test('adding a day crosses the end of a year', () => {
  expect(addCalendarDays('2026-12-31', 1)).toBe('2027-01-01');
});
