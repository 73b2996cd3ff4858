/** Manual position reports: their history, whether one can be made, and when one is due. */
import { mergeSubmissions } from './submissions';
import { MS_PER_MINUTE, toMs } from './time';
import { getTrackerState } from './tracker';

const REMINDER_LEAD_MS = 10 * MS_PER_MINUTE;
// iOS keeps 64 scheduled notifications, and the app's other reminders need the rest.
const MAX_REMINDER_COUNT = 40;

/** Returns the vessel's received and unsent reports, with the latest position time first. */
export function mergeManualReports(vesselId, receivedReports, outboxItems) {
  const localReports = outboxItems
    .filter((item) => item.entityType === 'manual_position_report')
    .filter((item) => item.content.vesselId === vesselId)
    .map((item) => ({ ...item, ...item.content }));
  return mergeSubmissions(receivedReports, localReports).sort(
    (first, second) => toMs(second.at) - toMs(first.at),
  );
}

/** Returns why the manual form is disabled: `not_primary`, `reporting`, or null if it is not. */
export function getManualReportRestriction(vessel, tracker, nowMs) {
  if (!vessel.isPrimary) return 'not_primary';
  return getTrackerState(tracker?.lastPingAt ?? null, nowMs) === 'reporting' ? 'reporting' : null;
}

/** Returns one interval after the latest ping or report, and never a time before `departAt`. */
export function getManualReportDueAtMs({ departAt, lastPingAt, lastReportAt, intervalMinutes }) {
  const dueTimesMs = [lastPingAt, lastReportAt]
    .filter(Boolean)
    .map((at) => toMs(at) + intervalMinutes * MS_PER_MINUTE);
  return Math.max(toMs(departAt), ...dueTimesMs);
}

/**
 * Returns the future reminders: one shortly before `dueAtMs`, then one every interval, which
 * keep firing while the app stays closed. A new report moves `dueAtMs` and so replaces them.
 */
export function listReminderTimes({ dueAtMs, intervalMinutes }, nowMs) {
  const intervalMs = intervalMinutes * MS_PER_MINUTE;
  const firstAtMs = dueAtMs - REMINDER_LEAD_MS;
  const elapsedCount = Math.max(0, Math.floor((nowMs - firstAtMs) / intervalMs) + 1);
  return Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => {
    const atMs = firstAtMs + (elapsedCount + index) * intervalMs;
    return { atMs, isOverdue: atMs > dueAtMs };
  });
}

/** Returns the later of the last ping and `lastReport` as `{ lat, lon, at }`, or undefined. */
export function findLastKnownPosition(tracker, lastReport) {
  const lastPing = tracker?.lastPingAt && { ...tracker, at: tracker.lastPingAt };
  return [lastPing, lastReport]
    .filter(Boolean)
    .map(({ lat, lon, at }) => ({ lat, lon, at }))
    .sort((first, second) => toMs(second.at) - toMs(first.at))[0];
}
