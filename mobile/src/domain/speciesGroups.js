import { getLoggedWeights, getNoticeWeights } from './operations';

const RECENT_OPERATION_COUNT = 3;
const NOTICE_KINDS = ['prior', 'emergency', 'weight', 'retained'];

function listCaughtCodes(operation) {
  return [
    ...getLoggedWeights(operation).keys(),
    ...getNoticeWeights(operation, NOTICE_KINDS).keys(),
  ];
}

/** Sorts `species` by name into groups, from the likeliest on `operation` to the least likely. */
export function groupSpeciesForTrip({ species, operation, operations, quotaUnits }) {
  const tripCodes = listCaughtCodes(operation);
  const recentCodes = operations
    .filter(({ fishery }) => fishery === operation.fishery)
    .slice(0, RECENT_OPERATION_COUNT)
    .flatMap(listCaughtCodes);
  const heldCategories = quotaUnits.map((unit) => unit.category);

  function getGroup({ caabCode, fisheries, quotaCategory }) {
    if (tripCodes.includes(caabCode)) return 'trip';
    if (recentCodes.includes(caabCode)) return 'recent';
    if (!fisheries.includes(operation.fishery)) return 'other';
    return heldCategories.includes(quotaCategory) ? 'quota' : 'fishery';
  }

  const speciesByGroup = { trip: [], recent: [], quota: [], fishery: [], other: [] };
  [...species]
    .sort((first, second) => first.commonName.localeCompare(second.commonName))
    .forEach((row) => speciesByGroup[getGroup(row)].push(row));
  return speciesByGroup;
}
