import {
  buildQuotaReply,
  buildQuotaUnit,
  buildWeightContent,
  CORAL_TROUT,
} from '../../test/builders';
import bundledReference from '../config/bundledReference.json';
import { applyNoticesToUnit, listUncountedNotices } from './quota';
import { indexReference } from './reference';

const MIXED_CORAL_TROUT = '37311905';
const TIGER_PRAWN = '28711044';
const { findSpecies } = indexReference(bundledReference);

function buildNotice(content, fields) {
  return { id: 'notice-1', entityType: 'quota_notice', state: 'queued', content, ...fields };
}

function getBalance(items, { unit = buildQuotaUnit(), ...replyFields } = {}) {
  const notices = listUncountedNotices(buildQuotaReply([unit], replyFields), items);
  const findSubmission = (id) => items.find((item) => item.id === id);
  return applyNoticesToUnit(unit, notices, { findSpecies, findSubmission });
}

const RECEIPT = {
  state: 'received',
  receiptNo: 'LF-0000-0001',
  receivedAt: '2027-03-10T00:00:00Z',
};

test('an unsent notice is waiting, and not reported', () => {
  const balance = getBalance([buildNotice(buildWeightContent(250))]);

  expect(balance).toMatchObject({ reportedKg: 400, waitingKg: 250, availableKg: 600 });
});

test('a notice received since the last sync is reported', () => {
  const balance = getBalance([buildNotice(buildWeightContent(250), RECEIPT)]);

  expect(balance).toMatchObject({ reportedKg: 650, waitingKg: 0, availableKg: 350 });
});

test('a queued notice that the server already counts is not counted again', () => {
  const synced = { unit: buildQuotaUnit({ reportedKg: 650 }), recentNoticeIds: ['notice-1'] };

  const balance = getBalance([buildNotice(buildWeightContent(250))], synced);

  expect(balance).toMatchObject({ reportedKg: 650, waitingKg: 0 });
});

test('a notice received before the newest counted one is not counted again', () => {
  const synced = { lastNoticeReceivedAt: '2027-03-11T00:00:00Z' };

  expect(getBalance([buildNotice(buildWeightContent(250), RECEIPT)], synced).reportedKg).toBe(400);
});

test('an unsent correction replaces the weight that it corrects', () => {
  const original = buildNotice(buildWeightContent(2500));
  const correction = buildNotice(buildWeightContent(250, { supersedesId: original.id }), {
    id: 'notice-2',
  });

  expect(getBalance([original, correction]).waitingKg).toBe(250);
});

test('a failed notice is neither waiting nor reported', () => {
  const balance = getBalance([buildNotice(buildWeightContent(250), { state: 'failed' })]);

  expect(balance).toMatchObject({ reportedKg: 400, waitingKg: 0 });
});

test('species count towards the unit of their category', () => {
  const lines = [
    { species: CORAL_TROUT, weightKg: 100 },
    { species: MIXED_CORAL_TROUT, weightKg: 50 },
    { species: TIGER_PRAWN, weightKg: 800 },
  ];

  expect(getBalance([buildNotice(buildWeightContent(0, { lines }))]).waitingKg).toBe(150);
});

test.each([
  ['2027-06-30T23:30:00+10:00', 250],
  ['2027-07-01T09:00:00+10:00', 0],
])('a landing at %s adds %d kg to the season that ends on 30 June', (landedAt, waitingKg) => {
  const unit = buildQuotaUnit({ endsOn: '2027-06-30' });

  expect(getBalance([buildNotice(buildWeightContent(250, { landedAt }))], { unit }).waitingKg).toBe(
    waitingKg,
  );
});
