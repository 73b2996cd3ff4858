import { buildSubmission, buildWeightContent } from '../../test/builders';
import { EMPTY_FILTERS, filtersSchema, findNextToReview, isRoutine, toInboxParams } from './inbox';

describe('toInboxParams', () => {
  test('omits unset filters and blank search text', () => {
    expect(toInboxParams(EMPTY_FILTERS, '  ')).toEqual({});
  });

  test.each([
    ['weight', { kind: 'weight' }],
    ['tep_report', { entityType: 'tep_report' }],
  ])('maps the kind %s to its parameter', (kind, expectedParams) => {
    expect(toInboxParams({ ...EMPTY_FILTERS, kind }, '')).toEqual(expectedParams);
  });
});

describe('findNextToReview', () => {
  const [newest, middle, oldest] = ['09', '08', '07'].map((hour) => ({
    id: hour,
    state: 'received',
    receivedAt: `2027-03-10T${hour}:00:00Z`,
  }));

  test('returns the next older one when the current one has left the list', () => {
    expect(findNextToReview([newest, oldest], middle)).toBe(oldest);
  });

  test('skips one that is already reviewed', () => {
    expect(findNextToReview([newest, { ...middle, state: 'queried' }, oldest], newest)).toBe(
      oldest,
    );
  });

  test('returns the newest after the oldest', () => {
    expect(findNextToReview([newest, middle, oldest], oldest)).toBe(newest);
  });

  test('returns undefined when only the current one is left', () => {
    expect(findNextToReview([middle], middle)).toBeUndefined();
  });
});

test.each([
  ['', '2027-03-10', true],
  ['2027-03-10', '', true],
  ['2027-03-10', '2027-03-10', true],
  ['2027-03-11', '2027-03-10', false],
])('the date range "%s" to "%s" is valid: %s', (receivedFrom, receivedTo, isValid) => {
  expect(filtersSchema.isValidSync({ receivedFrom, receivedTo })).toBe(isValid);
});

test.each([
  ['an unflagged notice', {}, {}, true],
  ['a flagged notice', {}, { flags: ['over_quota'] }, false],
  ['an emergency notice', { kind: 'emergency' }, {}, false],
  ['a notice with a reply', {}, { events: [{ kind: 'queried' }, { kind: 'replied' }] }, false],
  ['a queried notice', {}, { state: 'queried' }, false],
])('isRoutine of %s', (_name, content, fields, expected) => {
  expect(isRoutine(buildSubmission('quota_notice', buildWeightContent(250, content), fields))).toBe(
    expected,
  );
});
