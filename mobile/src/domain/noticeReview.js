/** What the review step says about each line of a quota notice. */
import { getForecastWeights } from './noticePrefill';
import { sumExactly } from './numbers';
import { getLoggedWeights, listCurrentSubmissions } from './operations';
import { coversDate, getCountedDate, getReportedChange, isQuotaSpecies } from './quota';
import { DEBIT_KINDS } from './quotaNotice';
import { sumLineWeights } from './submissions';

const SUSPECT_FACTOR = 2;

/** Returns the weight of `species` on the trip's other notices of `kinds`. */
function getOtherNoticesKg(notice, operation, species, kinds) {
  const lines = listCurrentSubmissions(operation, kinds)
    .filter(({ id }) => id !== notice.id && id !== notice.content.supersedesId)
    .flatMap(({ content }) => content.lines);
  return sumLineWeights(lines.filter((line) => line.species === species));
}

function findEstimateWarning(notice, operation, { species, weightKg }) {
  const totalKg = sumExactly([
    weightKg,
    getOtherNoticesKg(notice, operation, species, DEBIT_KINDS),
  ]);
  const estimates = [
    { source: 'log', estimateKg: getLoggedWeights(operation).get(species) },
    { source: 'forecast', estimateKg: getForecastWeights(operation).get(species) },
  ];
  for (const { source, estimateKg } of estimates.filter((estimate) => estimate.estimateKg)) {
    if (totalKg >= estimateKg * SUSPECT_FACTOR) {
      return {
        type: 'muchMore',
        source,
        weightKg: estimateKg,
        factor: Math.floor(totalKg / estimateKg),
      };
    }
    // Retained fish is normally a small part of the catch.
    if (notice.content.kind !== 'retained' && totalKg * SUSPECT_FACTOR <= estimateKg) {
      return { type: 'muchLess', source, weightKg: estimateKg };
    }
  }
  return null;
}

function findRepeatWarning(notice, operation, { species }) {
  const weighedKg = getOtherNoticesKg(notice, operation, species, ['weight']);
  return weighedKg > 0 ? { type: 'alreadyWeighed', weightKg: weighedKg } : null;
}

/** Returns the effect of the whole notice on the unit of `species`, or null if there is no unit. */
function getQuotaEffect(notice, species, { units, lookups }) {
  const category = lookups.findSpecies(species)?.quotaCategory;
  const countedDate = getCountedDate(notice, lookups.findSubmission);
  const unit = units.find(
    (candidate) => candidate.category === category && coversDate(candidate, countedDate),
  );
  if (!unit) return null;
  const changeKg = sumExactly([unit.waitingKg, getReportedChange(notice, unit, lookups)]);
  return { unit, changeKg, remainingKg: sumExactly([unit.availableKg, -changeKg]) };
}

/** Returns each line of `notice` with its `quotaEffect`, `needsQuota` and `warnings`. */
export function reviewNoticeLines(notice, { operation, quota, reference }) {
  return notice.content.lines.map((line) => ({
    ...line,
    quotaEffect: getQuotaEffect(notice, line.species, quota),
    needsQuota: isQuotaSpecies(line.species, operation.fishery, reference),
    warnings: [findRepeatWarning, findEstimateWarning]
      .map((findWarning) => findWarning(notice, operation, line))
      .filter(Boolean),
  }));
}
