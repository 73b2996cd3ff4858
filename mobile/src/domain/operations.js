/** An operation (trip) as the phone knows it: its received submissions and its unsent ones. */
import {
  compareNewestFirst,
  getSubmissionKind,
  mergeSubmissions,
  sumWeightsBySpecies,
} from './submissions';
import { countDaysBetween, toBrisbaneDate, toMs } from './time';

function listValidSubmissions(submissions, kinds) {
  return submissions.filter(
    (submission) => submission.state !== 'failed' && kinds.includes(getSubmissionKind(submission)),
  );
}

/** Returns the one that was submitted last. Of two with one time, the later in `submissions`. */
export function findLatestSubmission(submissions) {
  return [...submissions].reverse().sort(compareNewestFirst)[0];
}

/** Returns the operation's submissions of `kinds` that are neither failed nor corrected. */
export function listCurrentSubmissions({ submissions }, kinds) {
  const validSubmissions = listValidSubmissions(submissions, kinds);
  const supersededIds = new Set(
    validSubmissions.map(({ content }) => content.supersedesId).filter(Boolean),
  );
  return validSubmissions.filter((submission) => !supersededIds.has(submission.id));
}

/** Returns the latest effort day submission of each date, in date order. */
export function listEffortDays({ submissions }) {
  const effortDays = listValidSubmissions(submissions, ['effort_day']);
  const latestByDate = new Map(effortDays.map((day) => [day.content.date, day]));
  return [...latestByDate.keys()].sort().map((date) => latestByDate.get(date));
}

/** Returns a Map of species code to the weight in the catch log. */
export function getLoggedWeights(operation) {
  return sumWeightsBySpecies(listEffortDays(operation).flatMap((day) => day.content.catch ?? []));
}

/** Returns a Map of species code to the weight on the current notices of `kinds`. */
export function getNoticeWeights(operation, kinds) {
  const notices = listCurrentSubmissions(operation, kinds);
  return sumWeightsBySpecies(notices.flatMap((notice) => notice.content.lines));
}

function getStatus(submissions) {
  if (listValidSubmissions(submissions, ['disposal_record']).length > 0) return 'closed';
  return listValidSubmissions(submissions, ['weight']).length > 0 ? 'landed' : 'active';
}

/** A notice that follows the first weight notice no longer changes the planned landing. */
function listSubmissionsBeforeLanding(submissions) {
  const [firstWeightNotice] = listValidSubmissions(submissions, ['weight']);
  return firstWeightNotice
    ? submissions.slice(0, submissions.indexOf(firstWeightNotice))
    : submissions;
}

/** Derives an operation from `submissions`, which are in receipt order, the pre-trip notice first. */
export function buildOperation(submissions) {
  const [preTripNotice] = submissions;
  const { vesselId, symbol, crew, departAt, landingPlace, expectedLandAt } = preTripNotice.content;
  const planSubmissions = listSubmissionsBeforeLanding(submissions);
  const findLatestContent = (kinds) =>
    findLatestSubmission(listValidSubmissions(planSubmissions, kinds))?.content;
  const latestPlan = findLatestContent(['prior', 'emergency', 'amending_notice']);
  const landingTimes = listCurrentSubmissions({ submissions }, ['weight']).map(
    ({ content }) => content.landedAt,
  );

  return {
    id: preTripNotice.id,
    preTripNotice,
    submissions,
    vesselId,
    symbol,
    crew,
    departAt,
    status: getStatus(submissions),
    landingPlace: findLatestContent(['amending_notice'])?.newPlace ?? landingPlace,
    expectedLandAt:
      latestPlan?.newExpectedAt ?? latestPlan?.expectedLandAt ?? expectedLandAt ?? null,
    landedAt: landingTimes.sort((first, second) => toMs(first) - toMs(second))[0] ?? null,
  };
}

/** Returns the server's operations with `outboxItems` applied, and unsent ones, newest first. */
export function mergeOperations(serverOperations, outboxItems) {
  const serverSubmissions = serverOperations.flatMap((operation) => operation.submissions);
  const submissionsByOperationId = new Map();
  for (const submission of mergeSubmissions(serverSubmissions, outboxItems)) {
    if (submission.entityType === 'pre_trip_notice') {
      submissionsByOperationId.set(submission.id, []);
    }
    submissionsByOperationId.get(submission.operationId)?.push(submission);
  }
  return [...submissionsByOperationId.values()]
    .map(buildOperation)
    .reverse()
    .sort((first, second) => compareNewestFirst(first.preTripNotice, second.preTripNotice));
}

/** Returns 1 on the day of departure, and null before the departure. */
export function getTripDayNumber(operation, nowMs) {
  if (nowMs < toMs(operation.departAt)) return null;
  return countDaysBetween(toBrisbaneDate(operation.departAt), toBrisbaneDate(nowMs)) + 1;
}

/** Returns the landing places that `operations` named, most recent first. */
export function listRecentLandingPlaces(operations) {
  const places = operations
    .flatMap((operation) => [...operation.submissions].reverse())
    .map(({ content }) => content.newPlace ?? content.landingPlace);
  return [...new Set(places.filter(Boolean))];
}

/** Only the latest version of a weight or retained notice can be corrected, until closure. */
export function canCorrect(submission, operation) {
  if (!operation || operation.status === 'closed') return false;
  const correctableNotices = listCurrentSubmissions(operation, ['weight', 'retained']);
  return correctableNotices.some(({ id }) => id === submission.id);
}

/** Returns the version that `submission` replaces, and the one that replaces it, if any. */
export function findAdjacentVersions(submission, operation) {
  const getSupersededId = ({ supersedesId, content }) => supersedesId ?? content.supersedesId;
  const versions = operation?.submissions.filter(({ state }) => state !== 'failed') ?? [];
  return {
    earlierVersion: versions.find(({ id }) => id === getSupersededId(submission)),
    laterVersion: versions.find((version) => getSupersededId(version) === submission.id),
  };
}
