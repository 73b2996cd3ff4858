import { useEffect, useRef, useState } from 'react';
import { toIsoString } from '../domain/time';
import { getLocationAccess, waitForFreshFix } from '../services/gpsFix';
import { useRuntime } from './useRuntime';

/**
 * Takes GPS fixes, and passes each to `onFix` as `{ lat, lon, accuracyMetres, takenAt }`.
 * `gpsState` is `idle`, `locating`, `timeout`, or a refusal of `getLocationAccess`.
 */
export function useGpsFix(onFix) {
  const { services, clock } = useRuntime();
  const [gpsState, setGpsState] = useState('idle');
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestFix({ canPrompt }) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    const access = await getLocationAccess(services.location, canPrompt).catch(() => 'disabled');
    if (signal.aborted) return;
    setGpsState(access === 'granted' ? 'locating' : access);
    if (access !== 'granted') return;

    const fix = await waitForFreshFix(services.location, signal);
    if (signal.aborted) return;
    setGpsState(fix ? 'idle' : 'timeout');
    if (!fix) return;
    const { takenAtMs, ...measurement } = fix;
    // Android stamps a fix with satellite time, which is ahead of a slow device clock.
    const takenAt = toIsoString(clock.toServerMs(Math.min(takenAtMs, Date.now())));
    onFix({ ...measurement, takenAt });
  }

  function cancelRequest() {
    controllerRef.current?.abort();
    setGpsState((state) => (state === 'locating' ? 'idle' : state));
  }

  return { gpsState, requestFix, cancelRequest };
}
