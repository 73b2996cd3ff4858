import { isFixFresh } from '../domain/position';
import { MS_PER_SECOND } from '../domain/time';

const FIX_TIMEOUT_MS = 15 * MS_PER_SECOND;
const RETRY_DELAY_MS = MS_PER_SECOND;

/**
 * Returns `granted`, or what stands in the way of a fix: `disabled` (location services are off),
 * `undetermined`, `denied` or `blocked`. The system's prompt is shown only with `canPrompt`.
 */
export async function getLocationAccess(location, canPrompt) {
  // iOS reports the permission as denied while location services are off.
  if (!(await location.getIsEnabled())) return 'disabled';
  const permission = await location.getPermission();
  const isRequestable = permission === 'undetermined' || permission === 'denied';
  return canPrompt && isRequestable ? location.requestPermission() : permission;
}

/** Resolves to a fresh fix, or to null after 15 s without one or when `signal` aborts. */
export function waitForFreshFix(location, signal) {
  return new Promise((resolve) => {
    let isSettled = false;
    let retryTimer;
    const timeoutTimer = setTimeout(() => settle(null), FIX_TIMEOUT_MS);
    signal.addEventListener('abort', () => settle(null));

    function settle(fix) {
      isSettled = true;
      clearTimeout(timeoutTimer);
      clearTimeout(retryTimer);
      resolve(fix);
    }

    // A cold receiver first fails, or answers with the last position that it cached.
    async function requestFix() {
      const fix = await location.getCurrentFix().catch(() => null);
      if (isSettled) return;
      if (fix && isFixFresh(fix.takenAtMs, Date.now())) settle(fix);
      else retryTimer = setTimeout(requestFix, RETRY_DELAY_MS);
    }
    requestFix();
  });
}
