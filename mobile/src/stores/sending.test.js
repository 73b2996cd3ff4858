import {
  buildItem,
  getUserScope,
  listItems,
  listSentIds,
  listStates,
  submitItems,
} from '../../test/outboxDriver';
import { buildCaptivePortalPage, buildRefusal, dropConnection } from '../../test/stubServer';
import { acceptSubmission, createTestRuntime } from '../../test/testRuntime';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../domain/time';

const NOTICE_ROUTE = 'POST /quota-notices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startWithNoticeReply(reply) {
  return createTestRuntime({ routes: { [NOTICE_ROUTE]: reply } });
}

test('a sent item holds its receipt', async () => {
  const { runtime } = await createTestRuntime();

  await submitItems(runtime, buildItem('a'));

  expect(listItems(runtime)).toMatchObject([{ state: 'received', receiptNo: 'LF-0004-8213' }]);
});

test('a whole trip that was queued offline is sent in order on reconnection', async () => {
  const { runtime, services, server } = await createTestRuntime();
  const types = [
    'pre_trip_notice',
    'effort_day',
    'amending_notice',
    'quota_notice',
    'disposal_record',
  ];
  services.network.setIsConnected(false);
  await submitItems(runtime, ...types.map((type) => buildItem(type, type)));

  services.network.setIsConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentIds(server)).toEqual(types);
});

test('only one request is in flight at a time', async () => {
  const { runtime, server } = await startWithNoticeReply(() => new Promise(() => {}));

  submitItems(runtime, buildItem('a'));
  submitItems(runtime, buildItem('b', 'tep_report', null));
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentIds(server)).toEqual(['a']);
});

test('retries come after 30 s, 2 min and 10 min, and then stop', async () => {
  const attemptTimesMs = [];
  const { runtime } = await startWithNoticeReply(() => {
    attemptTimesMs.push(Date.now());
    dropConnection();
  });

  await submitItems(runtime, buildItem('a'));
  await jest.advanceTimersByTimeAsync(MS_PER_DAY);

  const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]);
  expect(delaysMs).toEqual([30 * MS_PER_SECOND, 2 * MS_PER_MINUTE, 10 * MS_PER_MINUTE]);
});

test.each([
  ['a manual retry', ({ runtime }) => getUserScope(runtime).sender.restart()],
  ['a change of network', ({ services }) => services.network.setIsConnected(true)],
  ['a return to the foreground', ({ runtime }) => runtime.setIsInForeground(true)],
  ['the background task', ({ runtime }) => runtime.sendOutbox()],
])('%s sends an item whose retries ran out', async (_name, restartSending) => {
  const app = await startWithNoticeReply(dropConnection);
  await submitItems(app.runtime, buildItem('a'));
  await jest.advanceTimersByTimeAsync(MS_PER_DAY);
  app.server.routes[NOTICE_ROUTE] = acceptSubmission;

  restartSending(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(listStates(app.runtime)).toEqual(['received']);
});

test('time with no network spends no attempt', async () => {
  const { runtime, services, server } = await createTestRuntime();
  services.network.setIsConnected(false);

  await submitItems(runtime, buildItem('a'));
  await jest.advanceTimersByTimeAsync(7 * MS_PER_DAY);

  expect(server.requests).toEqual([]);
});

test.each([
  ['a dropped connection', dropConnection],
  ['408', buildRefusal(408, 'Timeout')],
  ['429', buildRefusal(429, 'Slow down')],
  ['503', buildRefusal(503, 'Unavailable')],
  ['a captive portal’s 200', buildCaptivePortalPage(200)],
  ['a captive portal’s 401', buildCaptivePortalPage(401)],
  ['a captive portal’s 403', buildCaptivePortalPage(403)],
  ['a reply that was cut short', '{"id":"a","recei'],
])('%s leaves the item queued', async (_name, reply) => {
  const { runtime } = await startWithNoticeReply(reply);

  await submitItems(runtime, buildItem('a'));

  expect(listStates(runtime)).toEqual(['queued']);
});

test('a refusal fails the item with the reason', async () => {
  const { runtime } = await startWithNoticeReply(buildRefusal(422, 'Add at least one species.'));

  await submitItems(runtime, buildItem('a'));

  expect(listItems(runtime)).toMatchObject([
    { state: 'failed', error: 'Add at least one species.' },
  ]);
});

test('an item in backoff holds back its own trip, and no other report', async () => {
  const { runtime } = await startWithNoticeReply(buildRefusal(500, 'Error'));

  await submitItems(
    runtime,
    buildItem('a'),
    buildItem('b', 'effort_day'),
    buildItem('c', 'manual_position_report', null),
  );

  expect(listStates(runtime)).toEqual(['queued', 'queued', 'received']);
});

test('a failed pre-trip notice blocks every item of its trip', async () => {
  const routes = { 'POST /pre-trip-notices': buildRefusal(422, 'Refused') };
  const { runtime } = await createTestRuntime({ routes });

  await submitItems(runtime, buildItem('trip-1', 'pre_trip_notice'), buildItem('a'));

  expect(listStates(runtime)).toEqual(['failed', 'queued']);
});

test('any other failed item blocks only the disposal record', async () => {
  const { runtime } = await startWithNoticeReply(buildRefusal(422, 'Refused'));

  await submitItems(
    runtime,
    buildItem('a'),
    buildItem('b', 'disposal_record'),
    buildItem('c', 'effort_day'),
  );

  expect(listStates(runtime)).toEqual(['failed', 'queued', 'received']);
});

test('a resent item goes before the items that it blocked', async () => {
  const { runtime, server } = await startWithNoticeReply(buildRefusal(422, 'Refused'));
  await submitItems(runtime, buildItem('a'), buildItem('b', 'disposal_record'));
  server.routes[NOTICE_ROUTE] = acceptSubmission;

  await submitItems(runtime, buildItem('a'));

  expect(listSentIds(server)).toEqual(['a', 'a', 'b']);
});

test('archiving a failed pre-trip notice keeps its trip’s items, and sends none', async () => {
  const routes = { 'POST /pre-trip-notices': buildRefusal(422, 'Refused') };
  const { runtime } = await createTestRuntime({ routes });
  await submitItems(runtime, buildItem('trip-1', 'pre_trip_notice'), buildItem('a'));

  await getUserScope(runtime).outboxStore.getState().archive('trip-1');
  await getUserScope(runtime).sender.restart();

  expect(listItems(runtime)).toMatchObject([
    { state: 'failed', isArchived: true },
    { state: 'queued', isArchived: true },
  ]);
});

test('a reconnection during the last attempt starts the retries again', async () => {
  const { runtime, services, server } = await startWithNoticeReply(dropConnection);
  await submitItems(runtime, buildItem('a'));
  await jest.advanceTimersByTimeAsync(5 * MS_PER_MINUTE);
  server.routes[NOTICE_ROUTE] = () => {
    server.routes[NOTICE_ROUTE] = acceptSubmission;
    services.network.setIsConnected(true);
    dropConnection();
  };

  await jest.advanceTimersByTimeAsync(MS_PER_DAY);

  expect(listStates(runtime)).toEqual(['received']);
});

test('a reply that is read hours after its request does not set the clock', async () => {
  const { runtime, server } = await startWithNoticeReply((request) => {
    jest.setSystemTime(Date.now() + 3 * MS_PER_HOUR);
    return acceptSubmission(request);
  });
  server.clockOffsetMs = -3 * MS_PER_HOUR;

  await submitItems(runtime, buildItem('a'));

  expect(runtime.clock.getNowMs()).toBe(Date.now());
});
