/** The values of the disposal form, which holds weights and prices as the typed text. */
import { array, object, string, ValidationError } from 'yup';
import { listSpeciesBalances, PERSONAL_USE } from './disposal';
import { buildNumberSchema, weightSchema } from './fieldSchemas';
import { formatKg, sumExactly, toNumber } from './numbers';

const MAX_PRICE_AUD = 10_000_000;
const MAX_BUYER_NUMBER_LENGTH = 40;

export function buildLineValues(species, weightKg) {
  return { species, receiverId: '', weightKg: weightKg > 0 ? String(weightKg) : '', priceAud: '' };
}

/** Assigns the retained part of each species to personal use, in a line marked `isRetained`. */
export function buildInitialDisposalValues(landedWeights, retainedWeights) {
  const lines = [...landedWeights].flatMap(([species, landedKg]) => {
    const retainedKg = Math.min(retainedWeights.get(species) ?? 0, landedKg);
    return [
      buildLineValues(species, sumExactly([landedKg, -retainedKg])),
      { ...buildLineValues(species, retainedKg), receiverId: PERSONAL_USE, isRetained: true },
    ];
  });
  return { lines: lines.filter((line) => line.weightKg !== '') };
}

/** Converts `lineValues` to the API's lines. A weight that is not yet readable becomes 0. */
export function toDisposalLines(lineValues) {
  return lineValues.map(({ species, receiverId, weightKg, priceAud }) => ({
    species,
    receiverId,
    weightKg: toNumber(weightKg) ?? 0,
    priceAud: toNumber(priceAud),
  }));
}

const lineSchema = object({
  species: string().required(),
  receiverId: string()
    .required('disposal.errors.receiverRequired')
    .max(MAX_BUYER_NUMBER_LENGTH, 'disposal.errors.buyerNumberTooLong'),
  weightKg: weightSchema,
  priceAud: buildNumberSchema({ max: MAX_PRICE_AUD, isZeroAllowed: true }),
});

/** The error for a species over its landed weight stands on the last line of that species. */
export function buildDisposalSchema(landedWeights) {
  const linesSchema = array(lineSchema).test('landedWeight', (lineValues, { createError }) => {
    const speciesByIndex = lineValues.map((line) => line.species);
    const errors = listSpeciesBalances(landedWeights, toDisposalLines(lineValues))
      .filter(({ remainingKg }) => remainingKg < 0)
      .map(({ species, landedKg, assignedKg }) =>
        createError({
          path: `lines[${speciesByIndex.lastIndexOf(species)}].weightKg`,
          message: {
            key: 'disposal.errors.exceedsLanded',
            values: { assigned: formatKg(assignedKg), landed: formatKg(landedKg) },
          },
        }),
      );
    return errors.length === 0 || new ValidationError(errors);
  });
  return object({ lines: linesSchema });
}

export function buildDisposalSubmission(operation, values) {
  return {
    entityType: 'disposal_record',
    content: { operationId: operation.id, lines: toDisposalLines(values.lines) },
  };
}
