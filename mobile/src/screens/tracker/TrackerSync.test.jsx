import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addSubmission,
  buildOperationReply,
  buildWeightContent,
  getTimeFromNow,
} from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { buildManualReport, buildTracker } from '../../../test/trackerBuilders';
import { formatClockTime, MS_PER_HOUR, MS_PER_MINUTE, toMs } from '../../domain/time';

const TRACKER_ROUTE = 'GET /tracker/vessel-1';

async function openHome({ tracker = buildTracker(180), symbol = 'T1', ...options } = {}) {
  const operation = buildOperationReply({ symbol });
  const routes = { [TRACKER_ROUTE]: tracker };
  return { ...(await renderApp({ operations: [operation], routes, ...options })), operation };
}

function listReminders({ services }) {
  const reminders = [...services.notifications.scheduled.values()];
  return reminders.filter(({ id }) => id.startsWith('manualReport/'));
}

async function waitForReminders(app) {
  await waitFor(() => expect(listReminders(app)).toHaveLength(40));
  return listReminders(app);
}

test('Home says when the next report is due', async () => {
  const tracker = buildTracker(180);

  await openHome({ tracker, symbol: 'RQ' });

  const dueTime = formatClockTime(toMs(tracker.lastPingAt) + 4 * MS_PER_HOUR);
  // An accessible name has ordinary spaces in place of no-break ones.
  const name = new RegExp(`Next manual report due by .*${dueTime.replace(/\s/, ' ')}`);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a trawler is reminded hourly, from 10 minutes before its report is due', async () => {
  const report = buildManualReport('report-1', 20);
  const app = await openHome({ tracker: buildTracker(180, { manualReports: [report] }) });

  const reminders = (await waitForReminders(app)).slice(0, 3);

  const minutesAfterReport = reminders.map(({ atMs }) => (atMs - toMs(report.at)) / MS_PER_MINUTE);
  expect(minutesAfterReport).toEqual([50, 110, 170]);
});

test('a tap on a reminder opens the form', async () => {
  const app = await openHome();
  const [reminder] = await waitForReminders(app);

  await act(async () => app.services.notifications.tap(reminder.id));

  expect(await screen.findByRole('button', { name: 'Submit position' })).toBeOnTheScreen();
});

test('a report with no signal moves the due time, and is shown as not received', async () => {
  const app = await openHome();
  await app.setIsConnected(false);
  await press(/Report your position now/);
  await screen.findByText('GPS, within 8 m');

  await press('Submit position');
  await press('Done');

  const name = /Next manual report due.*hasn’t reached Fisheries/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('reminders stop when pings resume', async () => {
  const app = await openHome();
  await waitForReminders(app);
  app.server.routes[TRACKER_ROUTE] = buildTracker(0);

  await app.publishTopics(['tracker']);

  await waitFor(() => expect(listReminders(app)).toEqual([]));
});

test('reminders stop when the trip lands', async () => {
  const app = await openHome();
  await waitForReminders(app);
  addSubmission(app.operation, 'quota_notice', buildWeightContent(100));

  await app.publishTopics(['submissions']);

  await waitFor(() => expect(listReminders(app)).toEqual([]));
});

test('a fault that was known at the last sync keeps its reminders', async () => {
  const app = await openHome({ tracker: buildTracker(400, { checkedAt: getTimeFromNow(-180) }) });

  expect((await waitForReminders(app))[0].title).toBe('Your position report is overdue');
});

test('a tracker that was reporting at a sync 3 hours ago gets no reminder', async () => {
  const app = await openHome({ tracker: buildTracker(181, { checkedAt: getTimeFromNow(-180) }) });

  await screen.findByRole('button', { name: 'Tracker: can’t check' });

  expect(listReminders(app)).toEqual([]);
});

test('no reminder is promised when notifications are refused', async () => {
  await openHome({
    prepareServices: ({ notifications }) =>
      notifications.getPermission.mockResolvedValue('blocked'),
  });

  expect(await screen.findByRole('button', { name: /set an alarm/ })).toBeOnTheScreen();
});
