/**
 * The value of a `PositionField`: the typed text of `lat` and `lon`, and `fix`, which is
 * `{ accuracyMetres, takenAt }` while the text is an unedited GPS fix and null otherwise.
 */
import { mixed } from 'yup';
import { AXES, MINUTES_PER_DEGREE, splitCoordinate } from './position';
import { MS_PER_MINUTE, toBrisbaneDate, toMs } from './time';

const MAX_FIX_OFFSET_MS = 10 * MS_PER_MINUTE;
const DEGREES_PATTERN = /^(\d+)\s*°?$/;
// Minutes are under 60, so `55,200` is not ambiguous here as it is for a weight.
const MINUTES_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*['′’]?$/;

export const EMPTY_POSITION_VALUE = {
  lat: { degrees: '', minutes: '', hemisphere: 'S' },
  lon: { degrees: '', minutes: '', hemisphere: 'E' },
  fix: null,
};

/** Returns the field value that shows `position`. */
export function toPositionValue({ lat, lon }, fix = null) {
  return { lat: splitCoordinate(lat, 'lat'), lon: splitCoordinate(lon, 'lon'), fix };
}

export function isPositionValueEmpty({ lat, lon }) {
  return [lat.degrees, lat.minutes, lon.degrees, lon.minutes].every((text) => text.trim() === '');
}

/** Returns the part of `value` that the fisher typed, which is nothing for a GPS fix. */
export function getTypedPositionValue(value) {
  return value.fix ? EMPTY_POSITION_VALUE : value;
}

/** Returns whether `fix` is from another time than the instant `at`, or the calendar `date`. */
export function isFixFromOtherTime({ takenAt }, { at, date }) {
  if (date) return toBrisbaneDate(takenAt) !== date;
  return Math.abs(toMs(takenAt) - toMs(at)) > MAX_FIX_OFFSET_MS;
}

function readNumber(text, pattern) {
  const match = pattern.exec(text.trim());
  return match ? Number(match[1].replace(',', '.')) : null;
}

/** @returns {{ value: number } | { invalidPart: 'degrees' | 'minutes', error: string }} */
export function parseCoordinate(parts, axis) {
  const { maxDegrees, negativeHemisphere } = AXES[axis];
  const degrees = readNumber(parts.degrees, DEGREES_PATTERN);
  if (degrees === null || degrees > maxDegrees) return { invalidPart: 'degrees', error: 'degrees' };
  const minutes = readNumber(parts.minutes, MINUTES_PATTERN);
  if (minutes === null || minutes >= MINUTES_PER_DEGREE) {
    return { invalidPart: 'minutes', error: 'minutes' };
  }
  // Six places are about 0.1 m, and drop the division's rounding noise.
  const magnitude = Number((degrees + minutes / MINUTES_PER_DEGREE).toFixed(6));
  if (magnitude > maxDegrees) return { invalidPart: 'minutes', error: 'range' };
  return { value: parts.hemisphere === negativeHemisphere ? -magnitude : magnitude };
}

/** Returns `{ lat, lon }`, or null if `value` is incomplete or invalid. */
export function toPosition(value) {
  const { value: lat } = parseCoordinate(value.lat, 'lat');
  const { value: lon } = parseCoordinate(value.lon, 'lon');
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function findErrorKey(value) {
  if (isPositionValueEmpty(value)) return 'position.errors.required';
  for (const axis of Object.keys(AXES)) {
    const { error } = parseCoordinate(value[axis], axis);
    if (error) return `position.errors.${axis}.${error}`;
  }
  return null;
}

export const positionSchema = mixed().test('position', (value, { createError }) => {
  const message = findErrorKey(value);
  return message ? createError({ message }) : true;
});
