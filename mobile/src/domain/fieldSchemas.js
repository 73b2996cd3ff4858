/**
 * Schemas of the fields that several forms have. A form holds numbers as the typed text.
 * A message is an i18next key, or `{ key, values }`.
 */
import { array, object, string } from 'yup';
import { formatNumber, parseDecimal, toNumber } from './numbers';

const MAX_LINE_WEIGHT_KG = 100_000;
export const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 1000;

function findNumberError(text, { max, decimalPlaces = 2, isZeroAllowed = false }) {
  const { value, error } = parseDecimal(text);
  if (error === 'ambiguous') {
    const values = { whole: text.replace(',', ''), decimal: Number(text.replace(',', '.')) };
    return { key: 'fields.errors.ambiguousNumber', values };
  }
  if (error) return 'fields.errors.invalidNumber';
  if (value === 0 && !isZeroAllowed) return 'fields.errors.zero';
  if (value > max) return { key: 'fields.errors.tooLarge', values: { max: formatNumber(max) } };
  if (Number(value.toFixed(decimalPlaces)) === value) return null;
  return decimalPlaces === 0
    ? 'fields.errors.notWhole'
    : { key: 'fields.errors.tooPrecise', values: { decimalPlaces } };
}

/**
 * Returns the schema of a typed number. Empty text passes unless `.required()` is added.
 * @param {{ max: number, decimalPlaces?: number, isZeroAllowed?: boolean }} limits
 */
export function buildNumberSchema(limits) {
  return string()
    .trim()
    .test('number', (text, { createError }) => {
      const message = text ? findNumberError(text, limits) : null;
      return message ? createError({ message }) : true;
    });
}

function buildTextSchema(maxLength) {
  const message = { key: 'fields.errors.tooLong', values: { max: formatNumber(maxLength) } };
  return string().trim().max(maxLength, message);
}

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH);
export const noteSchema = buildTextSchema(MAX_NOTE_LENGTH);
export const emailSchema = string()
  .trim()
  .required('fields.errors.emailRequired')
  .email('fields.errors.invalidEmail');
export const landingPlaceSchema = nameSchema.required('fields.errors.landingPlaceRequired');
export const instantSchema = string().required('fields.errors.timeRequired');
export const weightSchema = buildNumberSchema({ max: MAX_LINE_WEIGHT_KG }).required(
  'fields.errors.weightRequired',
);
export const weightLinesSchema = array(
  object({ species: string().required(), weightKg: weightSchema }),
);

/** Converts the values of a `WeightLinesField` to the API's lines. */
export function toWeightLines(lineValues) {
  return lineValues.map((line) => ({ species: line.species, weightKg: toNumber(line.weightKg) }));
}
