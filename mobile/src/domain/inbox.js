/** The officer's inbox: its filters, and which submissions can be acknowledged together. */
import { object, string } from 'yup';
import { getSubmissionKind } from './submissions';
import { toMs } from './time';

const QUOTA_NOTICE_KINDS = ['prior', 'emergency', 'weight', 'retained'];
// The server's limits.
export const MAX_INBOX_COUNT = 1000;
export const MAX_BULK_COUNT = 200;

export const INBOX_KINDS = [
  'pre_trip_notice',
  ...QUOTA_NOTICE_KINDS,
  'amending_notice',
  'effort_day',
  'disposal_record',
  'manual_position_report',
  'tep_report',
];
export const INBOX_STATES = ['received', 'queried', 'acknowledged'];

/** `kind` is one of INBOX_KINDS, and `flag` is a flag or `any`. An unset filter is `''`. */
export const EMPTY_FILTERS = {
  kind: '',
  state: '',
  flag: '',
  fishery: '',
  receivedFrom: '',
  receivedTo: '',
};

/** The filters that list what each of the server's counts counts. */
export const FILTERS_BY_COUNT_NAME = {
  emergency: { ...EMPTY_FILTERS, state: 'received', kind: 'emergency' },
  flagged: { ...EMPTY_FILTERS, state: 'received', flag: 'any' },
  toReview: { ...EMPTY_FILTERS, state: 'received' },
};

export const filtersSchema = object({
  receivedTo: string().test(
    'order',
    'inbox.filters.datesReversed',
    (receivedTo, { parent }) => !receivedTo || parent.receivedFrom <= receivedTo,
  ),
});

export function listActiveFilterNames(filters) {
  return Object.keys(EMPTY_FILTERS).filter((name) => filters[name] !== '');
}

export function areFiltersEqual(first, second) {
  return Object.keys(EMPTY_FILTERS).every((name) => first[name] === second[name]);
}

/** Returns the API's query parameters. */
export function toInboxParams({ kind, ...otherFilters }, searchText) {
  const kindParamName = QUOTA_NOTICE_KINDS.includes(kind) ? 'kind' : 'entityType';
  const params = { ...otherFilters, [kindParamName]: kind, search: searchText.trim() };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== ''));
}

export function awaitsReview(submission) {
  return submission.state === 'received';
}

/** Returns the next older one of `submissions` (newest first) to review, or else the newest. */
export function findNextToReview(submissions, current) {
  const candidates = submissions.filter((other) => awaitsReview(other) && other.id !== current.id);
  const currentMs = toMs(current.receivedAt);
  return candidates.find(({ receivedAt }) => toMs(receivedAt) <= currentMs) ?? candidates[0];
}

export function hasUnreviewedReply(submission) {
  return submission.events[submission.events.length - 1]?.kind === 'replied';
}

/** Whether it awaits review with nothing that calls for an officer to read it first. */
export function isRoutine(submission) {
  return (
    awaitsReview(submission) &&
    submission.flags.length === 0 &&
    getSubmissionKind(submission) !== 'emergency' &&
    !hasUnreviewedReply(submission)
  );
}
