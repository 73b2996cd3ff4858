import { screen, waitFor } from '@testing-library/react-native';
import {
  buildPage,
  buildSubmission,
  buildWeightContent,
  getTimeFromNow,
  OFFICER,
} from '../../../../test/builders';
import { pickTime, press, renderApp, typeText } from '../../../../test/renderApp';
import { dropConnection } from '../../../../test/stubServer';

const LIST_PATH = '/officer/submissions';
const LIST_ROUTE = `GET ${LIST_PATH}`;
const BULK_ROUTE = 'POST /officer/submissions/acknowledge';

function buildNotice(weightKg, fields, content) {
  return buildSubmission('quota_notice', buildWeightContent(weightKg, content), fields);
}

function renderInbox(submissions, routes = {}) {
  return renderApp({
    user: OFFICER,
    routes: {
      [LIST_ROUTE]: buildPage(submissions),
      'GET /officer/submissions/counts': { emergency: 1, flagged: 7, toReview: 1000 },
      [BULK_ROUTE]: ({ body }) => ({ acknowledgedIds: body.submissionIds }),
      ...routes,
    },
  });
}

/** The cache is written to storage at most once a second. */
function waitUntilCached({ services }, path) {
  const readCache = () => services.storage.entries.get(`landfall/cache/${OFFICER.id}`);
  return waitFor(() => expect(readCache()).toContain(`"${path}"`), { timeout: 5000 });
}

function getLastListParams({ server }) {
  const { cursor: _cursor, ...params } = server.requests.findLast(
    ({ route }) => route === LIST_ROUTE,
  ).params;
  return params;
}

describe('list', () => {
  test('a row names the boat, the weight and each flag', async () => {
    await renderInbox([buildNotice(615, { flags: ['over_quota', 'prior_weight_mismatch'] })]);

    expect(await screen.findByRole('button', { name: /Weight notice/ })).toHaveTextContent(
      /Coral Dawn FQ118 · 615 kg.*Over quota.*Differs from prior/,
    );
  });

  test('an emergency shows the time left until it lands', async () => {
    await renderInbox([
      buildNotice(80, {}, { kind: 'emergency', expectedLandAt: getTimeFromNow(27.9) }),
    ]);

    expect(await screen.findByText('Landing in 27 min')).toBeOnTheScreen();
  });

  test('a count at the limit of the server is shown as 999+', async () => {
    await renderInbox([]);

    expect(await screen.findByRole('button', { name: /To review/ })).toHaveTextContent(/999\+/);
  });

  test('a live update adds the new submission', async () => {
    const app = await renderInbox([]);
    await screen.findByText('Nothing lodged yet');
    app.server.routes[LIST_ROUTE] = buildPage([buildNotice(250)]);

    await app.publishTopics(['submissions']);

    expect(await screen.findByText(/250 kg/)).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const app = await renderInbox([], { [LIST_ROUTE]: dropConnection });
    app.server.routes[LIST_ROUTE] = buildPage([buildNotice(250)]);

    await press('Try again');

    expect(await screen.findByText(/250 kg/)).toBeOnTheScreen();
  });

  test('a failed refresh keeps the rows, and can be retried', async () => {
    const app = await renderInbox([buildNotice(250)]);
    app.server.routes[LIST_ROUTE] = dropConnection;
    await app.publishTopics(['submissions']);
    await screen.findByText(/Tap to try again/);
    app.server.routes[LIST_ROUTE] = buildPage([buildNotice(300)]);

    await press(/Not up to date/);

    expect(await screen.findByText(/300 kg/)).toBeOnTheScreen();
  });

  test('offline, the loaded rows stay with their age', async () => {
    const app = await renderInbox([buildNotice(250)]);

    await app.setIsConnected(false);

    expect(await screen.findByText(/Last synced just now/)).toBeOnTheScreen();
    expect(screen.getByText(/250 kg/)).toBeOnTheScreen();
  });
});

describe('after a restart without signal', () => {
  async function restartOffline() {
    const app = await renderInbox([buildNotice(250, { flags: ['over_quota'] })]);
    await waitUntilCached(app, LIST_PATH);
    await waitUntilCached(app, `${LIST_PATH}/counts`);
    await app.setIsConnected(false);
    await app.restart();
  }

  test('the rows are listed', async () => {
    await restartOffline();

    expect(await screen.findByText(/250 kg/)).toBeOnTheScreen();
  });

  test('the counts are shown', async () => {
    await restartOffline();

    expect(await screen.findByRole('button', { name: /Flagged/ })).toHaveTextContent(/^7/);
  });

  test('a row that was never opened can be read', async () => {
    await restartOffline();

    await press(/250 kg/);

    expect(await screen.findByText(/past the season’s allocation/)).toBeOnTheScreen();
  });
});

