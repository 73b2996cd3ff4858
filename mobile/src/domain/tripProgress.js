/** How far a trip's reporting has come, and what the fisher should do next. */
import { getPriorDeadlineMs } from './deadlines';
import { getLoggedWeights, listCurrentSubmissions } from './operations';
import { isQuotaSpecies } from './quota';
import { FORECAST_KINDS } from './quotaNotice';
import { isReceived } from './submissions';

const KINDS_BY_STEP = {
  preTrip: ['pre_trip_notice'],
  prior: FORECAST_KINDS,
  weight: ['weight'],
  disposal: ['disposal_record'],
};

function getStepState(submissions) {
  if (submissions.length === 0) return 'todo';
  return submissions.every(isReceived) ? 'received' : 'unsent';
}

/** Returns the four steps, each with the `state` `todo`, `unsent` or `received`. */
export function listTripSteps(operation) {
  return Object.entries(KINDS_BY_STEP).map(([name, kinds]) => ({
    name,
    state: getStepState(listCurrentSubmissions(operation, kinds)),
  }));
}

/** A prior notice is outstanding until one is lodged, unless the log has no quota species. */
function isPriorOutstanding(operation, reference) {
  if (listCurrentSubmissions(operation, FORECAST_KINDS).length > 0) return false;
  const loggedSpecies = [...getLoggedWeights(operation).keys()];
  return (
    loggedSpecies.length === 0 ||
    loggedSpecies.some((species) => isQuotaSpecies(species, operation.fishery, reference))
  );
}

/**
 * Returns the next step of an open operation. `deadlineMs` is set for a prior notice when the
 * landing time is known.
 * @returns {{ step: 'fixPreTrip' | 'prior' | 'weight' | 'disposal', deadlineMs?: number }}
 */
export function getNextAction(operation, reference) {
  if (operation.preTripNotice.state === 'failed') return { step: 'fixPreTrip' };
  if (operation.status === 'landed') return { step: 'disposal' };
  if (!isPriorOutstanding(operation, reference)) return { step: 'weight' };
  const { expectedLandAt } = operation;
  return {
    step: 'prior',
    deadlineMs: expectedLandAt ? getPriorDeadlineMs(expectedLandAt) : undefined,
  };
}

/** A trip whose pre-trip notice failed stays open, whatever was recorded after it. */
export function listOpenOperations(operations) {
  return operations.filter(
    ({ status, preTripNotice }) => status !== 'closed' || preTripNotice.state === 'failed',
  );
}
