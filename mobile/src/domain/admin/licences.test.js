import { listFinancialYearEnds, suggestRenewedExpiry } from './licences';

test.each([
  ['2027-06-29', ['2027-06-30', '2028-06-30']],
  ['2027-06-30', ['2028-06-30', '2029-06-30']],
])('the financial year ends after %s are %j', (today, expectedDates) => {
  expect(listFinancialYearEnds(today)).toEqual(expectedDates);
});

test.each([
  ['a current licence runs on from its expiry', '2027-06-30', '2028-06-30'],
  ['an expired licence runs from today', '2025-06-30', '2028-01-11'],
  ['29 February becomes 28 February', '2028-02-29', '2029-02-28'],
])('on renewal, %s', (_name, expiry, expectedExpiry) => {
  expect(suggestRenewedExpiry(expiry, '2027-01-11')).toBe(expectedExpiry);
});
