import landedWeightCases from '../../../rule-cases/landedWeight.json';
import { addSubmission, buildOperationReply, buildWeightContent } from '../../test/builders';
import { addEffortDay, buildDisposalLine } from '../../test/logbookBuilders';
import bundledReference from '../config/bundledReference.json';
import {
  getLandedWeights,
  listRecentBuyerNumbers,
  listSpeciesBalances,
  listUnreportedQuotaSpecies,
  PERSONAL_USE,
} from './disposal';
import { indexReference } from './reference';

const BLUE_SWIMMER_CRAB = '28911005';

test.each(landedWeightCases)(
  '$name',
  ({ weighed, retained, logged, disposed, exceededSpecies }) => {
    const operation = buildOperationReply();
    addEffortDay(operation, '2027-03-10', { catch: logged });
    addSubmission(operation, 'quota_notice', { kind: 'retained', lines: retained });
    addSubmission(operation, 'quota_notice', { kind: 'weight', lines: weighed });

    const balances = listSpeciesBalances(getLandedWeights(operation), disposed);

    const exceededBalances = balances.filter(({ remainingKg }) => remainingKg < 0);
    expect(exceededBalances.map(({ species }) => species)).toEqual(exceededSpecies);
  },
);

test('a corrected weight notice lands only its correction', () => {
  const operation = buildOperationReply();
  const { id } = addSubmission(operation, 'quota_notice', buildWeightContent(2500));
  addSubmission(operation, 'quota_notice', buildWeightContent(250, { supersedesId: id }));

  expect([...getLandedWeights(operation).values()]).toEqual([250]);
});

test.each([
  ['crab', [BLUE_SWIMMER_CRAB]],
  ['trawl', []],
])('in the %s fishery, the logged species that need a notice are %j', (fishery, expected) => {
  const operation = { ...buildOperationReply(), fishery };
  addEffortDay(operation, '2027-03-10', { catch: [{ species: BLUE_SWIMMER_CRAB, weightKg: 5 }] });

  expect(listUnreportedQuotaSpecies(operation, indexReference(bundledReference))).toEqual(expected);
});

test('recent buyers are listed once, newest first, without personal use', () => {
  const operations = [
    ['B2', PERSONAL_USE],
    ['B1', 'B2'],
  ].map((receiverIds) => {
    const operation = buildOperationReply();
    const lines = receiverIds.map((receiverId) => buildDisposalLine(receiverId, 1));
    addSubmission(operation, 'disposal_record', { lines });
    return operation;
  });

  expect(listRecentBuyerNumbers(operations)).toEqual(['B2', 'B1']);
});
