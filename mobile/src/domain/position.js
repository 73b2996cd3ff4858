/** @typedef {{ lat: number, lon: number }} Position Decimal degrees; south and west are negative. */
import { MS_PER_HOUR, MS_PER_MINUTE, toMs } from './time';

export const MINUTES_PER_DEGREE = 60;
const THOUSANDTHS_OF_MINUTE_PER_DEGREE = 60_000;

export const AXES = {
  lat: { maxDegrees: 90, positiveHemisphere: 'N', negativeHemisphere: 'S' },
  lon: { maxDegrees: 180, positiveHemisphere: 'E', negativeHemisphere: 'W' },
};

// From the Gulf of Carpentaria and Torres Strait to the outer Coral Sea banks, with a margin.
const QUEENSLAND_BOUNDS = { minLat: -30, maxLat: -8.5, minLon: 136.5, maxLon: 157 };
const EARTH_RADIUS_NAUTICAL_MILES = 3440;
const MAX_SPEED_KNOTS = 40;
// Allows for a position and a time that were both rounded by hand.
const DISTANCE_TOLERANCE_NAUTICAL_MILES = 5;
const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/** Returns the text of each part, as in `{ degrees: '16', minutes: '55.200', hemisphere: 'S' }`. */
export function splitCoordinate(decimalDegrees, axis) {
  // Rounding before the split carries 59.9999 minutes into the next degree.
  const thousandths = Math.round(Math.abs(decimalDegrees) * THOUSANDTHS_OF_MINUTE_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_OF_MINUTE_PER_DEGREE) / 1000;
  return {
    degrees: String(Math.floor(thousandths / THOUSANDTHS_OF_MINUTE_PER_DEGREE)),
    minutes: minutes.toFixed(3).padStart(6, '0'),
    hemisphere: decimalDegrees < 0 ? AXES[axis].negativeHemisphere : AXES[axis].positiveHemisphere,
  };
}

export function formatCoordinate(decimalDegrees, axis) {
  const { degrees, minutes, hemisphere } = splitCoordinate(decimalDegrees, axis);
  return `${degrees}° ${minutes}′ ${hemisphere}`;
}

/** Returns degrees and decimal minutes, as in `16° 55.200′ S 145° 46.000′ E`. */
export function formatPosition({ lat, lon }, separator = ' ') {
  return [formatCoordinate(lat, 'lat'), formatCoordinate(lon, 'lon')].join(separator);
}

export function isFixFresh(takenAtMs, nowMs) {
  return nowMs - takenAtMs <= MAX_FIX_AGE_MS;
}

export function isNearQueensland({ lat, lon }) {
  const { minLat, maxLat, minLon, maxLon } = QUEENSLAND_BOUNDS;
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceNauticalMiles(from, to) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const getHaversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    getHaversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * getHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_NAUTICAL_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns whether a fishing boat can travel between two positions, each with its time `at`. */
export function isReachable(from, to) {
  const hours = Math.abs(toMs(to.at) - toMs(from.at)) / MS_PER_HOUR;
  const maxDistance = hours * MAX_SPEED_KNOTS + DISTANCE_TOLERANCE_NAUTICAL_MILES;
  return getDistanceNauticalMiles(from, to) <= maxDistance;
}
