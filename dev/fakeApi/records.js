/** The fixed records of the in-memory API: one licence with two vessels, and three users. */
import accounts from '../accounts.json';

const buildId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const FISHER = {
  id: buildId(1),
  role: 'fisher',
  email: accounts.fisher.email,
  displayName: 'Tess Marlowe',
  fisherLicenceId: buildId(4),
};
const INELIGIBLE_FISHER = {
  id: buildId(2),
  role: 'fisher',
  email: accounts.ineligibleFisher.email,
  displayName: 'Sam Delaney',
  fisherLicenceId: null,
};
const OFFICER = {
  id: buildId(3),
  role: 'officer',
  email: accounts.officer.email,
  displayName: 'Joan Whitaker',
  fisherLicenceId: null,
};
export const USERS = [FISHER, INELIGIBLE_FISHER, OFFICER];

export const VESSELS = [
  { id: buildId(6), name: 'Coral Dawn', mark: 'FQ118', isPrimary: true, trackerId: 'VT-11800' },
  { id: buildId(7), name: 'Dory 1', mark: 'FQ118-1', isPrimary: false, trackerId: 'VT-11801' },
];

const FISHER_LICENCE = {
  id: FISHER.fisherLicenceId,
  number: 'CFL-20118',
  type: 'fisher',
  holderUserId: FISHER.id,
  holderName: FISHER.displayName,
  status: 'active',
  expiry: `${new Date().getUTCFullYear() + 1}-06-30`,
  symbols: [],
  primaryVesselId: null,
};
export const PRIMARY_LICENCE = {
  ...FISHER_LICENCE,
  id: buildId(5),
  number: 'PCFL-40118',
  type: 'primary',
  symbols: ['L2', 'L8', 'N3', 'RQ', 'SM', 'T1'],
  primaryVesselId: VESSELS[0].id,
};

export function getAuthorities(user) {
  if (user !== FISHER) {
    const ineligibilityCause = 'no_fisher_licence';
    return { eligible: false, ineligibilityCause, licences: [], association: null, vessels: [] };
  }
  return {
    eligible: true,
    ineligibilityCause: null,
    licences: [FISHER_LICENCE, PRIMARY_LICENCE],
    association: {
      fisherLicenceId: FISHER_LICENCE.id,
      primaryLicenceId: PRIMARY_LICENCE.id,
      startsAt: '2020-07-01T00:00:00Z',
    },
    vessels: VESSELS,
  };
}

export function createState() {
  let lastIdIndex = 100;
  const generateId = () => buildId(++lastIdIndex);
  return {
    generateId,
    /** In receipt order. */
    submissions: [],
    allocations: [{ id: generateId(), category: 'CT', allocationKg: 1000, earlierKg: 400 }],
  };
}
