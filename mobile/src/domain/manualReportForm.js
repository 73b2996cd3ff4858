import { object } from 'yup';
import { instantSchema, noteSchema } from './fieldSchemas';
import {
  EMPTY_POSITION_VALUE,
  getTypedPositionValue,
  isPositionValueEmpty,
  positionSchema,
  toPosition,
} from './positionValue';
import { MS_PER_MINUTE, toIsoString, toMs } from './time';

// The clock's correction can move by seconds between a fix and Submit.
const FUTURE_TOLERANCE_MS = MS_PER_MINUTE;
const MAX_CURRENT_REPORT_AGE_MS = 10 * MS_PER_MINUTE;

/** `at` follows the position for as long as it equals `automaticAt`. */
export function buildManualReportValues(nowMs) {
  const at = toIsoString(nowMs);
  return { position: EMPTY_POSITION_VALUE, at, automaticAt: at, note: '' };
}

/** A GPS fix and its time fill themselves in, so they are not input. */
export function hasManualReportInput({ position, note }) {
  return note !== '' || !isPositionValueEmpty(getTypedPositionValue(position));
}

export function isReportTimeOld(at, nowMs) {
  return nowMs - toMs(at) > MAX_CURRENT_REPORT_AGE_MS;
}

export function buildManualReportSchema(nowMs) {
  return object({
    position: positionSchema,
    at: instantSchema.test(
      'past',
      'tracker.form.errors.future',
      (at) => toMs(at) <= nowMs + FUTURE_TOLERANCE_MS,
    ),
    note: noteSchema,
  });
}

export function buildManualReportSubmission(vesselId, { position, at, note }) {
  return {
    entityType: 'manual_position_report',
    content: { vesselId, ...toPosition(position), at, note: note || null },
  };
}