test('an acknowledged submission leads to the next one to review', async () => {
  const acknowledged = buildNotice(100, { state: 'acknowledged' });
  await renderInbox([acknowledged, buildNotice(200, { receiptNo: 'LF-0004-8214' })]);
  await press(/100 kg/);

  await press('Next to review');

  expect(await screen.findByRole('heading', { name: 'LF-0004-8214' })).toBeOnTheScreen();
});

describe('filters', () => {
  test('a tile lists what it counts', async () => {
    const app = await renderInbox([]);

    await press(/Flagged/);

    await waitFor(() => expect(getLastListParams(app)).toEqual({ state: 'received', flag: 'any' }));
  });

  test('the sheet applies the chosen filters', async () => {
    const app = await renderInbox([]);

    await press('Filters');
    await press('State: All');
    await press('Queried', 'radio');
    await press('Fishery: All');
    await press('Trawl', 'radio');
    await press('Apply filters');

    await waitFor(() =>
      expect(getLastListParams(app)).toEqual({ state: 'queried', fishery: 'trawl' }),
    );
  });

  test('reversed dates are refused', async () => {
    await renderInbox([]);
    await press('Filters');
    await pickTime('Received from', '2027-03-11T00:00:00Z');
    await pickTime('Received up to', '2027-03-10T00:00:00Z');

    await press('Apply filters');

    expect(await screen.findByText('Choose a date on or after the first one.')).toBeOnTheScreen();
  });

  test('a chip removes its own filter', async () => {
    const app = await renderInbox([]);
    await press(/Flagged/);

    await press('Remove filter: To review');

    await waitFor(() => expect(getLastListParams(app)).toEqual({ flag: 'any' }));
  });

  test('search text is sent to the server', async () => {
    const app = await renderInbox([]);

    await typeText('Boat, licence or receipt', 'Sea Wren ');

    await waitFor(() => expect(getLastListParams(app)).toEqual({ search: 'Sea Wren' }));
  });

  test('offline, the previous rows are not shown as the result of a new filter', async () => {
    const app = await renderInbox([buildNotice(250)]);
    await app.setIsConnected(false);

    await press(/Emergency/);

    expect(await screen.findByText('No signal')).toBeOnTheScreen();
  });
});

describe('bulk acknowledgement', () => {
  test('sends the ticked submissions', async () => {
    const ticked = buildNotice(100);
    const { server } = await renderInbox([ticked, buildNotice(200)]);

    await press('Select several');
    await press(/100 kg/, 'checkbox');
    await press('Acknowledge 1');

    expect(await screen.findByText('1 acknowledged.')).toBeOnTheScreen();
    expect(server.listBodies(BULK_ROUTE)).toEqual([{ submissionIds: [ticked.id] }]);
  });

  test('selecting the routine ones leaves out a flagged one', async () => {
    await renderInbox([buildNotice(100), buildNotice(200, { flags: ['over_quota'] })]);

    await press('Select several');
    await press('Select routine ones');

    expect(screen.getByRole('checkbox', { name: /100 kg/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /200 kg/ })).not.toBeChecked();
  });

  test('says how many another officer had already reviewed', async () => {
    const notices = [buildNotice(100), buildNotice(200)];
    await renderInbox(notices, { [BULK_ROUTE]: { acknowledgedIds: [notices[0].id] } });

    await press('Select several');
    await press('Select routine ones');
    await press('Acknowledge 2');

    expect(await screen.findByText(/1 was left as it is/)).toBeOnTheScreen();
  });

  test('a failure keeps the selection', async () => {
    await renderInbox([buildNotice(100)], { [BULK_ROUTE]: dropConnection });

    await press('Select several');
    await press('Select routine ones');
    await press('Acknowledge 1');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Fisheries/);
    expect(screen.getByRole('checkbox', { name: /100 kg/ })).toBeChecked();
  });
});

describe('exports', () => {
  test('the export of submissions starts with the filters of the inbox', async () => {
    const { services } = await renderInbox([buildNotice(250)]);
    await press(/Emergency/);

    await press('Export');
    await press('Export submissions');

    const [[{ url }]] = services.files.shareDownload.mock.calls;
    expect(url).toMatch(/\/officer\/exports\/submissions\?state=received&kind=emergency$/);
  });

  test('a failed export says so', async () => {
    const app = await renderInbox([]);
    app.services.files.shareDownload.mockRejectedValue(new Error('Network Error'));
    await app.navigate('Exports');

    await press('Export balances');

    expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t finish/);
  });
});
