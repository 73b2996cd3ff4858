import { mixed, object, string } from 'yup';
import { buildNumberSchema, instantSchema } from './fieldSchemas';
import { toNumber } from './numbers';
import { EMPTY_POSITION_VALUE, positionSchema, toPosition } from './positionValue';
import { toIsoString, toMs } from './time';

export const INTERACTIONS = ['caught', 'entangled', 'struck', 'observed'];
export const CONDITIONS = ['alive', 'injured', 'dead'];
export const NO_OPERATION = 'none';
const MAX_ANIMAL_COUNT = 10_000;

/** Returns the form's `animal`. Without `caabCode`, the fisher is sure only of the `group`. */
export function toAnimalValue({ caabCode = null, group }) {
  return { speciesId: caabCode, group };
}

/** `operationId` is preselected if it is in `openOperations`; otherwise the newest active one is. */
export function buildTepReportValues({ species, operationId, openOperations, nowMs }) {
  const operation =
    openOperations.find(({ id }) => id === operationId) ??
    openOperations.find(({ status }) => status === 'active');
  return {
    animal: species ? toAnimalValue(species) : null,
    count: '1',
    interaction: '',
    condition: '',
    at: toIsoString(nowMs),
    position: EMPTY_POSITION_VALUE,
    operationId: operation?.id ?? NO_OPERATION,
  };
}

export function buildTepReportSchema(nowMs, openOperations) {
  return object({
    animal: mixed().required('tep.report.errors.animalRequired'),
    count: buildNumberSchema({ max: MAX_ANIMAL_COUNT, decimalPlaces: 0 }).required(
      'tep.report.errors.countRequired',
    ),
    interaction: string().required('tep.report.errors.interactionRequired'),
    condition: string().required('tep.report.errors.conditionRequired'),
    at: instantSchema.test('past', 'tep.report.errors.futureTime', (at) => toMs(at) <= nowMs),
    position: positionSchema,
    operationId: string().oneOf(
      [NO_OPERATION, ...openOperations.map(({ id }) => id)],
      'tep.report.errors.closedTrip',
    ),
  });
}

export function buildTepReportSubmission({ animal, count, position, operationId, ...values }) {
  return {
    entityType: 'tep_report',
    content: {
      ...values,
      ...animal,
      ...toPosition(position),
      count: toNumber(count),
      operationId: operationId === NO_OPERATION ? null : operationId,
    },
  };
}
