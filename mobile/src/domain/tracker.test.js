import trackerStateCases from '../../../rule-cases/trackerState.json';
import { MS_PER_MINUTE, MS_PER_SECOND, toMs } from './time';
import { getTrackerState, getTrackerStatus, hasTrackerFault, listStripSlots } from './tracker';

const NOW_MS = toMs('2026-03-10T14:00:00+10:00');
const VESSEL = { trackerId: 'VT-20417' };
const getPastMs = (minutes) => NOW_MS - minutes * MS_PER_MINUTE;

function buildTracker({ pingAgeMinutes, syncAgeMinutes = 0, ...fields }) {
  return {
    trackerId: VESSEL.trackerId,
    lastPingAt: getPastMs(pingAgeMinutes),
    checkedAt: getPastMs(syncAgeMinutes),
    isFeedOutage: false,
    pingPeriods: [{ firstAt: getPastMs(720), lastAt: getPastMs(pingAgeMinutes) }],
    ...fields,
  };
}

test.each(trackerStateCases)('$name', ({ pingAgeSeconds, expected }) => {
  const lastPingAt = pingAgeSeconds === null ? null : NOW_MS - pingAgeSeconds * MS_PER_SECOND;

  expect(getTrackerState(lastPingAt, NOW_MS)).toBe(expected);
});

describe('getTrackerStatus', () => {
  test.each([
    [5, 'delayed'],
    [5.1, 'unknown'],
  ])('%d minutes after the last sync it is %s', (syncAgeMinutes, expected) => {
    const tracker = buildTracker({ pingAgeMinutes: 32, syncAgeMinutes });

    expect(getTrackerStatus(VESSEL, tracker, NOW_MS)).toBe(expected);
  });

  test('is unknown before the first sync', () => {
    expect(getTrackerStatus(VESSEL, undefined, NOW_MS)).toBe('unknown');
  });

  test('a vessel without a tracker needs no sync', () => {
    expect(getTrackerStatus({ trackerId: null }, undefined, NOW_MS)).toBe('no_tracker');
  });
});

describe('hasTrackerFault', () => {
  test.each([
    ['reporting at a sync 3 hours ago', { pingAgeMinutes: 181, syncAgeMinutes: 180 }, false],
    ['not reporting at a sync 3 hours ago', { pingAgeMinutes: 400, syncAgeMinutes: 180 }, true],
    ['silent in a feed outage', { pingAgeMinutes: 180, isFeedOutage: true }, false],
    ['no tracker', { pingAgeMinutes: 180, trackerId: null }, false],
  ])('%s', (_name, fields, expected) => {
    expect(hasTrackerFault(buildTracker(fields), NOW_MS)).toBe(expected);
  });
});

describe('listStripSlots', () => {
  test('shows pings, gaps and manual reports in time order', () => {
    const reports = [{ at: getPastMs(70), receiptNo: 'LF-0000-0001' }, { at: NOW_MS }];

    const slots = listStripSlots(buildTracker({ pingAgeMinutes: 130 }), reports, NOW_MS);

    expect(slots).toEqual([...Array(20).fill('ping'), 'gap', 'manual', 'gap', 'unsent']);
  });

  test('the time since the last sync is unknown, not a gap', () => {
    const tracker = buildTracker({ pingAgeMinutes: 71, syncAgeMinutes: 70 });

    expect(listStripSlots(tracker, [], NOW_MS).slice(-3)).toEqual(['ping', 'unknown', 'unknown']);
  });
});
