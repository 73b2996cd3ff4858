const THOUSANDTHS_OF_MINUTE_PER_DEGREE = 60_000;

function formatCoordinate(degrees, positiveHemisphere, negativeHemisphere) {
  // Rounding before the split carries 59.9999 minutes into the next degree.
  const thousandths = Math.round(Math.abs(degrees) * THOUSANDTHS_OF_MINUTE_PER_DEGREE);
  const wholeDegrees = Math.floor(thousandths / THOUSANDTHS_OF_MINUTE_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_OF_MINUTE_PER_DEGREE) / 1000;
  const hemisphere = degrees < 0 ? negativeHemisphere : positiveHemisphere;
  return `${wholeDegrees}° ${minutes.toFixed(3).padStart(6, '0')}′ ${hemisphere}`;
}

/** Returns degrees and decimal minutes, as in `16° 55.200′ S 145° 46.000′ E`. */
export function formatPosition({ lat, lon }) {
  return `${formatCoordinate(lat, 'N', 'S')} ${formatCoordinate(lon, 'E', 'W')}`;
}
