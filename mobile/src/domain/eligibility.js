import { toBrisbaneDate } from './time';

/** Returns the licence's status at `nowMs`, which can be later than the last sync. */
export function getLicenceStatus(licence, nowMs) {
  const hasExpired = licence.status === 'active' && toBrisbaneDate(nowMs) > licence.expiry;
  return hasExpired ? 'expired' : licence.status;
}

/** Returns why the fisher cannot lodge at `nowMs`, or null if they can. */
export function getIneligibilityCause(authorities, nowMs) {
  if (authorities.ineligibilityCause) return authorities.ineligibilityCause;
  const expiredLicence = authorities.licences.find(
    (licence) => getLicenceStatus(licence, nowMs) === 'expired',
  );
  return expiredLicence ? `${expiredLicence.type}_licence_expired` : null;
}
