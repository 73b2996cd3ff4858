import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildQuotaUnit, FISHER } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../test/stubServer';
import { buildLoggedTrip, submitNotice } from '../../../test/trips';
import { MS_PER_DAY } from '../../domain/time';

const route = ['Quota'];

afterEach(() => jest.restoreAllMocks());

test('a unit shows its allocation, reported and available weight', async () => {
  await renderApp({ route });

  expect(await screen.findByRole('button', { name: 'Coral trout' })).toHaveTextContent(
    /600 kg available.*Reported 400 kg.*Allocation 1,000 kg/,
  );
});

test('a unit below 0 is marked as over quota', async () => {
  await renderApp({ route, units: [buildQuotaUnit({ reportedKg: 1012.5 })] });

  expect(await screen.findByRole('button', { name: 'Coral trout' })).toHaveTextContent(
    /−12.5 kg available.*Over quota/,
  );
});

test('unsent weight is shown apart from the reported weight', async () => {
  const app = await renderApp({
    operations: [buildLoggedTrip()],
    route: ['QuotaNotice', { kind: 'weight' }],
  });
  await app.setIsConnected(false);
  await submitNotice();

  await app.navigate(...route);

  expect(await screen.findByRole('button', { name: 'Coral trout' })).toHaveTextContent(
    /Reported 400 kg.*238 kg more waiting to send/,
  );
});

test('an earlier season has its own list', async () => {
  const earlierUnit = buildQuotaUnit({
    id: 'unit-0',
    season: '2025-26',
    startsOn: '2025-07-01',
    endsOn: '2026-06-30',
  });
  await renderApp({ route, units: [buildQuotaUnit(), earlierUnit] });

  await press('Earlier', 'radio');

  expect(screen.getByText('2025-26')).toBeOnTheScreen();
});

test('the balances outlast a failed refetch, a restart and seven days offline', async () => {
  const app = await renderApp();
  app.server.routes['GET /me/quota'] = dropConnection;
  await app.publishTopics([]);
  await waitFor(() =>
    expect(app.services.storage.entries.get(`landfall/cache/${FISHER.id}`)).toContain(
      '"status":"error"',
    ),
  );
  await app.setIsConnected(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7.5 * MS_PER_DAY);

  await app.restart();
  await app.navigate(...route);

  expect(screen.getByText('Reported 400 kg')).toBeOnTheScreen();
  expect(screen.getByText('Synced 7 days ago')).toBeOnTheScreen();
});

test('a failed first read offers a retry', async () => {
  await renderApp({ route, routes: { 'GET /me/quota': buildRefusal(503, 'Try again soon.') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a unit opens its history, with the running balance', async () => {
  const entry = {
    submissionId: 'notice-1',
    kind: 'weight',
    countedOn: '2026-11-02',
    weightKg: 400,
    balanceKg: 600,
    isSuperseded: false,
    fisherName: FISHER.displayName,
  };
  await renderApp({ route, routes: { 'GET /me/quota/unit-1/notices': buildPage([entry]) } });

  await press(/^Coral trout/);

  expect(await screen.findByRole('button', { name: 'Weight notice' })).toHaveTextContent(
    /400 kg.*600 kg left/,
  );
});
