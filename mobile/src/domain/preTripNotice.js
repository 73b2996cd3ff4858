import { boolean, object, string } from 'yup';
import { buildNumberSchema, instantSchema, landingPlaceSchema } from './fieldSchemas';
import { toNumber } from './numbers';
import { toIsoString, toMs } from './time';

const LINE_FISHERY = 'east_coast_line';
const MAX_CREW = 99;

export const preTripSchema = object({
  vesselId: string().required('preTrip.errors.boatRequired'),
  symbol: string().required('preTrip.errors.symbolRequired'),
  departAt: instantSchema,
  landingPlace: landingPlaceSchema,
  expectedLandAt: string().test(
    'after-departure',
    'preTrip.errors.landingBeforeDeparture',
    (value, { parent }) => !value || toMs(value) > toMs(parent.departAt),
  ),
  crew: buildNumberSchema({ max: MAX_CREW, decimalPlaces: 0 }).required(
    'preTrip.errors.crewRequired',
  ),
  transhipping: boolean(),
  filleting: boolean(),
});

/** Returns the rows of the licence's symbols that the app supports. */
export function listSupportedSymbols(licence, findSymbol) {
  return (licence?.symbols ?? []).map(findSymbol).filter((symbol) => symbol?.supported);
}

export function canFillet(symbol) {
  return symbol?.fishery === LINE_FISHERY;
}

/** Returns `transhipping` or `filleting` if the trip cannot be reported in the app, else null. */
export function findUnsupportedPractice({ transhipping, filleting }, symbol) {
  if (transhipping) return 'transhipping';
  return filleting && canFillet(symbol) ? 'filleting' : null;
}

export function buildPreTripValues({ primaryVessel, symbols, nowMs }) {
  return {
    vesselId: primaryVessel?.id ?? '',
    symbol: symbols.length === 1 ? symbols[0].symbol : '',
    departAt: toIsoString(nowMs),
    landingPlace: '',
    expectedLandAt: '',
    crew: '',
    transhipping: false,
    filleting: false,
  };
}

/** Returns the newest of `operations` whose boat and symbol are still on the licence. */
export function findRepeatableOperation(operations, vessels, symbols) {
  return operations.find(
    (operation) =>
      vessels.some(({ id }) => id === operation.vesselId) &&
      symbols.some(({ symbol }) => symbol === operation.symbol),
  );
}

export function buildRepeatValues({ vesselId, symbol, landingPlace, crew }) {
  return { vesselId, symbol, landingPlace, crew: String(crew) };
}

export function buildPreTripSubmission(values, symbol) {
  return {
    entityType: 'pre_trip_notice',
    content: {
      ...values,
      crew: toNumber(values.crew),
      expectedLandAt: values.expectedLandAt || null,
      filleting: values.filleting && canFillet(symbol),
    },
  };
}
