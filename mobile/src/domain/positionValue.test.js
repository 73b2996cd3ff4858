import fc from 'fast-check';
import {
  EMPTY_POSITION_VALUE,
  parseCoordinate,
  positionSchema,
  toPosition,
  toPositionValue,
} from './positionValue';

const VALID_VALUE = toPositionValue({ lat: -16.92, lon: 145.78 });

test('any position survives format and parse to within 0.001 minute', () => {
  const buildDegrees = (max) =>
    fc.oneof(
      fc.double({ min: -max, max, noNaN: true }),
      // Doubles cluster around zero, so these cover the range evenly.
      fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((units) => units / 1e7),
    );

  fc.assert(
    fc.property(buildDegrees(90), buildDegrees(180), (lat, lon) => {
      const parsed = toPosition(toPositionValue({ lat, lon }));

      expect(Math.abs(parsed.lat - lat) * 60).toBeLessThanOrEqual(0.001);
      expect(Math.abs(parsed.lon - lon) * 60).toBeLessThanOrEqual(0.001);
    }),
    { seed: 20260310, numRuns: 5000 },
  );
});

test.each([
  ['16', '55.200', 'S', -16.92],
  ['16', '55,200', 'S', -16.92],
  [' 016° ', '55.2′', 'S', -16.92],
  ['16', '30.', 'N', 16.5],
  ['0', '30', 'S', -0.5],
])('latitude "%s" "%s" %s is %d', (degrees, minutes, hemisphere, expected) => {
  expect(parseCoordinate({ degrees, minutes, hemisphere }, 'lat')).toEqual({ value: expected });
});

test.each([
  ['lat', { degrees: '91' }, 'lat.degrees'],
  ['lat', { degrees: '16.92' }, 'lat.degrees'],
  ['lat', { degrees: '-16' }, 'lat.degrees'],
  ['lat', { minutes: '60' }, 'lat.minutes'],
  ['lat', { minutes: '' }, 'lat.minutes'],
  ['lat', { minutes: '55 12' }, 'lat.minutes'],
  ['lat', { degrees: '90' }, 'lat.range'],
  ['lon', { degrees: '181' }, 'lon.degrees'],
])('%s with %j is refused as %s', (axis, parts, expectedKey) => {
  const value = { ...VALID_VALUE, [axis]: { ...VALID_VALUE[axis], ...parts } };

  expect(() => positionSchema.validateSync(value)).toThrow(`position.errors.${expectedKey}`);
});

test('an empty position is refused as missing', () => {
  expect(() => positionSchema.validateSync(EMPTY_POSITION_VALUE)).toThrow('errors.required');
});

test('an incomplete value has no position', () => {
  expect(toPosition({ ...VALID_VALUE, lon: EMPTY_POSITION_VALUE.lon })).toBeNull();
});
