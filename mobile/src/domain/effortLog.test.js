import effortDateCases from '../../../rule-cases/effortDates.json';
import { buildOperationReply, CORAL_TROUT, REDTHROAT_EMPEROR } from '../../test/builders';
import { addEffortDay, addNoFishingDay } from '../../test/logbookBuilders';
import {
  findPreviousFishingDay,
  getNextLogDate,
  isWithinOperationDates,
  listCatchTotals,
  listLogRows,
  listMissingDates,
} from './effortLog';
import { toMs } from './time';

const NOW_MS = toMs('2027-03-12T12:00:00+10:00');

function buildMarchOperation() {
  return buildOperationReply({ departAt: '2027-03-10T05:00:00+10:00' });
}

test.each(effortDateCases)('$name', ({ date, departAt, landedAt, now, isAllowed }) => {
  expect(isWithinOperationDates(date, { departAt, landedAt }, toMs(now))).toBe(isAllowed);
});

test('a date with no entry is missing', () => {
  const operation = buildMarchOperation();
  addNoFishingDay(operation, '2027-03-11');

  expect(listMissingDates(operation, NOW_MS)).toEqual(['2027-03-10', '2027-03-12']);
});

test('a date whose only entry failed is missing', () => {
  const operation = buildMarchOperation();
  addEffortDay(operation, '2027-03-10', {}, { state: 'failed' });

  expect(listMissingDates(operation, NOW_MS)).toContain('2027-03-10');
});

test('no date is missing before the departure', () => {
  expect(listMissingDates(buildMarchOperation(), toMs('2027-03-08T12:00:00+10:00'))).toEqual([]);
});

test('the next date to log is the oldest missing one', () => {
  const operation = buildMarchOperation();
  addEffortDay(operation, '2027-03-10');

  expect(getNextLogDate(operation, NOW_MS)).toBe('2027-03-11');
});

test('a day that was logged after the landing date keeps its row', () => {
  const operation = { ...buildMarchOperation(), landedAt: '2027-03-10T18:00:00+10:00' };
  addEffortDay(operation, '2027-03-12');

  expect(listLogRows(operation, NOW_MS).map((row) => row.dayNumber)).toEqual([3, 1]);
});

test('the previous fishing day skips a day with no fishing', () => {
  const operation = buildMarchOperation();
  const fishingDay = addEffortDay(operation, '2027-03-10');
  addNoFishingDay(operation, '2027-03-11');

  expect(findPreviousFishingDay([operation], '2027-03-12')).toBe(fishingDay);
});

test('totals count only the latest version of a day', () => {
  const operation = buildMarchOperation();
  addEffortDay(operation, '2027-03-10');
  addEffortDay(operation, '2027-03-11');
  addEffortDay(operation, '2027-03-11', {
    catch: [{ species: CORAL_TROUT, count: 5, weightKg: 7.5 }],
  });

  expect(listCatchTotals(operation)).toEqual([
    { species: CORAL_TROUT, count: 85, weightKg: 107.5 },
  ]);
});

test('a total has no count when one of its days has none', () => {
  const operation = buildMarchOperation();
  const line = { species: REDTHROAT_EMPEROR, weightKg: 10 };
  addEffortDay(operation, '2027-03-10', { catch: [{ ...line, count: 9 }] });
  addEffortDay(operation, '2027-03-11', { catch: [{ ...line, count: null }] });

  expect(listCatchTotals(operation)[0].count).toBeNull();
});
