import { screen } from '@testing-library/react-native';
import { buildPage, getTimeFromNow, OFFICER } from '../../../../test/builders';
import { press, renderApp, typeText } from '../../../../test/renderApp';
import { buildManualReport, buildTracker } from '../../../../test/trackerBuilders';

const BOARD_ROUTE = 'GET /officer/trackers';

function buildItem(name, pingAgeMinutes, fields) {
  return {
    ...buildTracker(pingAgeMinutes),
    vessel: { id: name.replace(' ', '-'), name, mark: 'FQ100' },
    state: 'reporting',
    fishery: 'trawl',
    fisherName: 'Test Skipper',
    licenceNumber: 'PL20001',
    faultOpenedAt: null,
    lastManualReportAt: null,
    manualReportDueAt: null,
    isOverdue: false,
    ...fields,
  };
}

function buildBoard(fields) {
  const items = [
    buildItem('Northern Light', 300, {
      state: 'not_reporting',
      lastManualReportAt: getTimeFromNow(-90),
      manualReportDueAt: getTimeFromNow(-30),
      isOverdue: true,
    }),
    buildItem('Sea Wren', 2),
  ];
  const feed = { feedState: 'running', outageStartedAt: null };
  return { ...buildPage(items), ...feed, checkedAt: getTimeFromNow(0), ...fields };
}

async function openBoard(board = buildBoard()) {
  const app = await renderApp({ user: OFFICER, routes: { [BOARD_ROUTE]: board } });
  await app.openTab('Trackers');
  return app;
}

test('a vessel shows its last ping, last manual report and that one is overdue', async () => {
  await openBoard();

  expect(await screen.findByRole('button', { name: /Northern Light/ })).toHaveTextContent(
    /Last ping 5 h ago.*Manual report 1 h 30 min ago.*Overdue since/,
  );
});

test('a count tile filters the list', async () => {
  await openBoard();

  await press('Overdue');

  expect(screen.getByText(/Northern Light/)).toBeOnTheScreen();
  expect(screen.queryByText(/Sea Wren/)).toBeNull();
});

test('a search that matches nothing says so', async () => {
  await openBoard();

  await typeText('Boat, fisher or tracker', 'kestrel');

  expect(screen.getByText('No boats match')).toBeOnTheScreen();
});

test('a feed outage is announced', async () => {
  await openBoard(buildBoard({ feedState: 'outage', outageStartedAt: getTimeFromNow(-45) }));

  expect(await screen.findByRole('alert', { name: /Feed outage/ })).toBeOnTheScreen();
});

test('offline, the board is not shown as current', async () => {
  const app = await openBoard();
  await screen.findByText(/Sea Wren/);

  await app.setIsConnected(false);

  expect(await screen.findByText(/Last synced just now/)).toBeOnTheScreen();
});

test('a live update refreshes the list', async () => {
  const app = await openBoard();
  await screen.findByText(/Sea Wren/);
  app.server.routes[BOARD_ROUTE] = buildBoard({ items: [] });

  await app.publishTopics(['tracker']);

  expect(await screen.findByText('No boats at sea')).toBeOnTheScreen();
});

test('a vessel opens with its manual reports', async () => {
  const app = await openBoard();
  const manualReports = [buildManualReport('report-1', 90)];
  app.server.routes['GET /tracker/Northern-Light'] = buildTracker(300, { manualReports });

  await press(/Northern Light/);

  expect(await screen.findByText('19° 45.000′ S 148° 48.000′ E')).toBeOnTheScreen();
});
