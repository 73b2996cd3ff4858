/** Test data in the shapes of the API. */
import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE, toIsoString } from '../src/domain/time';

export const CORAL_TROUT = '37311078';
export const REDTHROAT_EMPEROR = '37351009';

export const FISHER = {
  id: 'fisher-1',
  role: 'fisher',
  email: 'skipper@example.com',
  displayName: 'Test Skipper',
  fisherLicenceId: 'licence-1',
};
export const OFFICER = {
  id: 'officer-1',
  role: 'officer',
  email: 'officer@example.com',
  displayName: 'Test Officer',
  fisherLicenceId: null,
};
export const PRIMARY_VESSEL = {
  id: 'vessel-1',
  name: 'Coral Dawn',
  mark: 'FQ118',
  isPrimary: true,
  trackerId: 'VT-20417',
};
export const TENDER = {
  id: 'vessel-2',
  name: 'Dory 1',
  mark: 'FQ118-1',
  isPrimary: false,
  trackerId: 'VT-20418',
};

/** Returns the ISO timestamp `minuteCount` minutes from now. */
export function getTimeFromNow(minuteCount) {
  return toIsoString(Date.now() + minuteCount * MS_PER_MINUTE);
}

export function buildPage(items) {
  return { items, nextCursor: null };
}

/** `primaryLicence` overrides fields of the primary licence. */
export function buildAuthorities({ primaryLicence, ...fields } = {}) {
  const licence = {
    holderUserId: FISHER.id,
    holderName: FISHER.displayName,
    status: 'active',
    expiry: '2099-06-30',
  };
  return {
    eligible: true,
    ineligibilityCause: null,
    licences: [
      {
        ...licence,
        id: 'licence-1',
        number: 'CF10001',
        type: 'fisher',
        symbols: [],
        primaryVesselId: null,
      },
      {
        ...licence,
        id: 'licence-2',
        number: 'PL20001',
        type: 'primary',
        symbols: ['L2', 'RQ', 'T1', 'L8', 'N3'],
        primaryVesselId: PRIMARY_VESSEL.id,
        ...primaryLicence,
      },
    ],
    association: {
      fisherLicenceId: 'licence-1',
      primaryLicenceId: 'licence-2',
      startsAt: '2020-01-01T00:00:00Z',
    },
    vessels: [PRIMARY_VESSEL, TENDER],
    ...fields,
  };
}

export function buildReceipt(id) {
  return {
    id,
    receiptNo: 'LF-0004-8213',
    receivedAt: getTimeFromNow(0),
    state: 'received',
    flags: [],
  };
}

/** Returns a received submission. */
export function buildSubmission(entityType, content, fields = {}) {
  const id = fields.id ?? randomUUID();
  const { id: vesselId, name, mark } = PRIMARY_VESSEL;
  return {
    ...buildReceipt(id),
    entityType,
    entityId: id,
    content,
    submittedAt: getTimeFromNow(0),
    operationId: entityType === 'pre_trip_notice' ? id : (content.operationId ?? null),
    supersedesId: content.supersedesId ?? null,
    supersededById: null,
    officerNote: null,
    error: null,
    events: [],
    userId: FISHER.id,
    fisherName: FISHER.displayName,
    licenceNumber: 'PL20001',
    vessel: { id: vesselId, name, mark },
    fishery: 'east_coast_line',
    ...fields,
  };
}

/** Returns the API's reef line operation that left two days ago. `content` overrides its pre-trip notice. */
export function buildOperationReply(content = {}) {
  const preTripContent = {
    vesselId: PRIMARY_VESSEL.id,
    symbol: 'RQ',
    departAt: getTimeFromNow(-48 * 60),
    landingPlace: 'Bowen',
    expectedLandAt: null,
    crew: 3,
    ...content,
  };
  const notice = buildSubmission('pre_trip_notice', preTripContent, {
    submittedAt: preTripContent.departAt,
  });
  return {
    ...preTripContent,
    id: notice.id,
    licenceId: 'licence-2',
    status: 'active',
    createdAt: notice.submittedAt,
    landedAt: null,
    submissions: [notice],
  };
}

/** Adds a received submission to `operation`, and returns the submission. */
export function addSubmission(operation, entityType, content, fields) {
  const submission = buildSubmission(entityType, { operationId: operation.id, ...content }, fields);
  operation.submissions.push(submission);
  return submission;
}

export function buildWeightContent(weightKg, fields = {}) {
  return {
    kind: 'weight',
    lines: [{ species: CORAL_TROUT, weightKg }],
    landingPlace: 'Bowen',
    landedAt: getTimeFromNow(0),
    ...fields,
  };
}

/** By default, 1,000 kg of coral trout with 400 kg reported, in a season that covers today. */
export function buildQuotaUnit({ allocationKg = 1000, reportedKg = 400, ...fields } = {}) {
  return {
    id: 'unit-1',
    licenceId: 'licence-2',
    category: 'CT',
    species: 'Coral trout',
    season: '2026-27',
    startsOn: '2026-07-01',
    endsOn: '2099-06-30',
    allocationKg,
    reportedKg,
    availableKg: allocationKg - reportedKg,
    ...fields,
  };
}

export function buildQuotaReply(units, fields = {}) {
  return { ...buildPage(units), recentNoticeIds: [], lastNoticeReceivedAt: null, ...fields };
}
