/** The rules of the catch disposal record. A `line` has `species`, `weightKg` and `receiverId`. */
import { sumExactly } from './numbers';
import { getLoggedWeights, getNoticeWeights, listCurrentSubmissions } from './operations';
import { isQuotaSpecies } from './quota';
import { sumWeightsBySpecies } from './submissions';

export const PERSONAL_USE = 'personal_use';

/**
 * Returns a Map of species code to landed weight: the weight and retained notices of a species
 * that was weighed, and the log total of any other.
 */
export function getLandedWeights(operation) {
  const noticeWeights = getNoticeWeights(operation, ['weight', 'retained']);
  const landedWeights = getLoggedWeights(operation);
  for (const species of getNoticeWeights(operation, ['weight']).keys()) {
    landedWeights.set(species, noticeWeights.get(species));
  }
  return landedWeights;
}

/** Returns a Map of species code to the weight on retained fish notices. */
export function getRetainedWeights(operation) {
  return getNoticeWeights(operation, ['retained']);
}

/** Returns the retained species that have no landed weight, and so cannot be on the record. */
export function listRetainedOnlyLines(operation) {
  const landedWeights = getLandedWeights(operation);
  return [...getRetainedWeights(operation)]
    .filter(([species]) => !landedWeights.has(species))
    .map(([species, weightKg]) => ({ species, weightKg }));
}

/** Returns the balance of each landed or assigned species. A negative `remainingKg` is refused. */
export function listSpeciesBalances(landedWeights, lines) {
  const assignedWeights = sumWeightsBySpecies(lines);
  return [...new Set([...landedWeights.keys(), ...assignedWeights.keys()])].map((species) => {
    const landedKg = landedWeights.get(species) ?? 0;
    const assignedKg = assignedWeights.get(species) ?? 0;
    return { species, landedKg, assignedKg, remainingKg: sumExactly([landedKg, -assignedKg]) };
  });
}

/** Returns the logged species that need a weight or retained notice and are on none. */
export function listUnreportedQuotaSpecies(operation, reference) {
  const noticeWeights = getNoticeWeights(operation, ['weight', 'retained']);
  return [...getLoggedWeights(operation).keys()].filter(
    (species) =>
      isQuotaSpecies(species, operation.fishery, reference) && !noticeWeights.has(species),
  );
}

/** Returns each buyer that `lines` name, once, in the order of their first line. */
export function listBuyerNumbers(lines) {
  const receiverIds = new Set(lines.map((line) => line.receiverId));
  return [...receiverIds].filter((receiverId) => receiverId !== PERSONAL_USE);
}

/** Returns the buyer numbers on the disposal records of `operations`, which are newest first. */
export function listRecentBuyerNumbers(operations) {
  const records = operations.flatMap((item) => listCurrentSubmissions(item, ['disposal_record']));
  return listBuyerNumbers(records.flatMap((record) => record.content.lines));
}

/** Returns `text` as the register holds numbers, or null for a name, which has no digit. */
export function parseBuyerNumber(text) {
  return /\d/.test(text) ? text.trim().toUpperCase() : null;
}
