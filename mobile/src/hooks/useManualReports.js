import {
  getManualReportDueAtMs,
  getManualReportRestriction,
  mergeManualReports,
} from '../domain/manualReports';
import { hasTrackerFault } from '../domain/tracker';
import { useAuthorities } from './useAuthorities';
import { useOperations } from './useOperations';
import { useReference } from './useReference';
import { useOutboxItems } from './useRuntime';
import { useTracker } from './useTracker';

/**
 * Adds to `useTracker` the vessel's `reports` (unsent ones included), the `restriction` that
 * disables the form, and while reports are owed their `schedule`: `{ dueAtMs, intervalMinutes }`.
 */
export function useManualReports(vessel) {
  const trackerState = useTracker(vessel);
  const { tracker, nowMs } = trackerState;
  const { ineligibilityCause } = useAuthorities();
  const { operations } = useOperations();
  const { findFishery } = useReference();
  const reports = mergeManualReports(vessel.id, tracker?.manualReports ?? [], useOutboxItems());
  const lastReport = reports.find((report) => report.state !== 'failed');
  const restriction = ineligibilityCause
    ? 'read_only'
    : getManualReportRestriction(vessel, tracker, nowMs);

  function getSchedule() {
    if (restriction || !hasTrackerFault(tracker, nowMs)) return null;
    const trip = operations.find((item) => item.status === 'active' && item.vesselId === vessel.id);
    const intervalMinutes = findFishery(trip?.fishery)?.manualReportIntervalMinutes;
    if (!intervalMinutes) return null;
    const dueAtMs = getManualReportDueAtMs({
      departAt: trip.departAt,
      lastPingAt: tracker.lastPingAt,
      lastReportAt: lastReport?.at,
      intervalMinutes,
    });
    return { dueAtMs, intervalMinutes };
  }

  return { ...trackerState, reports, lastReport, restriction, schedule: getSchedule() };
}
