import { t } from 'i18next';
import '../../locales';
import { listAuditSentences } from './auditSentences';

const VESSEL = { name: 'Kestrel', mark: 'FQ52', isPrimary: false, trackerId: 'VT-1' };
const RECEIVER = { buyerNumber: 'B1', name: 'S', email: 'a@example.com', isActive: true };
const QUOTA = { category: 'Coral trout', season: '2026-27', allocationKg: 1250.5 };

function describeEntry(action, details) {
  return listAuditSentences({ action, actorName: 'Joan', subject: 'S', details })
    .map(({ key, values }) => t(key, { replace: values }))
    .join(' ');
}

test.each([
  [
    'licence_issued',
    { type: 'primary', holderName: 'Tess', expiry: '2027-06-30', symbols: ['L2', 'RQ'] },
    'Joan issued primary licence S to Tess, valid until 30 Jun 2027. It carries L2, RQ.',
  ],
  [
    'licence_renewed',
    { previousExpiry: '2027-06-30', expiry: '2028-06-30' },
    'Joan changed the expiry of S from 30 Jun 2027 to 30 Jun 2028.',
  ],
  [
    'vessel_updated',
    { ...VESSEL, trackerId: 'VT-2', previous: VESSEL },
    'Joan took tracker VT-1 off Kestrel on S. Joan assigned tracker VT-2 to Kestrel on S.',
  ],
  [
    'quota_adjusted',
    { ...QUOTA, previousAllocationKg: 1000 },
    'Joan changed the 2026-27 Coral trout allocation of S from 1,000 kg to 1,250.5 kg.',
  ],
  [
    'receiver_updated',
    { ...RECEIVER, isActive: false, previous: RECEIVER },
    'Joan marked S (B1) as no longer licensed.',
  ],
  [
    'user_updated',
    { name: 'Tess', previousName: 'Tess', previousEmail: 'old@example.com' },
    'Joan changed the email of Tess from old@example.com to S.',
  ],
])('%s states what changed', (action, details, expectedText) => {
  expect(describeEntry(action, details)).toBe(expectedText);
});

test.each([
  ['licence_suspended', {}],
  ['licence_reinstated', {}],
  ['symbols_added', { symbols: ['RQ'] }],
  ['symbols_removed', { symbols: ['RQ'] }],
  ['association_started', { primaryLicenceNumber: 'P1' }],
  ['association_ended', { primaryLicenceNumber: 'P1' }],
  ['vessel_added', VESSEL],
  ['vessel_updated', { ...VESSEL, name: 'Osprey', mark: 'F1', isPrimary: true, previous: VESSEL }],
  ['vessel_removed', VESSEL],
  ['quota_allocated', QUOTA],
  ['receiver_added', RECEIVER],
  ['officer_created_by_command', {}],
  ['user_created', { name: 'Tess', role: 'fisher' }],
  ['invitation_resent', {}],
  ['user_signed_out', {}],
  ['user_deactivated', {}],
  ['user_reactivated', {}],
  ['tep_photo_uploaded', {}],
  ['tep_photo_removed', {}],
])('%s is a sentence with no key or placeholder left in it', (action, details) => {
  expect(describeEntry(action, details)).toMatch(/^[A-Z][^{}_]+\.$/);
});
