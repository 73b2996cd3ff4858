import { screen, waitFor } from '@testing-library/react-native';
import {
  buildPage,
  CORAL_TROUT,
  getTimeFromNow,
  OFFICER,
  PRIMARY_VESSEL,
} from '../../../../test/builders';
import { press, renderApp } from '../../../../test/renderApp';
import { dropConnection } from '../../../../test/stubServer';

function buildArrival(fields) {
  return {
    operationId: 'operation-1',
    latestNoticeId: 'notice-1',
    vessel: PRIMARY_VESSEL,
    fisherName: 'Test Skipper',
    landingPlace: 'Bowen',
    expectedLandAt: getTimeFromNow(90.9),
    emergencyReason: null,
    amendment: null,
    onBoard: { source: 'notice', lines: [{ species: CORAL_TROUT, weightKg: 250 }] },
    ...fields,
  };
}

const KESTREL_ARRIVAL = buildArrival({
  operationId: 'operation-2',
  vessel: { name: 'Kestrel', mark: 'FQ052' },
  landingPlace: 'Gladstone',
});

function buildArrivalsPage(items, fields) {
  const landingPlaces = ['Bowen', 'Gladstone'].map((name) => ({ name, arrivalCount: 1 }));
  return { ...buildPage(items), landingPlaces, ...fields };
}

async function openArrivals(reply) {
  const app = await renderApp({ user: OFFICER, routes: { 'GET /officer/arrivals': reply } });
  await app.openTab('Arrivals');
  return app;
}

function renderArrivals(...arrivals) {
  return openArrivals(buildArrivalsPage(arrivals));
}

async function filterByGladstone() {
  await press('Landing place: All landing places');
  await press(/Gladstone/, 'radio');
}

test('a boat shows its landing place, the time left and what is on board', async () => {
  await renderArrivals(buildArrival());

  expect(await screen.findByRole('button', { name: /Coral Dawn/ })).toHaveTextContent(
    /Bowen.*Landing in 1 h 30 min.*250 kg declared on board/,
  );
});

test('a boat past its landing time is marked overdue', async () => {
  await renderArrivals(buildArrival({ expectedLandAt: getTimeFromNow(-40) }));

  expect(await screen.findByText('Overdue by 40 min')).toBeOnTheScreen();
});

test('an emergency shows its reason', async () => {
  await renderArrivals(buildArrival({ emergencyReason: 'Taking on water' }));

  expect(await screen.findByText('Taking on water')).toBeOnTheScreen();
});

test('an amendment shows the previous landing place', async () => {
  await renderArrivals(
    buildArrival({ amendment: { oldPlace: 'Mackay', newPlace: 'Bowen', reason: 'Weather' } }),
  );

  expect(await screen.findByText('Changed from Mackay')).toBeOnTheScreen();
});

test('the filter keeps the boats of one landing place, also offline', async () => {
  const app = await renderArrivals(buildArrival(), KESTREL_ARRIVAL);
  await screen.findByText('Coral Dawn');
  await app.setIsConnected(false);

  await filterByGladstone();

  expect(await screen.findByText('Kestrel')).toBeOnTheScreen();
  expect(screen.queryByText('Coral Dawn')).toBeNull();
});

test('the filter finds a boat beyond the loaded pages', async () => {
  await openArrivals(({ params }) => {
    if (params.landingPlace) return buildArrivalsPage([KESTREL_ARRIVAL]);
    return params.cursor
      ? dropConnection()
      : buildArrivalsPage([buildArrival()], { nextCursor: '30' });
  });

  await filterByGladstone();

  expect(await screen.findByText('Kestrel')).toBeOnTheScreen();
});

test('the note about boats with no landing time opens Trackers', async () => {
  await renderArrivals(buildArrival());

  await press(/no landing time/);

  expect(await screen.findByRole('heading', { name: 'Trackers' })).toBeOnTheScreen();
});

test('a boat opens its latest notice', async () => {
  const { server } = await renderArrivals(buildArrival());

  await press(/Coral Dawn/);

  await waitFor(() =>
    expect(server.listBodies('GET /officer/submissions/notice-1')).toHaveLength(1),
  );
});

test('with no boats, it says when one will appear', async () => {
  await renderArrivals();

  expect(await screen.findByText('No boats expected')).toBeOnTheScreen();
});
