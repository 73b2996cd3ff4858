import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_SECOND } from '../domain/time';
import { useRuntime } from './useRuntime';

/** Returns the corrected time, and renders again every `intervalMs` and on return to the app. */
export function useNow(intervalMs = 15 * MS_PER_SECOND) {
  const { clock } = useRuntime();
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const countTick = () => setTickCount((tickCount) => tickCount + 1);
    const timer = setInterval(countTick, intervalMs);
    const subscription = AppState.addEventListener('change', countTick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return clock.getNowMs();
}
