import { screen, waitFor } from '@testing-library/react-native';
import {
  addSubmission,
  buildOperationReply,
  buildSubmission,
  buildWeightContent,
  getTimeFromNow,
  OFFICER,
} from '../../../../test/builders';
import { press, renderApp, typeText } from '../../../../test/renderApp';
import { dropConnection } from '../../../../test/stubServer';

const PATH = '/officer/submissions/notice-1';

function buildDetail(fields) {
  const notice = buildSubmission('quota_notice', buildWeightContent(615), { id: 'notice-1' });
  return { ...notice, versions: [notice], operation: null, ...fields };
}

function renderDetail(detail, routes = {}) {
  return renderApp({
    user: OFFICER,
    route: ['OfficerSubmission', { submissionId: detail.id }],
    routes: { [`GET ${PATH}`]: detail, [`POST ${PATH}/query`]: detail, ...routes },
  });
}

test('explains a flag in words', async () => {
  await renderDetail(buildDetail({ flags: ['over_quota'] }));

  expect(await screen.findByText(/past the season’s allocation/)).toBeOnTheScreen();
});

test('shows the submitted and received times in Brisbane time, with the delay', async () => {
  await renderDetail(
    buildDetail({ submittedAt: '2026-03-09T22:00:00Z', receivedAt: '2026-03-09T23:40:00Z' }),
  );

  expect(await screen.findByText('10 Mar 2026, 8:00 am')).toBeOnTheScreen();
  expect(screen.getByText('10 Mar 2026, 9:40 am')).toBeOnTheScreen();
  expect(screen.getByText('1 h 40 min')).toBeOnTheScreen();
});

test('shows the reply of the fisher', async () => {
  const reply = {
    kind: 'replied',
    actorName: 'Test Skipper',
    at: getTimeFromNow(0),
    note: 'It is right.',
  };
  await renderDetail(buildDetail({ events: [reply] }));

  expect(await screen.findByText('It is right.')).toBeOnTheScreen();
  expect(screen.getByText('Fisher replied')).toBeOnTheScreen();
});

test('a replaced notice opens the version that counts', async () => {
  const operation = buildOperationReply();
  const original = addSubmission(operation, 'quota_notice', buildWeightContent(2500), {
    id: 'notice-1',
    supersededById: 'notice-2',
  });
  const correction = addSubmission(
    operation,
    'quota_notice',
    buildWeightContent(250, { supersedesId: original.id }),
    {
      id: 'notice-2',
      receiptNo: 'LF-0004-8214',
    },
  );
  const related = { versions: [original, correction], operation };
  await renderDetail(
    { ...original, ...related },
    { 'GET /officer/submissions/notice-2': { ...correction, ...related } },
  );

  await press(/has since replaced this/);

  expect(await screen.findByRole('heading', { name: 'LF-0004-8214' })).toBeOnTheScreen();
});

test('an acknowledged submission shows its new state', async () => {
  const { server } = await renderDetail(buildDetail());
  server.routes[`POST ${PATH}/acknowledge`] = () => {
    server.routes[`GET ${PATH}`] = buildDetail({ state: 'acknowledged' });
    return server.routes[`GET ${PATH}`];
  };

  await press('Acknowledge');

  expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
});

test('a failed acknowledgement says so', async () => {
  await renderDetail(buildDetail(), { [`POST ${PATH}/acknowledge`]: dropConnection });

  await press('Acknowledge');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Fisheries/);
});

test('a query needs a note', async () => {
  const { server } = await renderDetail(buildDetail());

  await press('Query');
  await press('Send query');

  expect(await screen.findByText('Write what you need the fisher to check.')).toBeOnTheScreen();
  expect(server.listBodies(`POST ${PATH}/query`)).toEqual([]);
});

test('a query sends its note', async () => {
  const { server } = await renderDetail(buildDetail());

  await press('Query');
  await typeText('Note', 'Check the weight. ');
  await press('Send query');

  await waitFor(() =>
    expect(server.listBodies(`POST ${PATH}/query`)).toEqual([{ note: 'Check the weight.' }]),
  );
});

test('a query that cannot be sent keeps its note', async () => {
  await renderDetail(buildDetail(), { [`POST ${PATH}/query`]: dropConnection });
  await press('Query');
  await typeText('Note', 'Check the weight.');

  await press('Send query');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Fisheries/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Check the weight.');
});

test('the licence of the trip can be opened', async () => {
  const { server } = await renderDetail(buildDetail({ operation: buildOperationReply() }));

  await press('Open licence and quota');

  await waitFor(() =>
    expect(server.listBodies('GET /officer/authorities/licence-2')).toHaveLength(1),
  );
});
