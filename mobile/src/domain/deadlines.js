import { getSubmissionKind } from './submissions';
import { MS_PER_HOUR, toMs } from './time';

export const PRIOR_LEAD_TIME_MS = MS_PER_HOUR;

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
