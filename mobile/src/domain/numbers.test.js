import { formatKg, parseDecimal, sumExactly } from './numbers';

test.each([
  ['7,5', 7.5],
  ['12,50', 12.5],
  ['1 250', 1250],
  ['1,250.5', 1250.5],
  ['1,250,000', 1_250_000],
  ['145.', 145],
  ['145.7', 145.7],
  ['.5', 0.5],
  [' 250 ', 250],
])('%j is read as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test('one comma before three digits is ambiguous', () => {
  expect(parseDecimal('1,250')).toEqual({ error: 'ambiguous' });
});

test.each(['', 'abc', '-5', '1.2.3', '1.250,5', '1e3'])('%j is invalid', (text) => {
  expect(parseDecimal(text)).toEqual({ error: 'invalid' });
});

test('a sum has no floating point error', () => {
  expect(sumExactly([1.1, 2.2])).toBe(3.3);
});

test('a negative weight has a minus sign and a thousands separator', () => {
  expect(formatKg(-1900)).toBe('−1,900 kg');
});
