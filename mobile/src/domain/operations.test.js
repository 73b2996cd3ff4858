import operationStateCases from '../../../rule-cases/operationState.json';
import {
  addSubmission,
  buildOperationReply,
  buildWeightContent,
  CORAL_TROUT,
} from '../../test/builders';
import { buildOperation, canCorrect, getLoggedWeights, mergeOperations } from './operations';
import { toMs } from './time';

function normalizeState({ status, landingPlace, expectedLandAt, landedAt }) {
  return {
    status,
    landingPlace,
    expectedLandAt: expectedLandAt && toMs(expectedLandAt),
    landedAt: landedAt && toMs(landedAt),
  };
}

function buildOutboxItem(operation, content, state) {
  return { id: 'item-1', entityType: 'quota_notice', operationId: operation.id, content, state };
}

test.each(operationStateCases)('$name', ({ submissions, expected }) => {
  expect(normalizeState(buildOperation(submissions))).toEqual(normalizeState(expected));
});

test('a queued weight notice lands the operation', () => {
  const reply = buildOperationReply();

  const [operation] = mergeOperations(
    [reply],
    [buildOutboxItem(reply, buildWeightContent(250), 'queued')],
  );

  expect(operation.status).toBe('landed');
});

test('a failed weight notice leaves the operation active', () => {
  const reply = buildOperationReply();

  const [operation] = mergeOperations(
    [reply],
    [buildOutboxItem(reply, buildWeightContent(250), 'failed')],
  );

  expect(operation.status).toBe('active');
});

test('an item that the server also lists appears once', () => {
  const reply = buildOperationReply();
  const notice = addSubmission(reply, 'quota_notice', buildWeightContent(250));

  const [operation] = mergeOperations([reply], [{ ...notice, state: 'queued' }]);

  expect(operation.submissions).toEqual([reply.submissions[0], notice]);
});

test('a revised log day replaces the first version in the totals', () => {
  const reply = buildOperationReply();
  for (const weightKg of [80, 60]) {
    addSubmission(reply, 'effort_day', {
      date: '2027-03-10',
      catch: [{ species: CORAL_TROUT, weightKg }],
    });
  }

  expect(getLoggedWeights(reply).get(CORAL_TROUT)).toBe(60);
});

test('only the latest version of a notice can be corrected', () => {
  const reply = buildOperationReply();
  const original = addSubmission(reply, 'quota_notice', buildWeightContent(2500));
  const correction = addSubmission(
    reply,
    'quota_notice',
    buildWeightContent(250, { supersedesId: original.id }),
  );
  const operation = buildOperation(reply.submissions);

  expect([original, correction].map((notice) => canCorrect(notice, operation))).toEqual([
    false,
    true,
  ]);
});

test('nothing can be corrected after closure', () => {
  const reply = buildOperationReply();
  const notice = addSubmission(reply, 'quota_notice', buildWeightContent(250));
  addSubmission(reply, 'disposal_record', { lines: [] });

  expect(canCorrect(notice, buildOperation(reply.submissions))).toBe(false);
});
