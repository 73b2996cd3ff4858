import dueCases from '../../../rule-cases/manualReportDue.json';
import {
  findLastKnownPosition,
  getManualReportDueAtMs,
  getManualReportRestriction,
  listReminderTimes,
  mergeManualReports,
} from './manualReports';
import { formatClockTime, toMs } from './time';

const getTimeMs = (clockTime) => toMs(`2026-03-10T${clockTime}:00+10:00`);

function buildOutboxItem(id, clockTime, vesselId = 'vessel-1') {
  const content = { vesselId, at: getTimeMs(clockTime) };
  return { id, entityType: 'manual_position_report', state: 'queued', content };
}

test.each(dueCases)('$name', (dueCase) => {
  expect(getManualReportDueAtMs(dueCase)).toBe(toMs(dueCase.expected));
});

test.each([
  ['a tender', false, '07:00', 'not_primary'],
  ['a ping 30 minutes old', true, '09:30', 'reporting'],
  ['a ping 31 minutes old', true, '09:29', null],
])('the restriction for %s', (_name, isPrimary, pingTime, expected) => {
  const tracker = { lastPingAt: getTimeMs(pingTime) };

  expect(getManualReportRestriction({ isPrimary }, tracker, getTimeMs('10:00'))).toBe(expected);
});

test('a primary vessel can report before its first sync', () => {
  expect(getManualReportRestriction({ isPrimary: true }, undefined, 0)).toBeNull();
});

test('the history has each report of the vessel once, latest first', () => {
  const received = [{ id: 'a', at: getTimeMs('08:00') }];
  const outboxItems = [
    buildOutboxItem('a', '08:00'),
    buildOutboxItem('b', '09:00'),
    buildOutboxItem('c', '10:00', 'vessel-2'),
  ];

  const reports = mergeManualReports('vessel-1', received, outboxItems);

  expect(reports.map((report) => report.id)).toEqual(['b', 'a']);
});

test.each([
  ['10:00', ['10:50\u00A0am', '11:50\u00A0am']],
  ['13:05', ['1:50\u00A0pm', '2:50\u00A0pm']],
])('at %s the next hourly reminders for a report due at 11:00 are %j', (nowTime, expected) => {
  const schedule = { dueAtMs: getTimeMs('11:00'), intervalMinutes: 60 };

  const reminders = listReminderTimes(schedule, getTimeMs(nowTime)).slice(0, 2);

  expect(reminders.map(({ atMs }) => formatClockTime(atMs))).toEqual(expected);
});

test('the last known position is a report that follows the last ping', () => {
  const tracker = { lat: -19, lon: 148, lastPingAt: getTimeMs('08:00') };
  const report = { lat: -20, lon: 149, at: getTimeMs('09:00') };

  expect(findLastKnownPosition(tracker, report)).toEqual(report);
});
