import { UTCDate } from '@date-fns/utc';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { formatCalendarDate } from '../time';

const FINANCIAL_YEAR_END = '06-30';

export function formatExpiry(calendarDate) {
  return formatCalendarDate(calendarDate, 'd MMM yyyy');
}

export function formatLicenceTitle({ number, holderName }) {
  return `${number} · ${holderName}`;
}

function addOneYear(calendarDate) {
  return format(addYears(new UTCDate(calendarDate), 1), 'yyyy-MM-dd');
}

/** Returns the next two 30 Junes after `calendarDate`. */
export function listFinancialYearEnds(calendarDate) {
  const thisYearEnd = `${calendarDate.slice(0, 4)}-${FINANCIAL_YEAR_END}`;
  const nextEnd = thisYearEnd > calendarDate ? thisYearEnd : addOneYear(thisYearEnd);
  return [nextEnd, addOneYear(nextEnd)];
}

/** Returns a year after `expiry`, or a year after `today` for a licence that has expired. */
export function suggestRenewedExpiry(expiry, today) {
  return addOneYear(expiry < today ? today : expiry);
}

/** Returns the type of licence that a person with `heldLicences` is most likely to need next. */
export function suggestLicenceType(heldLicences) {
  return heldLicences.some(({ type }) => type === 'fisher') ? 'primary' : 'fisher';
}

/**
 * Returns the steps of setting a fisher up, in the order in which they can be done.
 * @param {import('../../services/api/schema').components['schemas']['SetupReply']} setup
 */
export function listSetupSteps({ fisherLicence, primaryLicence, isAssociated, hasQuota }) {
  return [
    { name: 'fisherLicence', isDone: fisherLicence !== null },
    { name: 'primaryLicence', isDone: primaryLicence !== null },
    { name: 'symbols', isDone: Boolean(primaryLicence?.symbols.length) },
    { name: 'association', isDone: isAssociated },
    { name: 'vessel', isDone: Boolean(primaryLicence?.primaryVesselId) },
    { name: 'quota', isDone: hasQuota },
  ];
}

/** Returns the units of current and future seasons. */
export function listUnendedUnits(quotaUnits, today) {
  return quotaUnits.filter((unit) => unit.endsOn >= today);
}

/** Returns the codes of the fisheries that `symbols` belong to. */
export function listFisheryCodes(symbols, findSymbol) {
  return symbols.map((symbol) => findSymbol(symbol)?.fishery).filter(Boolean);
}
