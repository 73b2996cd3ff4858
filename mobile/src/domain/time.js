import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export const BRISBANE_TIME_ZONE = 'Australia/Brisbane';
// Queensland has no daylight saving, so a fixed offset needs no time zone data on the device.
const BRISBANE_OFFSET_MS = 10 * MS_PER_HOUR;

/** @typedef {string | number} Instant An ISO timestamp, or milliseconds since the epoch. */
/** @typedef {string} CalendarDate A date in Brisbane, as in `2027-03-10`. */

export function toMs(instant) {
  return new Date(instant).getTime();
}

export function toIsoString(instant) {
  return new Date(instant).toISOString();
}

/** Formats `instant` in Brisbane time with a date-fns `pattern`. */
export function formatInBrisbane(instant, pattern) {
  return format(new UTCDate(toMs(instant) + BRISBANE_OFFSET_MS), pattern);
}

/** Returns the time of day, as in `4:30 pm`, with a space that a line never breaks at. */
export function formatClockTime(instant) {
  return formatInBrisbane(instant, 'h:mm\u00A0aaa');
}

/** @returns {CalendarDate} */
export function toBrisbaneDate(instant) {
  return formatInBrisbane(instant, 'yyyy-MM-dd');
}

export function getStartOfDayMs(calendarDate) {
  return toMs(calendarDate) - BRISBANE_OFFSET_MS;
}

/** Formats `calendarDate` with a date-fns `pattern`; by default as in `Fri 8 Jan`. */
export function formatCalendarDate(calendarDate, pattern = 'EEE d MMM') {
  return format(new UTCDate(calendarDate), pattern);
}

export function addCalendarDays(calendarDate, dayCount) {
  return format(addDays(new UTCDate(calendarDate), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(new UTCDate(endDate), new UTCDate(startDate));
}

export function roundUpToStep(timeMs, stepMs) {
  return Math.ceil(timeMs / stepMs) * stepMs;
}
