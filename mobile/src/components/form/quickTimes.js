import { MS_PER_MINUTE, roundUpToStep, toIsoString } from '../../domain/time';

const ROUNDING_STEP_MS = 5 * MS_PER_MINUTE;

/** Returns a `DateTimeField` quick choice for `offsetMs` from now. A future time is rounded up. */
export function buildQuickTime(label, offsetMs) {
  return {
    label,
    getValue: (nowMs) =>
      toIsoString(
        offsetMs > 0 ? roundUpToStep(nowMs + offsetMs, ROUNDING_STEP_MS) : nowMs + offsetMs,
      ),
  };
}
