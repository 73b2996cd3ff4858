/**
 * A submission is either the API's `SubmissionReply` or an outbox item. Both have `id`,
 * `entityType`, `operationId`, `submittedAt`, `content` and `state`.
 */
import { sumExactly } from './numbers';
import { toMs } from './time';

export function isReceived(submission) {
  return Boolean(submission.receiptNo);
}

export function isWaitingToSend(submission) {
  return submission.state === 'queued' || submission.state === 'sending';
}

/** Returns the kind of a quota notice, and the entity type of any other submission. */
export function getSubmissionKind(submission) {
  return submission.entityType === 'quota_notice' ? submission.content.kind : submission.entityType;
}

export function countsTowardsQuota(submission) {
  return ['weight', 'retained'].includes(getSubmissionKind(submission));
}

export function compareNewestFirst(first, second) {
  return toMs(second.submittedAt) - toMs(first.submittedAt);
}

/** Returns `serverSubmissions`, followed by the `outboxItems` that are not among them. */
export function mergeSubmissions(serverSubmissions, outboxItems) {
  const serverIds = new Set(serverSubmissions.map((submission) => submission.id));
  const localItems = outboxItems.filter((item) => !item.isArchived && !serverIds.has(item.id));
  return [...serverSubmissions, ...localItems];
}

/** Returns a Map of species code to the total weight of its `lines`. */
export function sumWeightsBySpecies(lines) {
  const totalKgBySpecies = new Map();
  for (const { species, weightKg } of lines) {
    totalKgBySpecies.set(species, sumExactly([totalKgBySpecies.get(species) ?? 0, weightKg]));
  }
  return totalKgBySpecies;
}

export function sumLineWeights(lines) {
  return sumExactly(lines.map((line) => line.weightKg));
}

/** Whether Fisheries lacks `submission`, which the fisher has not given up on. */
export function isUnsent(submission) {
  return !isReceived(submission) && !submission.isArchived;
}

export function needsFisher(submission) {
  return submission.state === 'failed' || submission.state === 'queried';
}
