import { toPositionValue } from './positionValue';
import { buildTepReportSchema, buildTepReportValues, NO_OPERATION } from './tepReport';
import { toMs } from './time';

const NOW_MS = toMs('2027-03-10T02:00:00Z');
const OPEN_OPERATIONS = [
  { id: 'landed-trip', status: 'landed' },
  { id: 'active-trip', status: 'active' },
];
const VALID_VALUES = {
  animal: { speciesId: null, group: 'turtle' },
  count: '2',
  interaction: 'caught',
  condition: 'alive',
  at: '2027-03-10T02:00:00Z',
  position: toPositionValue({ lat: -19.5, lon: 148.5 }),
  operationId: 'active-trip',
};

test.each([
  ['the named trip', 'landed-trip', OPEN_OPERATIONS, 'landed-trip'],
  ['the active trip', undefined, OPEN_OPERATIONS, 'active-trip'],
  ['no trip when none is active', undefined, OPEN_OPERATIONS.slice(0, 1), NO_OPERATION],
])('a new report starts with %s', (_name, operationId, openOperations, expectedId) => {
  const values = buildTepReportValues({ operationId, openOperations, nowMs: NOW_MS });

  expect(values.operationId).toBe(expectedId);
});

test.each([
  [{ count: '1.5' }, 'fields.errors.notWhole'],
  [{ count: '0' }, 'fields.errors.zero'],
  [{ at: '2027-03-10T02:01:00Z' }, 'tep.report.errors.futureTime'],
  [{ operationId: 'closed-trip' }, 'tep.report.errors.closedTrip'],
])('%j is refused', (changes, expectedMessage) => {
  const schema = buildTepReportSchema(NOW_MS, OPEN_OPERATIONS);

  expect(() => schema.validateSync({ ...VALID_VALUES, ...changes })).toThrow(expectedMessage);
});
