import { screen, waitFor } from '@testing-library/react-native';
import { buildReceipt } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../test/stubServer';
import { acceptSubmission } from '../../../test/testRuntime';
import { buildLoggedTrip, buildWeighedTrip, submitNotice } from '../../../test/trips';

const NOTICE_ROUTE = 'POST /quota-notices';

async function lodgePriorNotice(reply) {
  const app = await renderApp({
    operations: [buildLoggedTrip()],
    routes: { [NOTICE_ROUTE]: reply },
    route: ['QuotaNotice', { kind: 'prior' }],
  });
  await submitNotice();
  app.server.routes[NOTICE_ROUTE] = acceptSubmission;
  return app;
}

async function openOutbox(app) {
  await press('Close');
  await app.openTab('Outbox');
}

describe('the result screen', () => {
  test('gives an unsent notice’s deadline and the phone number', async () => {
    await lodgePriorNotice(dropConnection);

    expect(await screen.findByText('Saved, not sent yet')).toBeOnTheScreen();
    expect(
      screen.getByText(/Fisheries needs it by .* Phone it in on 07 5550 0100/),
    ).toBeOnTheScreen();
  });

  test('changes by itself when the receipt arrives', async () => {
    const app = await lodgePriorNotice(dropConnection);

    await app.setIsConnected(true);

    expect(await screen.findByText('LF-0004-8213')).toBeOnTheScreen();
  });

  test('tells the fisher that a notice was received late', async () => {
    await lodgePriorNotice(({ body }) => ({ ...buildReceipt(body.id), flags: ['received_late'] }));

    expect(await screen.findByText(/reached Fisheries after its deadline/)).toBeOnTheScreen();
  });

  test('shares the receipt as a PDF', async () => {
    const { services } = await lodgePriorNotice(acceptSubmission);

    await press('Share receipt');

    expect(services.files.sharePdf).toHaveBeenCalledWith({
      fileName: 'LF-0004-8213.pdf',
      html: expect.stringContaining('238 kg'),
    });
  });
});

describe('a queued item', () => {
  test('counts down to its retry', async () => {
    await openOutbox(await lodgePriorNotice(dropConnection));

    expect(screen.getByText(/Trying again in 0:\d\d/)).toBeOnTheScreen();
  });

  test('is sent by Retry', async () => {
    const app = await lodgePriorNotice(dropConnection);
    await openOutbox(app);

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Prior notice' })).toHaveTextContent(
      /Received/,
    );
  });

  test('is sent on reconnection before any read', async () => {
    const app = await lodgePriorNotice(dropConnection);
    await app.setIsConnected(false);
    app.server.requests.length = 0;

    await app.setIsConnected(true);

    await waitFor(() => expect(app.server.requests.length).toBeGreaterThan(1));
    expect(app.server.requests[0].route).toBe(NOTICE_ROUTE);
  });
});

describe('a failed item', () => {
  const refusal = buildRefusal(409, 'This trip has already landed.');

  test('shows the reason', async () => {
    await openOutbox(await lodgePriorNotice(refusal));

    expect(screen.getByText('This trip has already landed.')).toBeOnTheScreen();
  });

  test('resent unchanged keeps its id and submission time', async () => {
    const { server } = await lodgePriorNotice(refusal);
    await press('Fix and resend');

    await submitNotice();

    const [first, second] = server.listBodies(NOTICE_ROUTE);
    expect(second).toEqual(first);
  });

  test('resent with a change keeps its id and gets a new submission time', async () => {
    const { server } = await lodgePriorNotice(refusal);
    await press('Fix and resend');
    await typeText('Common coral trout weight in kg', '200');

    await submitNotice();

    const [first, second] = server.listBodies(NOTICE_ROUTE);
    expect(second.id).toBe(first.id);
    expect(second.submittedAt).not.toBe(first.submittedAt);
  });

  test('is archived after a confirmation, and can still be read', async () => {
    await openOutbox(await lodgePriorNotice(refusal));
    await press('Archive');

    await press('Archive it');
    await press('Archived · 1', 'radio');

    expect(screen.getByRole('button', { name: /^Prior notice/ })).toBeOnTheScreen();
  });
});

describe('a queried item', () => {
  async function openQueriedOutbox() {
    const { operation, notice } = buildWeighedTrip(250, {
      state: 'queried',
      officerNote: 'The docket shows 205 kg.',
    });
    const app = await renderApp({ operations: [operation] });
    await app.openTab('Outbox');
    return { ...app, notice };
  }

  test('shows the officer’s note', async () => {
    await openQueriedOutbox();

    expect(screen.getByText('The docket shows 205 kg.')).toBeOnTheScreen();
  });

  test('can be replied to', async () => {
    const { server, notice } = await openQueriedOutbox();
    await press('Reply');
    await typeText('Your reply', 'The docket left out one bin.');

    await press('Send reply');

    expect(server.listBodies('POST /query-replies')).toMatchObject([
      { submissionId: notice.id, note: 'The docket left out one bin.' },
    ]);
  });
});

test('an empty outbox says what will show there', async () => {
  const app = await renderApp();

  await app.openTab('Outbox');

  expect(screen.getByText('Nothing lodged yet')).toBeOnTheScreen();
});
