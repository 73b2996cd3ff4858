import { formatKg } from '../numbers';
import { formatExpiry } from './licences';

const DETAIL_FORMATTERS = {
  expiry: formatExpiry,
  previousExpiry: formatExpiry,
  allocationKg: formatKg,
  previousAllocationKg: formatKg,
  symbols: (symbols) => symbols.join(', '),
};

function listVesselChanges({ previous, ...vessel }) {
  return [
    vessel.name !== previous.name && 'name',
    vessel.mark !== previous.mark && 'mark',
    vessel.isPrimary !== previous.isPrimary && (vessel.isPrimary ? 'promoted' : 'demoted'),
    previous.trackerId && vessel.trackerId !== previous.trackerId && 'trackerRemoved',
    vessel.trackerId && vessel.trackerId !== previous.trackerId && 'trackerFitted',
  ];
}

function listReceiverChanges({ previous, ...receiver }) {
  return [
    receiver.name !== previous.name && 'name',
    receiver.email !== previous.email && 'email',
    receiver.isActive !== previous.isActive && (receiver.isActive ? 'activated' : 'deactivated'),
  ];
}

/** For an action with several wordings, gives the variant of each of its sentences. */
const VARIANT_SELECTORS = {
  licence_issued: ({ type, symbols }) => [type, symbols.length > 0 && 'symbols'],
  vessel_added: ({ isPrimary, trackerId }) => [
    isPrimary ? 'primary' : 'other',
    trackerId && 'tracker',
  ],
  vessel_updated: listVesselChanges,
  receiver_updated: listReceiverChanges,
  user_created: ({ role }) => [role],
  user_updated: ({ name, previousName, previousEmail }, email) => [
    name !== previousName && 'name',
    email !== previousEmail && 'email',
  ],
};

/**
 * Returns the sentences that describe `entry`, as i18next keys with their values.
 * @param {import('../../services/api/schema').components['schemas']['AuditEntryReply']} entry
 */
export function listAuditSentences({ action, actorName, subject, details }) {
  const formattedDetails = Object.entries(details).map(([name, value]) => [
    name,
    DETAIL_FORMATTERS[name]?.(value) ?? value,
  ]);
  const values = { ...Object.fromEntries(formattedDetails), actorName, subject };
  const variants = VARIANT_SELECTORS[action]?.(details, subject).filter(Boolean) ?? [];
  const keys = variants.length > 0 ? variants.map((variant) => `${action}.${variant}`) : [action];
  return keys.map((key) => ({ key: `admin.auditLog.actions.${key}`, values }));
}
