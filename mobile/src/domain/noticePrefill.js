/** What a quota notice form opens with. */
import { getUpcomingLandingTime } from './amendingNotice';
import { sumExactly } from './numbers';
import {
  findLatestSubmission,
  getLoggedWeights,
  getNoticeWeights,
  listCurrentSubmissions,
} from './operations';
import { DEBIT_KINDS, FORECAST_KINDS } from './quotaNotice';
import { sumWeightsBySpecies } from './submissions';
import { toIsoString } from './time';

/** Returns a Map of species code to the weight on the latest prior or emergency notice. */
export function getForecastWeights(operation) {
  const forecast = findLatestSubmission(listCurrentSubmissions(operation, FORECAST_KINDS));
  return sumWeightsBySpecies(forecast?.content.lines ?? []);
}

function listEstimates(weightsBySpecies, source) {
  return [...weightsBySpecies].map(([species, weightKg]) => [species, { weightKg, source }]);
}

/** Before the weighing, a prefilled retained notice would report the whole catch as retained. */
function isLeftUnweighed(species, operation) {
  return operation.status === 'landed' && !getNoticeWeights(operation, ['weight']).has(species);
}

/**
 * Returns `{ species, weightKg, source }` for what is on board and not yet reported. A forecast
 * prefers the log, which can be newer than the last forecast; the other kinds prefer the forecast.
 */
export function listPrefilledLines(kind, operation) {
  const logged = listEstimates(getLoggedWeights(operation), 'log');
  const forecast = listEstimates(getForecastWeights(operation), 'forecast');
  const estimates = new Map(
    FORECAST_KINDS.includes(kind) ? [...forecast, ...logged] : [...logged, ...forecast],
  );
  const reportedWeights = getNoticeWeights(operation, DEBIT_KINDS);
  return [...estimates]
    .map(([species, { weightKg, source }]) => ({
      species,
      source,
      weightKg: sumExactly([weightKg, -(reportedWeights.get(species) ?? 0)]),
    }))
    .filter(
      (line) =>
        line.weightKg > 0 && (kind !== 'retained' || isLeftUnweighed(line.species, operation)),
    );
}

/** An emergency notice can name another place without amending the operation's. */
function getDeclaredPlace(kind, operation) {
  const kinds = ['amending_notice', 'emergency', 'weight'];
  const latest = findLatestSubmission(listCurrentSubmissions(operation, kinds));
  return (kind !== 'prior' && latest?.content.landingPlace) || operation.landingPlace;
}

function toLineValues(lines) {
  return lines.map(({ species, weightKg }) => ({ species, weightKg: String(weightKg) }));
}

export function buildQuotaNoticeValues({ kind, operation, supersedesId }, nowMs) {
  const corrected = operation.submissions.find(({ id }) => id === supersedesId)?.content;
  return {
    nilCatch: false,
    lines: toLineValues(corrected?.lines ?? listPrefilledLines(kind, operation)),
    landingPlace: corrected?.landingPlace ?? getDeclaredPlace(kind, operation),
    expectedLandAt: getUpcomingLandingTime(operation, nowMs),
    landedAt: corrected?.landedAt ?? operation.landedAt ?? toIsoString(nowMs),
    reason: '',
  };
}

/** Returns the retained weights of `operation`, and of the boat's trip before it. */
export function getRecentlyRetainedWeights(operation, operations) {
  const boatOperations = operations.filter(({ vesselId }) => vesselId === operation.vesselId);
  const previousOperation =
    boatOperations[boatOperations.findIndex(({ id }) => id === operation.id) + 1];
  return {
    thisTrip: getNoticeWeights(operation, ['retained']),
    lastTrip: previousOperation ? getNoticeWeights(previousOperation, ['retained']) : new Map(),
  };
}
