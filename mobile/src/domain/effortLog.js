/** An operation's catch and effort log, which has one entry for each Brisbane date. */
import { sumExactly } from './numbers';
import { getLoggedWeights, listEffortDays } from './operations';
import { isUnsent } from './submissions';
import { addCalendarDays, countDaysBetween, toBrisbaneDate } from './time';

/** The range is inclusive, and is empty before the date of departure. */
function getOperationDateRange({ departAt, landedAt }, nowMs) {
  return { firstDate: toBrisbaneDate(departAt), lastDate: toBrisbaneDate(landedAt ?? nowMs) };
}

export function isWithinOperationDates(date, operation, nowMs) {
  const { firstDate, lastDate } = getOperationDateRange(operation, nowMs);
  return firstDate <= date && date <= lastDate;
}

function listOperationDates(operation, nowMs) {
  const { firstDate, lastDate } = getOperationDateRange(operation, nowMs);
  const dayCount = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

/** Returns the dates of the operation that have no entry, oldest first. */
export function listMissingDates(operation, nowMs) {
  const loggedDates = new Set(listEffortDays(operation).map((day) => day.content.date));
  return listOperationDates(operation, nowMs).filter((date) => !loggedDates.has(date));
}

export function countUnsentDays(operation) {
  return listEffortDays(operation).filter(isUnsent).length;
}

/**
 * Returns `{ date, dayNumber, submission }` for each date, newest first. `submission` is the latest
 * for the date, a failed one included, and is undefined for a missing day.
 */
export function listLogRows(operation, nowMs) {
  const latestByDate = new Map(
    operation.submissions
      .filter((submission) => submission.entityType === 'effort_day')
      .map((submission) => [submission.content.date, submission]),
  );
  const dates = new Set([...listOperationDates(operation, nowMs), ...latestByDate.keys()]);
  return [...dates]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      dayNumber: countDaysBetween(toBrisbaneDate(operation.departAt), date) + 1,
      submission: latestByDate.get(date),
    }));
}

export function findEffortDay(operation, date) {
  return listEffortDays(operation).find((day) => day.content.date === date);
}

/** Returns the last day with fishing before `date` in `operations`, which are newest first. */
export function findPreviousFishingDay(operations, date) {
  return [...operations]
    .reverse()
    .flatMap(listEffortDays)
    .filter(({ content }) => content.date < date && !content.noFishingReason)
    .pop();
}

/** Returns the total of each species, heaviest first. `count` is null unless every line has one. */
export function listCatchTotals(operation) {
  const lines = listEffortDays(operation).flatMap((day) => day.content.catch ?? []);
  const totals = [...getLoggedWeights(operation)].map(([species, weightKg]) => {
    const counts = lines.filter((line) => line.species === species).map((line) => line.count);
    return { species, weightKg, count: counts.every(Boolean) ? sumExactly(counts) : null };
  });
  return totals.sort((first, second) => second.weightKg - first.weightKg);
}

/** Returns the oldest missing date, or the last date of a complete log. */
export function getNextLogDate(operation, nowMs) {
  return listMissingDates(operation, nowMs)[0] ?? getOperationDateRange(operation, nowMs).lastDate;
}
