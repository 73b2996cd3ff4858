import { act, screen, waitFor } from '@testing-library/react-native';
import { CORAL_TROUT, getTimeFromNow } from '../../../test/builders';
import { pickTime, press, renderApp, typeText } from '../../../test/renderApp';
import { buildLoggedTrip, buildWeighedTrip, submitNotice } from '../../../test/trips';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';

const NOTICE_ROUTE = 'POST /quota-notices';
const LEAD_TIME_ERROR = /Give at least 1 hour’s notice. The earliest time is \d+:\d\d [ap]m/;

function openForm(kind, operation = buildLoggedTrip()) {
  return renderApp({ operations: [operation], route: ['QuotaNotice', { kind }] });
}

async function choosePlace(label, place) {
  await press(new RegExp(`^${label}`));
  await typeText('Search, or type another', place);
  await press(place, 'radio');
}

describe('prior notice', () => {
  test('is prefilled from the log and the trip', async () => {
    const operation = buildLoggedTrip();
    const { server } = await openForm('prior', operation);

    await submitNotice();

    expect(server.listBodies(NOTICE_ROUTE)).toMatchObject([
      {
        kind: 'prior',
        lines: [{ species: CORAL_TROUT, weightKg: 238 }],
        landingPlace: 'Bowen',
        expectedLandAt: operation.expectedLandAt,
      },
    ]);
  });

  test('for 20 minutes ahead is refused, with the earliest time', async () => {
    await openForm('prior');
    await pickTime('Expected landing time', getTimeFromNow(20));

    await press('Review notice');

    expect(await screen.findByText(LEAD_TIME_ERROR)).toBeOnTheScreen();
  });

  test('is refused at Submit if its deadline passed during review', async () => {
    const { server, runtime } = await openForm('prior', buildLoggedTrip({ landingInMinutes: 65 }));
    await press('Review notice');
    jest.spyOn(runtime.clock, 'getNowMs').mockReturnValue(Date.now() + 6 * MS_PER_MINUTE);

    await press('Submit notice');

    expect(await screen.findByText(LEAD_TIME_ERROR)).toBeOnTheScreen();
    expect(server.listBodies(NOTICE_ROUTE)).toEqual([]);
  });

  test('is judged by the server’s clock when the phone’s is 3 hours slow', async () => {
    const operations = [buildLoggedTrip({ landingInMinutes: 3 * 60 + 20 })];
    const app = await renderApp({ operations });
    app.server.clockOffsetMs = 3 * MS_PER_HOUR;
    await app.publishTopics([]);
    await app.navigate('QuotaNotice', { kind: 'prior' });

    await press('Review notice');

    expect(await screen.findByText(LEAD_TIME_ERROR)).toBeOnTheScreen();
  });

  test('carries its values over to an emergency notice', async () => {
    await openForm('prior');
    await typeText('Common coral trout weight in kg', '199');

    await press(/Lodge an emergency notice/);

    expect(await screen.findByText(/not a distress call/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Common coral trout weight in kg')).toHaveDisplayValue('199');
  });

  test('for another place is preceded by an amending notice', async () => {
    const { server } = await openForm('prior');
    await choosePlace('Landing place', 'Mackay');
    await press('Weather', 'radio');

    await submitNotice();

    await screen.findByText('Received by Fisheries');
    expect(server.requests.filter(({ body }) => body?.id)).toMatchObject([
      { route: 'POST /amending-notices', body: { newPlace: 'Mackay', reason: 'Weather' } },
      { route: NOTICE_ROUTE, body: { kind: 'prior', landingPlace: 'Mackay' } },
    ]);
  });

  test('is unavailable once the trip has landed', async () => {
    await openForm('prior', buildWeighedTrip(250).operation);

    expect(screen.getByText(/under way and has not landed/)).toBeOnTheScreen();
  });
});

describe('emergency notice', () => {
  test('needs a reason of 10 characters', async () => {
    await openForm('emergency');
    await typeText('Why you can’t wait an hour', '  Storm   ');

    await press('Review notice');

    expect(await screen.findByText('Give a reason of at least 10 characters.')).toBeOnTheScreen();
  });

  test('needs no lead time', async () => {
    await openForm('emergency');
    await press('Engine trouble', 'radio');
    await press('Now');

    await submitNotice();

    expect(await screen.findByText('Received by Fisheries')).toBeOnTheScreen();
  });
});

describe('amending notice', () => {
  test('is unavailable with no active trip', async () => {
    await renderApp({ route: ['AmendingNotice'] });

    expect(screen.getByText(/only change the landing place of an active trip/)).toBeOnTheScreen();
  });

  test('offers the nearest places as chips', async () => {
    await renderApp({ operations: [buildLoggedTrip()], route: ['AmendingNotice'] });

    expect(screen.getByRole('radio', { name: 'Airlie Beach' })).toBeOnTheScreen();
  });

  test('changes the current place before it is sent, also to a typed one', async () => {
    const app = await renderApp({ operations: [buildLoggedTrip()], route: ['AmendingNotice'] });
    await app.setIsConnected(false);
    await choosePlace('New landing place', 'Dingo Beach ramp');
    await press('Tide', 'radio');
    await submitNotice();
    await press('Done');

    await app.navigate('AmendingNotice');

    expect(screen.getByText(/^Dingo Beach ramp · /)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const listReminderTitles = ({ services }) =>
    [...services.notifications.scheduled.values()].map((reminder) => reminder.title);

  test('are scheduled before the prior notice is due', async () => {
    const app = await renderApp({ operations: [buildLoggedTrip()] });

    await waitFor(() =>
      expect(listReminderTitles(app)).toEqual(
        Array(2).fill(expect.stringMatching(/^Prior notice due by/)),
      ),
    );
  });

  test('become a "not sent" reminder when the notice is saved offline', async () => {
    const app = await openForm('prior');
    await app.setIsConnected(false);

    await submitNotice();

    await waitFor(() => expect(listReminderTitles(app)).toEqual(['Prior notice not sent']));
  });

  test('are cancelled when the notice is received', async () => {
    const app = await openForm('prior');
    await app.setIsConnected(false);
    await submitNotice();

    await app.setIsConnected(true);

    await waitFor(() => expect(listReminderTitles(app)).toEqual([]));
  });

  test('warn of an emergency notice that is still unsent', async () => {
    const app = await openForm('emergency');
    await app.setIsConnected(false);
    await press('Engine trouble', 'radio');

    await submitNotice();

    await waitFor(() => expect(listReminderTitles(app)).toEqual(['Emergency notice not sent']));
  });

  test('open the form of their own trip, over another trip’s form', async () => {
    const [dueTrip, landedTrip] = [buildLoggedTrip(), buildWeighedTrip(50).operation];
    const { services, server } = await renderApp({
      operations: [dueTrip, landedTrip],
      route: ['QuotaNotice', { kind: 'weight', operationId: landedTrip.id }],
    });

    await act(async () => services.notifications.tap(`prior/${dueTrip.id}/15`));
    await submitNotice();

    expect(server.listBodies(NOTICE_ROUTE)).toMatchObject([
      { kind: 'prior', operationId: dueTrip.id },
    ]);
  });

  test('being denied does not stop a notice', async () => {
    await renderApp({
      operations: [buildLoggedTrip()],
      route: ['QuotaNotice', { kind: 'prior' }],
      prepareServices: ({ notifications }) =>
        notifications.getPermission.mockResolvedValue('blocked'),
    });

    await submitNotice();

    expect(await screen.findByText('Received by Fisheries')).toBeOnTheScreen();
  });
});
