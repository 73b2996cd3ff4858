/** The rules of the four quota notice forms, and the submissions that they make. */
import { array, boolean, object, string } from 'yup';
import { buildAmendingSubmission } from './amendingNotice';
import { getPriorDeadlineMs, PRIOR_LEAD_TIME_MS } from './deadlines';
import {
  instantSchema,
  landingPlaceSchema,
  noteSchema,
  toWeightLines,
  weightLinesSchema,
} from './fieldSchemas';
import { getLoggedWeights, getNoticeWeights } from './operations';
import { formatClockTime, MS_PER_MINUTE, roundUpToStep, toMs } from './time';

const MIN_EMERGENCY_REASON_LENGTH = 10;

export const FORECAST_KINDS = ['prior', 'emergency'];
export const DEBIT_KINDS = ['weight', 'retained'];

/** The operation statuses in which each kind can be lodged. */
export const STATUSES_BY_KIND = {
  prior: ['active'],
  emergency: ['active'],
  weight: ['active', 'landed'],
  retained: ['active', 'landed'],
};

export function hasPriorLeadTime(expectedLandAt, nowMs) {
  return nowMs <= getPriorDeadlineMs(expectedLandAt);
}

export function isEmergencyReason(reason) {
  return [...reason.trim()].length >= MIN_EMERGENCY_REASON_LENGTH;
}

/** A prior notice for another place is preceded by an amending notice. */
export function needsAmendment(kind, landingPlace, operation) {
  return kind === 'prior' && landingPlace !== operation.landingPlace;
}

/** A nil catch closes a trip on which nothing was logged or reported. */
function isEmptyTrip(operation) {
  return getLoggedWeights(operation).size + getNoticeWeights(operation, DEBIT_KINDS).size === 0;
}

function buildPriorFields(operation, nowMs) {
  const earliestTime = formatClockTime(roundUpToStep(nowMs + PRIOR_LEAD_TIME_MS, MS_PER_MINUTE));
  return {
    expectedLandAt: instantSchema.test(
      'lead-time',
      { key: 'notices.errors.leadTime', values: { earliestTime } },
      (value) => !value || hasPriorLeadTime(value, nowMs),
    ),
    reason: noteSchema.when('landingPlace', ([landingPlace], schema) =>
      needsAmendment('prior', landingPlace, operation)
        ? schema.required('notices.errors.placeReasonRequired')
        : schema,
    ),
  };
}

function buildEmergencyFields() {
  const message = {
    key: 'notices.errors.emergencyReason',
    values: { min: MIN_EMERGENCY_REASON_LENGTH },
  };
  return {
    expectedLandAt: instantSchema,
    reason: noteSchema.test('length', message, isEmergencyReason),
  };
}

function buildWeightFields(operation, nowMs) {
  const startedAtMs = Math.min(toMs(operation.departAt), toMs(operation.preTripNotice.submittedAt));
  return {
    landedAt: instantSchema
      .test('past', 'notices.errors.landedInFuture', (value) => !(toMs(value) > nowMs))
      .test('in-trip', 'notices.errors.landedBeforeTrip', (value) => !(toMs(value) < startedAtMs)),
  };
}

const FIELD_BUILDERS = {
  prior: buildPriorFields,
  emergency: buildEmergencyFields,
  weight: buildWeightFields,
  retained: () => ({}),
};

/** @param {{ kind: string, operation: object, supersedesId?: string }} notice */
export function buildQuotaNoticeSchema({ kind, operation, supersedesId }, nowMs) {
  return object({
    nilCatch: boolean(),
    lines: array().when('nilCatch', ([nilCatch], schema) =>
      nilCatch ? schema : weightLinesSchema.min(1, 'notices.errors.linesRequired'),
    ),
    landingPlace: landingPlaceSchema,
    expectedLandAt: string(),
    landedAt: string(),
    reason: supersedesId
      ? noteSchema.required('notices.errors.correctionReasonRequired')
      : noteSchema,
    ...FIELD_BUILDERS[kind](operation, nowMs),
  });
}

/** Returns the notice, after its amending notice or before its empty disposal record, if any. */
export function buildQuotaNoticeSubmissions({ kind, operation, supersedesId }, values) {
  const { nilCatch, landingPlace, expectedLandAt, landedAt, reason } = values;
  const operationId = operation.id;
  const notice = {
    entityType: 'quota_notice',
    content: {
      operationId,
      kind,
      lines: nilCatch ? [] : toWeightLines(values.lines),
      nilCatch,
      landingPlace,
      expectedLandAt: FORECAST_KINDS.includes(kind) ? expectedLandAt : null,
      landedAt: kind === 'weight' ? landedAt : null,
      reason: kind === 'emergency' || supersedesId ? reason : null,
      supersedesId: supersedesId ?? null,
    },
  };

  if (needsAmendment(kind, landingPlace, operation)) {
    const amendmentValues = { newPlace: landingPlace, newExpectedAt: expectedLandAt, reason };
    const form = { routeName: 'AmendingNotice', params: { operationId }, values: amendmentValues };
    return [{ ...buildAmendingSubmission(operation, amendmentValues), form }, notice];
  }
  if (nilCatch && isEmptyTrip(operation)) {
    const form = { routeName: 'Disposal', params: { operationId } };
    return [notice, { entityType: 'disposal_record', content: { operationId, lines: [] }, form }];
  }
  return [notice];
}
