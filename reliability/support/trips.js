import { randomUUID } from 'node:crypto';
import { MS_PER_HOUR } from '../../mobile/src/domain/time';

export const QUOTA_CATEGORY_BY_SPECIES = {
  37311078: 'CT',
  37311905: 'CT',
  37351009: 'RTE',
  37441007: 'SM',
};
const UNKNOWN_SPECIES = '00000000';
const GREEN_TURTLE = '39020002';
const POSITION = { lat: -19.7, lon: 148.85 };
const BRISBANE_OFFSET_MS = 10 * MS_PER_HOUR;

function drawLines(random) {
  const speciesCodes = Object.keys(QUOTA_CATEGORY_BY_SPECIES);
  const firstCode = random.drawItem(speciesCodes);
  return speciesCodes
    .filter((code) => code === firstCode || random.drawBoolean(0.3))
    .map((species) => ({ species, weightKg: random.drawInteger(1, 30_000) / 100 }));
}

/**
 * Yields the submissions of one random trip, each timed by `getNowMs` as it is drawn.
 * With `invalidProbability`, a submission breaks a server rule and has `isInvalid` set.
 */
export function* generateTrip({ random, vesselId, getNowMs, invalidProbability = 0 }) {
  const operationId = randomUUID();
  const getInstant = (offsetMs = 0) => new Date(getNowMs() + offsetMs).toISOString();

  function buildSubmission(entityType, content, invalidFields) {
    const isInvalid = Boolean(invalidFields) && random.drawBoolean(invalidProbability);
    return {
      id: entityType === 'pre_trip_notice' ? operationId : randomUUID(),
      entityType,
      operationId: content.operationId ?? (entityType === 'pre_trip_notice' ? operationId : null),
      submittedAt: getInstant(),
      content: isInvalid ? { ...content, ...invalidFields } : content,
      isInvalid,
    };
  }

  function buildNotice(kind, fields, invalidFields) {
    const content = { operationId, kind, lines: drawLines(random), landingPlace: 'Bowen' };
    return buildSubmission('quota_notice', { ...content, ...fields }, invalidFields);
  }

  const plan = { vesselId, symbol: 'RQ', departAt: getInstant(), landingPlace: 'Bowen', crew: 2 };
  yield buildSubmission('pre_trip_notice', plan, { transhipping: true });

  for (let count = random.drawInteger(0, 2); count > 0; count -= 1) {
    const date = getInstant(BRISBANE_OFFSET_MS).slice(0, 10);
    const effort = { gear: 'handline', effortValue: 6, effortUnit: 'hooks' };
    const content = { operationId, date, ...POSITION, ...effort, catch: drawLines(random) };
    yield buildSubmission('effort_day', content, { date: '2001-01-01' });
  }
  if (random.drawBoolean(0.3)) {
    const animal = { speciesId: GREEN_TURTLE, count: 1, interaction: 'caught', condition: 'alive' };
    yield buildSubmission('tep_report', { operationId, ...animal, ...POSITION, at: getInstant() });
  }
  if (random.drawBoolean(0.3)) {
    yield buildSubmission('manual_position_report', { vesselId, ...POSITION, at: getInstant() });
  }
  if (random.drawBoolean(0.4)) {
    yield buildNotice('retained', {}, { lines: [{ species: UNKNOWN_SPECIES, weightKg: 1 }] });
  }
  if (random.drawBoolean(0.3)) {
    const change = { newPlace: 'Mackay', newExpectedAt: getInstant(3 * MS_PER_HOUR) };
    yield buildSubmission('amending_notice', { operationId, ...change, reason: 'Weather' });
  }
  const forecast = { expectedLandAt: getInstant(2 * MS_PER_HOUR), reason: 'Engine is overheating' };
  yield buildNotice(random.drawItem(['prior', 'prior', 'emergency']), forecast);

  const landedAt = getInstant();
  let weightNotice = buildNotice('weight', { landedAt });
  yield weightNotice;
  if (random.drawBoolean(0.25)) {
    const correction = { landedAt, supersedesId: weightNotice.id, reason: 'Weighed again' };
    weightNotice = buildNotice('weight', correction);
    yield weightNotice;
  }
  const lines = weightNotice.content.lines.map((line) => ({ ...line, receiverId: 'B1042' }));
  yield buildSubmission('disposal_record', { operationId, lines });
}
