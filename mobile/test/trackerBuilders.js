/** Tracker replies in the shapes of the API. */
import { buildReceipt, getTimeFromNow, PRIMARY_VESSEL } from './builders';

/** Returns a tracker that was synced just now. `pingAgeMinutes` is null if it never pinged. */
export function buildTracker(pingAgeMinutes, fields = {}) {
  const lastPing =
    pingAgeMinutes === null
      ? { lastPingAt: null, lat: null, lon: null }
      : { lastPingAt: getTimeFromNow(-pingAgeMinutes), lat: -19.703, lon: 148.855 };
  return {
    ...lastPing,
    trackerId: PRIMARY_VESSEL.trackerId,
    checkedAt: getTimeFromNow(0),
    isFeedOutage: false,
    pingPeriods: [],
    manualReports: [],
    ...fields,
  };
}

export function buildManualReport(id, ageMinutes, fields = {}) {
  const at = getTimeFromNow(-ageMinutes);
  return { ...buildReceipt(id), at, lat: -19.75, lon: 148.8, note: null, ...fields };
}
