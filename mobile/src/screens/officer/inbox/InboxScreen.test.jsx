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

const LIST_ROUTE = 'GET /officer/submissions';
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

  test('offline, the loaded rows stay with their age', async () => {
    const app = await renderInbox([buildNotice(250)]);

    await app.setIsConnected(false);

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
    expect(screen.getByText(/250 kg/)).toBeOnTheScreen();
  });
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
    const { services } = await renderInbox([]);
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
