/** Reads that no request changes. */
import reference from '@landfall/mobile/src/config/bundledReference.json';
import { MS_PER_HOUR } from '@landfall/mobile/src/domain/time';
import { VESSELS } from './records';
import { buildPageReply, buildReply } from './replies';

const getPastInstant = (hours) => new Date(Date.now() - hours * MS_PER_HOUR).toISOString();

/** The primary vessel is always reporting, and the tender stopped 3 hours ago. */
function getTracker({ pathId }) {
  const vessel = VESSELS.find(({ id }) => id === pathId);
  const lastPingAt = getPastInstant(vessel.isPrimary ? 0 : 3);
  return buildReply({
    vesselId: vessel.id,
    trackerId: vessel.trackerId,
    state: vessel.isPrimary ? 'reporting' : 'not_reporting',
    lastPingAt,
    lat: -19.703,
    lon: 148.855,
    isFeedOutage: false,
    checkedAt: getPastInstant(0),
    pingPeriods: [{ firstAt: getPastInstant(12), lastAt: lastPingAt }],
    manualReports: [],
  });
}

function toTepSpeciesReply(species) {
  const { caabCode, commonName, scientificName, group } = species;
  const status = species.epbcThreatStatus ?? 'Protected';
  const features = species.features.join('. ');
  return { id: caabCode, commonName, scientificName, group, status, features, imageUrl: null };
}

export const lookupRoutes = {
  'GET /reference': () => buildReply({ ...reference, contactPhone: '07 5550 0100' }),
  'GET /receivers': () =>
    buildPageReply([{ buyerNumber: 'B1042', name: 'Edgecumbe Bay Fish Traders' }]),
  'GET /tep/species': () => buildPageReply(reference.tepSpecies.map(toTepSpeciesReply)),
  'GET /tracker/{id}': getTracker,
};
