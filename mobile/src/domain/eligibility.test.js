import { buildAuthorities } from '../../test/builders';
import { getIneligibilityCause, isExpiringSoon } from './eligibility';
import { toMs } from './time';

const authorities = buildAuthorities({ primaryLicence: { expiry: '2027-03-10' } });
const [, primaryLicence] = authorities.licences;

test('a licence is valid through its expiry date', () => {
  expect(getIneligibilityCause(authorities, toMs('2027-03-10T23:50:00+10:00'))).toBeNull();
});

test('a licence lapses at midnight with no sync', () => {
  const nowMs = toMs('2027-03-11T00:00:00+10:00');

  expect(getIneligibilityCause(authorities, nowMs)).toBe('primary_licence_expired');
});

test('the expiry warning starts 30 days ahead', () => {
  expect(isExpiringSoon(primaryLicence, toMs('2027-02-07T12:00:00+10:00'))).toBe(false);
  expect(isExpiringSoon(primaryLicence, toMs('2027-02-08T12:00:00+10:00'))).toBe(true);
});
