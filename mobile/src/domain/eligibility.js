import { countDaysBetween, toBrisbaneDate } from './time';

const EXPIRY_WARNING_DAYS = 30;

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

/** Whether `licence` is active and expires within the warning period. */
export function isExpiringSoon(licence, nowMs) {
  const remainingDays = countDaysBetween(toBrisbaneDate(nowMs), licence.expiry);
  return getLicenceStatus(licence, nowMs) === 'active' && remainingDays <= EXPIRY_WARNING_DAYS;
}
