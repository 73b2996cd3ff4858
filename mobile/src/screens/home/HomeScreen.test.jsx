import { screen } from '@testing-library/react-native';
import { buildAuthorities, buildOperationReply, getTimeFromNow } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { buildLoggedTrip, buildWeighedTrip, submitNotice } from '../../../test/trips';
import { toBrisbaneDate } from '../../domain/time';

describe('the next action', () => {
  test.each([
    ['no trip', () => [], 'Lodge pre-trip notice'],
    ['an active trip', () => [buildLoggedTrip()], /^Lodge prior notice by /],
    [
      'a landing in 20 minutes',
      () => [buildLoggedTrip({ landingInMinutes: 20 })],
      /^Prior notice overdue/,
    ],
    ['a landed trip', () => [buildWeighedTrip(250).operation], 'Send disposal record'],
  ])('with %s', async (_name, buildOperations, name) => {
    await renderApp({ operations: buildOperations() });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('of an older open trip is listed too', async () => {
    const newTrip = buildOperationReply({ departAt: getTimeFromNow(-5) });

    await renderApp({ operations: [newTrip, buildWeighedTrip(250).operation] });

    expect(screen.getByRole('button', { name: /^Send disposal record/ })).toBeOnTheScreen();
  });
});

test('an unsent prior notice is named, and its step says so', async () => {
  const app = await renderApp({ operations: [buildLoggedTrip()] });
  await app.setIsConnected(false);
  await press(/^Lodge prior notice/);
  await submitNotice();

  await press('Done');

  expect(
    screen.getByText(/No signal, 1 unsent. Fisheries has not received your prior notice/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Prior: not sent yet')).toBeOnTheScreen();
});

test('a suspension while signed in makes the forms read-only', async () => {
  const app = await renderApp();
  app.server.routes['GET /me/authorities'] = buildAuthorities({
    eligible: false,
    ineligibilityCause: 'primary_licence_suspended',
  });
  await app.publishTopics(['authorities']);
  await screen.findByText(/Read-only/);

  await press('Start trip');

  expect(screen.getByText('You can’t lodge right now')).toBeOnTheScreen();
});

test('a licence that expires in 10 days is announced', async () => {
  const expiry = toBrisbaneDate(getTimeFromNow(10 * 24 * 60));

  await renderApp({ authorities: buildAuthorities({ primaryLicence: { expiry } }) });

  expect(screen.getByText(/The primary licence expires on/)).toBeOnTheScreen();
});

test('the Catch log tile counts the days that are not logged', async () => {
  await renderApp({ operations: [buildLoggedTrip()] });

  expect(screen.getByRole('button', { name: 'Catch log' })).toHaveTextContent(/2 days to log/);
});

describe('the Notices tab', () => {
  test('marks the notice that is due', async () => {
    const app = await renderApp({ operations: [buildLoggedTrip()] });

    await app.openTab('Notices');

    expect(await screen.findByRole('button', { name: 'Prior notice' })).toHaveTextContent(
      /Due.*Lodge by/,
    );
  });

  test('says why a notice is unavailable', async () => {
    const app = await renderApp({ operations: [buildWeighedTrip(250).operation] });

    await app.openTab('Notices');

    expect(await screen.findByRole('button', { name: 'Amending notice' })).toHaveTextContent(
      /already landed/,
    );
  });

  test('lists the trip’s notices with their states', async () => {
    const app = await renderApp({
      operations: [buildWeighedTrip(250, { state: 'acknowledged' }).operation],
    });

    await app.openTab('Notices');

    expect(await screen.findByRole('button', { name: 'Acknowledged' })).toHaveTextContent(
      /Weight notice.*250 kg/,
    );
  });
});
