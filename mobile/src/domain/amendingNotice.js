import { object } from 'yup';
import { instantSchema, landingPlaceSchema, noteSchema } from './fieldSchemas';
import { toMs } from './time';

/** Returns the operation's expected landing time while it is still ahead, and `''` otherwise. */
export function getUpcomingLandingTime({ expectedLandAt }, nowMs) {
  return expectedLandAt && toMs(expectedLandAt) > nowMs ? expectedLandAt : '';
}

export function buildAmendingValues(operation, nowMs) {
  return { newPlace: '', newExpectedAt: getUpcomingLandingTime(operation, nowMs), reason: '' };
}

export function buildAmendingSchema(nowMs) {
  return object({
    newPlace: landingPlaceSchema,
    newExpectedAt: instantSchema.test(
      'future',
      'notices.errors.expectedInPast',
      (value) => !(toMs(value) < nowMs),
    ),
    reason: noteSchema.required('notices.errors.placeReasonRequired'),
  });
}

export function buildAmendingSubmission(operation, values) {
  return { entityType: 'amending_notice', content: { operationId: operation.id, ...values } };
}
