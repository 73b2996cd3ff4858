import { buildAuthorities, buildPage, buildQuotaUnit, OFFICER, PRIMARY_VESSEL } from './builders';
import { renderApp } from './renderApp';

export const [FISHER_LICENCE, PRIMARY_LICENCE] = buildAuthorities().licences;

const QUOTA_SEASONS = buildPage([
  {
    code: 'CT',
    name: 'Coral trout',
    fisheries: ['east_coast_line'],
    seasons: [
      { label: '2025-26', startsOn: '2025-07-01', endsOn: '2026-06-30' },
      { label: '2026-27', startsOn: '2026-07-01', endsOn: '2027-06-30' },
      { label: '2027-28', startsOn: '2027-07-01', endsOn: '2028-06-30' },
    ],
  },
]);

/** By default, a primary licence that is fully set up. `setup` overrides fields of its set-up. */
export function buildLicenceDetail({ setup, ...fields } = {}) {
  return {
    ...PRIMARY_LICENCE,
    suspension: null,
    associatedLicences: [FISHER_LICENCE],
    vessels: [PRIMARY_VESSEL],
    quotaUnits: [buildQuotaUnit()],
    setup: {
      fisherLicence: FISHER_LICENCE,
      primaryLicence: PRIMARY_LICENCE,
      isAssociated: true,
      hasQuota: true,
      ...setup,
    },
    ...fields,
  };
}

export function buildAuditEntry(action, details = {}, fields = {}) {
  return {
    id: 1,
    at: '2027-01-08T06:30:00Z',
    actorName: 'Joan',
    action,
    subject: PRIMARY_LICENCE.number,
    licenceId: null,
    details,
    reason: null,
    ...fields,
  };
}

export function renderLicence(licence, routes = {}) {
  return renderApp({
    user: OFFICER,
    route: ['LicenceDetail', { licenceId: licence.id }],
    routes: {
      [`GET /officer/authorities/${licence.id}`]: licence,
      'GET /officer/quota-seasons': QUOTA_SEASONS,
      ...routes,
    },
  });
}
