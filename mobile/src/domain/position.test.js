import {
  formatCoordinate,
  formatPosition,
  getDistanceNauticalMiles,
  isFixFresh,
  isNearQueensland,
  isReachable,
} from './position';
import { MS_PER_HOUR, MS_PER_MINUTE } from './time';

test('a position is shown in degrees and decimal minutes', () => {
  expect(formatPosition({ lat: -16.92, lon: 145.1 })).toBe('16° 55.200′ S 145° 06.000′ E');
});

test('minutes that round to 60 carry into the degrees', () => {
  expect(formatCoordinate(-16.9999999, 'lat')).toBe('17° 00.000′ S');
});

test('a minute of latitude is a nautical mile', () => {
  const distance = getDistanceNauticalMiles({ lat: -19, lon: 148 }, { lat: -20, lon: 148 });

  expect(distance).toBeCloseTo(60, 0);
});

test.each([
  ['Karumba', { lat: -17.48, lon: 140.83 }, true],
  ['Saibai Island', { lat: -9.38, lon: 142.62 }, true],
  ['Cato Reef', { lat: -23.25, lon: 155.53 }, true],
  ['Cairns with the wrong hemisphere', { lat: 16.92, lon: 145.78 }, false],
  ['Cairns with a digit missing', { lat: -16.92, lon: 14.78 }, false],
])('%s is near Queensland: %j gives %s', (_name, position, expected) => {
  expect(isNearQueensland(position)).toBe(expected);
});

test.each([
  [1, false],
  [6, true],
])('60 miles in %d hours is reachable: %s', (hours, expected) => {
  const from = { lat: -19, lon: 148, at: 0 };

  expect(isReachable(from, { lat: -20, lon: 148, at: hours * MS_PER_HOUR })).toBe(expected);
});

test.each([
  [2 * MS_PER_MINUTE, true],
  [2 * MS_PER_MINUTE + 1, false],
])('a fix that is %d ms old is fresh: %s', (ageMs, expected) => {
  expect(isFixFresh(0, ageMs)).toBe(expected);
});
