import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countDaysBetween,
  formatCalendarDate,
  formatClockTime,
  formatInBrisbane,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toBrisbaneDate,
  toMs,
} from '../domain/time';
import { useRuntime } from './useRuntime';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function createTimeText(t, clock) {
  const getToday = () => toBrisbaneDate(clock.getNowMs());

  /** `Today`, `Fri 8 Jan`, or `8 Jan 2026` in another year. */
  function formatDay(calendarDate, { isMidSentence = false } = {}) {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(getToday(), calendarDate)];
    if (relativeDayKey) {
      const word = t(`common.time.${relativeDayKey}`);
      return isMidSentence ? word.toLowerCase() : word;
    }
    const isThisYear = calendarDate.slice(0, 4) === getToday().slice(0, 4);
    return formatCalendarDate(calendarDate, isThisYear ? 'EEE d MMM' : 'd MMM yyyy');
  }

  /** `Today, 4:30 pm`. */
  function formatDayAndTime(instant, options) {
    return `${formatDay(toBrisbaneDate(instant), options)}, ${formatClockTime(instant)}`;
  }

  /** `4:30 pm` today, and `tomorrow, 4:30 pm` on another day. */
  function formatShortTime(instant, options = { isMidSentence: true }) {
    const isToday = toBrisbaneDate(instant) === getToday();
    return isToday ? formatClockTime(instant) : formatDayAndTime(instant, options);
  }

  /** `8 Jan 2027, 4:30 pm`: for records that are read later. */
  function formatFullTime(instant) {
    return formatInBrisbane(instant, 'd MMM yyyy, h:mm aaa');
  }

  /** `27 min`, `3 h 4 min` or `3 days`. */
  function formatDuration(durationMs) {
    if (durationMs >= 2 * MS_PER_DAY) {
      return t('common.time.days', { count: Math.floor(durationMs / MS_PER_DAY) });
    }
    const totalMinutes = Math.floor(durationMs / MS_PER_MINUTE);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return t('common.time.minutes', { minutes });
    return t(minutes === 0 ? 'common.time.hours' : 'common.time.hoursAndMinutes', {
      hours,
      minutes,
    });
  }

  /** `just now` or `2 min ago`. */
  function formatAge(instant) {
    const ageMs = clock.getNowMs() - toMs(instant);
    return ageMs < MS_PER_MINUTE
      ? t('common.time.justNow')
      : t('common.time.ago', { duration: formatDuration(ageMs) });
  }

  return {
    formatDay,
    formatDayAndTime,
    formatShortTime,
    formatFullTime,
    formatDuration,
    formatAge,
  };
}

/** Returns functions that word times in Brisbane time, relative to now. */
export function useTimeText() {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  return useMemo(() => createTimeText(t, clock), [t, clock]);
}
