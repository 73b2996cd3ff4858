/** Receiving and reviewing submissions. Every submission is accepted: the rules are the server's. */
import { buildOperation } from '@landfall/mobile/src/domain/operations';
import { PRIMARY_LICENCE, VESSELS } from './records';
import { buildErrorReply, buildPageReply, buildReply } from './replies';

const STATE_BY_EVENT_KIND = {
  acknowledged: 'acknowledged',
  queried: 'queried',
  replied: 'received',
};
const ENTITY_TYPE_BY_ROUTE = {
  'POST /pre-trip-notices': 'pre_trip_notice',
  'POST /quota-notices': 'quota_notice',
  'POST /amending-notices': 'amending_notice',
  'POST /effort-days': 'effort_day',
  'POST /disposal-records': 'disposal_record',
  'POST /manual-position-reports': 'manual_position_report',
  'POST /tep-reports': 'tep_report',
  'POST /query-replies': 'query_reply',
};
const NOT_FOUND_REPLY = buildErrorReply(404, 'not_found', 'That record was not found.');

function findSubmission(state, id) {
  return state.submissions.find((submission) => submission.id === id);
}

function addEvent(submission, kind, user, note = null) {
  const at = new Date().toISOString();
  submission.events.push({ kind, actorName: user.displayName, actorRole: user.role, at, note });
  submission.state = STATE_BY_EVENT_KIND[kind];
  if (kind === 'queried') submission.officerNote = note;
}

function storeSubmission(entityType, { state, user, body: { id, submittedAt, ...content } }) {
  const vessel = VESSELS.find((candidate) => candidate.id === content.vesselId) ?? VESSELS[0];
  const submission = {
    id,
    receiptNo: `LF-FAKE-${String(state.submissions.length + 1).padStart(4, '0')}`,
    receivedAt: new Date().toISOString(),
    state: 'received',
    flags: [],
    entityType,
    entityId: id,
    error: null,
    officerNote: null,
    submittedAt,
    operationId: entityType === 'pre_trip_notice' ? id : (content.operationId ?? null),
    supersedesId: content.supersedesId ?? null,
    supersededById: null,
    userId: user.id,
    fisherName: user.displayName,
    licenceNumber: PRIMARY_LICENCE.number,
    vessel: { id: vessel.id, name: vessel.name, mark: vessel.mark },
    fishery: null,
    content,
    events: [],
  };
  state.submissions.push(submission);
  const supersededSubmission = findSubmission(state, content.supersedesId);
  if (supersededSubmission) supersededSubmission.supersededById = id;
  const queriedSubmission = findSubmission(state, content.submissionId);
  if (queriedSubmission) addEvent(queriedSubmission, 'replied', user, content.note);
  return submission;
}

function receiveSubmission(entityType, request) {
  const original = findSubmission(request.state, request.body.id);
  const { id, receiptNo, receivedAt, state, flags } =
    original ?? storeSubmission(entityType, request);
  return buildReply({ id, receiptNo, receivedAt, state, flags }, original ? 200 : 201);
}

function listSubmissions({ state, user }) {
  const isListed = ({ entityType, userId }) =>
    entityType !== 'query_reply' && (user.role === 'officer' || userId === user.id);
  return state.submissions.filter(isListed).reverse();
}

function listOperations(request) {
  const submissions = listSubmissions(request);
  return submissions
    .filter(({ entityType }) => entityType === 'pre_trip_notice')
    .map(({ id, submittedAt }) => {
      const tripSubmissions = submissions.filter(({ operationId }) => operationId === id).reverse();
      const { preTripNotice, ...operation } = buildOperation(tripSubmissions);
      return { ...operation, licenceId: PRIMARY_LICENCE.id, createdAt: submittedAt };
    });
}

function getDetail(request) {
  const submission = findSubmission(request.state, request.pathId);
  if (!submission) return NOT_FOUND_REPLY;
  const operation = listOperations(request).find(({ id }) => id === submission.operationId) ?? null;
  return buildReply({ ...submission, versions: [submission], operation });
}

function reviewSubmission(eventKind, { state, user, pathId, body }) {
  const submission = findSubmission(state, pathId);
  if (!submission) return NOT_FOUND_REPLY;
  addEvent(submission, eventKind, user, body?.note);
  return buildReply(submission);
}

function countInbox(request) {
  const unreviewed = listSubmissions(request).filter(({ state }) => state === 'received');
  const emergencies = unreviewed.filter(({ content }) => content.kind === 'emergency');
  return buildReply({ emergency: emergencies.length, flagged: 0, toReview: unreviewed.length });
}

export const submissionRoutes = {
  ...Object.fromEntries(
    Object.entries(ENTITY_TYPE_BY_ROUTE).map(([route, entityType]) => [
      route,
      (request) => receiveSubmission(entityType, request),
    ]),
  ),
  'GET /me/submissions': (request) => buildPageReply(listSubmissions(request)),
  'GET /me/submissions/{id}': getDetail,
  'GET /me/operations': (request) => buildPageReply(listOperations(request)),
  'GET /officer/submissions': (request) => buildPageReply(listSubmissions(request)),
  'GET /officer/submissions/counts': countInbox,
  'GET /officer/submissions/{id}': getDetail,
  'POST /officer/submissions/{id}/acknowledge': (request) =>
    reviewSubmission('acknowledged', request),
  'POST /officer/submissions/{id}/query': (request) => reviewSubmission('queried', request),
};
