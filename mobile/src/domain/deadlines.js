import { getSubmissionKind } from './submissions';
import { MS_PER_HOUR, MS_PER_MINUTE, toMs } from './time';

export const PRIOR_LEAD_TIME_MS = MS_PER_HOUR;
const REMINDER_LEAD_TIME_MS = 15 * MS_PER_MINUTE;
const MIN_REMINDER_DELAY_MS = 5 * MS_PER_MINUTE;

export function getPriorDeadlineMs(expectedLandAt) {
  return toMs(expectedLandAt) - PRIOR_LEAD_TIME_MS;
}

/** Returns when Fisheries must have `submission`, or null if it has no deadline. */
export function getDeliveryDeadlineMs(submission) {
  const { content } = submission;
  switch (getSubmissionKind(submission)) {
    case 'pre_trip_notice':
      return toMs(content.departAt);
    case 'prior':
      return getPriorDeadlineMs(content.expectedLandAt);
    case 'amending_notice':
      return getPriorDeadlineMs(content.newExpectedAt);
    case 'emergency':
    case 'manual_position_report':
      return toMs(submission.submittedAt);
    default:
      return null;
  }
}

/** Returns when to warn that `submission` is still unsent, or null if it has no deadline. */
export function getUnsentReminderMs(submission) {
  const deadlineMs = getDeliveryDeadlineMs(submission);
  if (deadlineMs === null) return null;
  return Math.max(
    deadlineMs - REMINDER_LEAD_TIME_MS,
    toMs(submission.submittedAt) + MIN_REMINDER_DELAY_MS,
  );
}
