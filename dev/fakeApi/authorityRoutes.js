/** Licences and quota. */
import reference from '@landfall/mobile/src/config/bundledReference.json';
import { sumExactly } from '@landfall/mobile/src/domain/numbers';
import { countsTowardsQuota, sumLineWeights } from '@landfall/mobile/src/domain/submissions';
import { PRIMARY_LICENCE, USERS, getAuthorities } from './records';
import { buildReply } from './replies';

function getCategoryCode(caabCode) {
  return reference.species.find((species) => species.caabCode === caabCode)?.quotaCategory;
}

/** Every season is the calendar year, and every notice counts towards it. */
function buildQuotaUnit(state, { id, category, allocationKg, earlierKg = 0 }) {
  const lines = state.submissions
    .filter((submission) => countsTowardsQuota(submission) && !submission.supersededById)
    .flatMap(({ content }) => content.lines)
    .filter((line) => getCategoryCode(line.species) === category);
  const reportedKg = sumExactly([earlierKg, sumLineWeights(lines)]);
  const year = new Date().getFullYear();
  return {
    id,
    licenceId: PRIMARY_LICENCE.id,
    category,
    species: reference.quotaCategories.find(({ code }) => code === category).name,
    season: String(year),
    startsOn: `${year}-01-01`,
    endsOn: `${year}-12-31`,
    allocationKg,
    reportedKg,
    availableKg: sumExactly([allocationKg, -reportedKg]),
  };
}

function getQuota({ state }) {
  const notices = state.submissions.filter(countsTowardsQuota);
  return buildReply({
    items: state.allocations.map((allocation) => buildQuotaUnit(state, allocation)),
    nextCursor: null,
    recentNoticeIds: notices.map(({ id }) => id),
    lastNoticeReceivedAt: notices.at(-1)?.receivedAt ?? null,
  });
}

function allocateQuota({ state, body: { category, allocationKg } }) {
  const allocation = { id: state.generateId(), category, allocationKg };
  state.allocations.push(allocation);
  return buildReply(buildQuotaUnit(state, allocation), 201);
}

/** The licence is returned, and not kept. */
function issueLicence({ state, body }) {
  const holderName = USERS.find(({ id }) => id === body.holderUserId)?.displayName ?? '';
  const licence = { ...PRIMARY_LICENCE, symbols: [], primaryVesselId: null, ...body, holderName };
  const setup = { fisherLicence: null, primaryLicence: null, isAssociated: false, hasQuota: false };
  const details = { suspension: null, associatedLicences: [], vessels: [], quotaUnits: [], setup };
  return buildReply({ ...licence, id: state.generateId(), ...details }, 201);
}

export const authorityRoutes = {
  'GET /me/authorities': ({ user }) => buildReply(getAuthorities(user)),
  'GET /me/quota': getQuota,
  'POST /officer/authorities': issueLicence,
  'POST /officer/quota': allocateQuota,
};
