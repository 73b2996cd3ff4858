import { startTestBackend } from '../scripts/support/testBackend.cjs';
import { declareDeliveryTests } from './support/deliveryTests';
import { simulatePhone } from './support/simulation';

const SEED = process.env.SIMULATION_SEED ?? '1';
const SUBMISSION_COUNT = Number(process.env.SIMULATION_COUNT ?? 300);
const SUBMISSIONS_PER_PHONE = 75;

const results = [];
const countByEventName = {};
let backend;

function countEvent(name) {
  countByEventName[name] = (countByEventName[name] ?? 0) + 1;
}

function countItems(field) {
  return results.flatMap((result) => result[field]).length;
}

beforeAll(async () => {
  backend = await startTestBackend();
  jest.useFakeTimers({ doNotFake: ['Date', 'performance', 'nextTick', 'setImmediate'] });
  while (countItems('savedIds') < SUBMISSION_COUNT) {
    const result = await simulatePhone({
      backend,
      seed: `${SEED}/${results.length}`,
      submissionCount: SUBMISSIONS_PER_PHONE,
      hasClockJumps: results.length % 2 === 1,
      countEvent,
    });
    results.push(result);
  }

  const fields = ['savedIds', 'receivedItems', 'failedItems', 'blockedItems'];
  const totals = Object.fromEntries(fields.map((field) => [field, countItems(field)]));
  const summary = { seed: SEED, phoneCount: results.length, ...totals, ...countByEventName };
  process.stdout.write(`${JSON.stringify(summary)}\n`);
});

afterAll(() => backend?.stop());

declareDeliveryTests(() => results);

test('every failed submission has a reason', () => {
  const failedItems = results.flatMap((result) => result.failedItems);

  expect(failedItems.filter((item) => !item.error)).toEqual([]);
});

test('on a phone whose clock does not jump, no fault makes a valid submission fail', () => {
  const failedValidItems = results
    .filter((result) => !result.hasClockJumps)
    .flatMap(({ failedItems, invalidIds }) =>
      failedItems.filter((item) => !invalidIds.includes(item.id)),
    );

  expect(failedValidItems).toEqual([]);
});

test('no invalid submission is received', () => {
  const receivedInvalidItems = results.flatMap(({ receivedItems, invalidIds }) =>
    receivedItems.filter((item) => invalidIds.includes(item.id)),
  );

  expect(receivedInvalidItems).toEqual([]);
});
