import { MS_PER_SECOND, toMs } from '../domain/time';

const STORAGE_KEY = 'clock';
// A smaller change is network latency, and would only make the clock jitter.
const MIN_CORRECTION_MS = 5 * MS_PER_SECOND;

/** The device clock, corrected by its last measured offset from the server clock. */
export function createClock(records, reportError) {
  let offsetMs = 0;

  return {
    getNowMs: () => Date.now() + offsetMs,
    toServerMs: (deviceMs) => deviceMs + offsetMs,
    toDeviceMs: (serverMs) => serverMs - offsetMs,

    async restore() {
      offsetMs = (await records.read(STORAGE_KEY))?.offsetMs ?? 0;
    },

    recordServerTime(serverTime) {
      const measuredOffsetMs = toMs(serverTime) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) {
        offsetMs = measuredOffsetMs;
        records.write({ [STORAGE_KEY]: { offsetMs } }).catch(reportError);
      }
    },
  };
}
