/** What the trip list and the trip timeline show of an operation. */
import { getLandedWeights } from './disposal';
import { sumExactly } from './numbers';
import { listCurrentSubmissions, listEffortDays } from './operations';
import { getSubmissionKind } from './submissions';
import { toBrisbaneDate, toMs } from './time';

/** Keeps the order of `operations` within the open ones and within the closed ones. */
export function sortOpenFirst(operations) {
  const isClosed = ({ status }) => status === 'closed';
  return [...operations.filter((item) => !isClosed(item)), ...operations.filter(isClosed)];
}

/** Returns the landed weight, which is the log total until the catch is weighed. */
export function getTotalCatchKg(operation) {
  return sumExactly([...getLandedWeights(operation).values()]);
}

function isReplaced(submission, operation) {
  if (submission.state === 'failed') return false;
  const currentVersions =
    submission.entityType === 'effort_day'
      ? listEffortDays(operation)
      : listCurrentSubmissions(operation, [getSubmissionKind(submission)]);
  return !currentVersions.includes(submission);
}

/** Returns `{ date, entries }` for each date of submission, oldest first. */
export function listTimelineDays(operation) {
  const entries = [...operation.submissions]
    .sort((first, second) => toMs(first.submittedAt) - toMs(second.submittedAt))
    .map((submission) => ({
      submission,
      date: toBrisbaneDate(submission.submittedAt),
      isReplaced: isReplaced(submission, operation),
    }));
  return [...new Set(entries.map((entry) => entry.date))].map((date) => ({
    date,
    entries: entries.filter((entry) => entry.date === date),
  }));
}
