/** The values of the effort day form, which holds numbers as the typed text. */
import { array, object, string } from 'yup';
import { findEffortDay, isWithinOperationDates } from './effortLog';
import { buildNumberSchema, nameSchema, noteSchema, weightSchema } from './fieldSchemas';
import { toNumber } from './numbers';
import { EMPTY_POSITION_VALUE, positionSchema, toPosition, toPositionValue } from './positionValue';

export const EFFORT_UNITS = ['net_hours', 'hooks', 'pots', 'shots', 'diver_hours'];
const FRACTIONAL_EFFORT_UNITS = ['net_hours', 'diver_hours'];
const MAX_EFFORT_VALUE = 100_000;
const MAX_CATCH_COUNT = 1_000_000;

function toText(number) {
  return String(number ?? '');
}

function toFishingValues(content) {
  return {
    position: toPositionValue(content),
    gear: content.gear,
    effortValue: toText(content.effortValue),
    effortUnit: content.effortUnit,
    catch: content.catch.map(({ species, count, weightKg }) => ({
      species,
      count: toText(count),
      weightKg: toText(weightKg),
    })),
  };
}

/** Returns the entry of `date` if it has one, and otherwise the gear and unit of `symbol`. */
export function buildEffortDayValues(operation, symbol, date) {
  const presetValues = {
    date,
    activity: 'fishing',
    position: EMPTY_POSITION_VALUE,
    gear: symbol?.gear[0] ?? '',
    effortValue: '',
    effortUnit: symbol?.effortUnit ?? '',
    catch: [],
    noFishingReason: '',
  };
  const content = findEffortDay(operation, date)?.content;
  if (!content) return presetValues;
  if (!content.noFishingReason) return { ...presetValues, ...toFishingValues(content) };
  return { ...presetValues, activity: 'no_fishing', noFishingReason: content.noFishingReason };
}

/**
 * Returns the values that repeat the fishing day `content`. It keeps a position and catch lines
 * that are already in `values`, and copies no weight or count, as those differ every day.
 */
export function buildRepeatedDayValues(values, content) {
  const repeatedValues = toFishingValues(content);
  const addedLines = repeatedValues.catch
    .filter(({ species }) => !values.catch.some((line) => line.species === species))
    .map(({ species }) => ({ species, count: '', weightKg: '' }));
  return {
    ...repeatedValues,
    position: toPosition(values.position) ? values.position : repeatedValues.position,
    catch: [...values.catch, ...addedLines],
  };
}

const fishingFields = {
  position: positionSchema,
  gear: nameSchema.required('effort.errors.gearRequired'),
  effortUnit: string().required('effort.errors.unitRequired'),
  effortValue: string().when('effortUnit', ([unit]) =>
    buildNumberSchema({
      max: MAX_EFFORT_VALUE,
      decimalPlaces: FRACTIONAL_EFFORT_UNITS.includes(unit) ? 2 : 0,
    }).required('effort.errors.effortRequired'),
  ),
  catch: array(
    object({
      species: string().required(),
      weightKg: weightSchema,
      count: buildNumberSchema({ max: MAX_CATCH_COUNT, decimalPlaces: 0 }),
    }),
  ),
};
const noFishingFields = { noFishingReason: noteSchema.required('effort.errors.reasonRequired') };

export function buildEffortDaySchema(operation, nowMs) {
  const date = string().test('operationDates', 'effort.errors.outsideDates', (value) =>
    isWithinOperationDates(value, operation, nowMs),
  );
  return object({ date }).when('.activity', ([activity], schema) =>
    schema.shape(activity === 'fishing' ? fishingFields : noFishingFields),
  );
}

export function buildEffortDaySubmission(operation, values) {
  const details =
    values.activity === 'fishing'
      ? {
          ...toPosition(values.position),
          gear: values.gear,
          effortValue: toNumber(values.effortValue),
          effortUnit: values.effortUnit,
          catch: values.catch.map(({ species, count, weightKg }) => ({
            species,
            count: toNumber(count),
            weightKg: toNumber(weightKg),
          })),
        }
      : { noFishingReason: values.noFishingReason };
  return {
    entityType: 'effort_day',
    content: { operationId: operation.id, date: values.date, ...details },
  };
}
