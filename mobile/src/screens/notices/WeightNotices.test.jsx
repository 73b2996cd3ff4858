import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addSubmission,
  buildOperationReply,
  buildWeightContent,
  CORAL_TROUT,
  REDTHROAT_EMPEROR,
} from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { buildLoggedTrip, buildWeighedTrip, submitNotice } from '../../../test/trips';
import * as inputFrame from '../../components/InputFrame';

const NOTICE_ROUTE = 'POST /quota-notices';
const WEIGHT_LABEL = 'Common coral trout weight in kg';
const route = ['QuotaNotice', { kind: 'weight' }];

function openForm(operation = buildLoggedTrip()) {
  return renderApp({ operations: [operation], route });
}

async function reviewWeight(weightText, operation) {
  const app = await openForm(operation);
  await typeText(WEIGHT_LABEL, weightText);
  await press('Review notice');
  return app;
}

async function addRedthroat() {
  await press('Add species');
  await typeText('Search', 'redthroat');
  await press(/Redthroat emperor/, 'radio');
}

describe('the form', () => {
  test('sends several species in one notice, and reads a decimal comma', async () => {
    const { server } = await openForm();
    await addRedthroat();
    await typeText('Redthroat emperor weight in kg', '7,5');

    await submitNotice();

    expect(server.listBodies(NOTICE_ROUTE)[0].lines).toEqual([
      { species: CORAL_TROUT, weightKg: 238 },
      { species: REDTHROAT_EMPEROR, weightKg: 7.5 },
    ]);
  });

  test('asks what 1,250 means', async () => {
    await reviewWeight('1,250');

    expect(screen.getByText(/Do you mean 1250 or 1.25\?/)).toBeOnTheScreen();
  });

  test('leaves a half-typed number as it is', async () => {
    await openForm();

    await typeText(WEIGHT_LABEL, '145.');

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('145.');
  });

  test('renders only the edited line while typing', async () => {
    await openForm();
    await addRedthroat();
    await typeText(WEIGHT_LABEL, '1');
    const textBoxSpy = jest.spyOn(inputFrame, 'TextBox');

    await typeText(WEIGHT_LABEL, '12');

    const renderedLabels = new Set(textBoxSpy.mock.calls.map(([props]) => props['aria-label']));
    textBoxSpy.mockRestore();
    expect([...renderedLabels]).toEqual([WEIGHT_LABEL]);
  });

  test('keeps 12.5 in its draft when the app is killed', async () => {
    const app = await openForm();
    await typeText(WEIGHT_LABEL, '12.5');

    await app.restart();
    await app.navigate(...route);

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('12.5');
  });

  test('keeps a removed species out of its draft', async () => {
    const app = await openForm();
    await press('Remove Common coral trout');

    await app.restart();
    await app.navigate(...route);

    expect(screen.queryByLabelText(WEIGHT_LABEL)).toBeNull();
  });

  test('needs a species', async () => {
    await openForm(buildOperationReply());

    await press('Review notice');

    expect(screen.getByText('Add at least one species.')).toBeOnTheScreen();
  });

  test('leaves retained fish out of the prefilled weight', async () => {
    const operation = buildLoggedTrip();
    addSubmission(operation, 'quota_notice', buildWeightContent(8, { kind: 'retained' }));

    await openForm(operation);

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('230');
    expect(screen.getByText(/Retained on this trip: Common coral trout 8 kg/)).toBeOnTheScreen();
  });
});

describe('the review step', () => {
  test('shows the quota that is left', async () => {
    await reviewWeight('250');

    expect(screen.getByText('350 kg left')).toBeOnTheScreen();
  });

  test('warns about going over quota, and still allows Submit', async () => {
    await reviewWeight('612.5');

    expect(screen.getByText('12.5 kg over quota')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit notice' })).toBeEnabled();
  });

  test('warns about a weight that is unlike the log', async () => {
    await reviewWeight('2380');

    expect(screen.getByText(/10 times the 238 kg in your log/)).toBeOnTheScreen();
  });

  test('warns about a species that is already weighed', async () => {
    await reviewWeight('20', buildWeighedTrip(200).operation);

    expect(screen.getByText(/You already weighed 200 kg/)).toBeOnTheScreen();
  });

  test('returns to the fields on Back', async () => {
    await reviewWeight('250');

    await press('Back');

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('250');
  });
});

describe('Submit', () => {
  test('tapped twice makes one submission', async () => {
    const { server } = await reviewWeight('250');
    const button = screen.getByRole('button', { name: 'Submit notice' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Received by Fisheries');
    expect(server.listBodies(NOTICE_ROUTE)).toHaveLength(1);
  });

  test('with storage full shows an error, sends nothing and keeps the values', async () => {
    const { services, server } = await reviewWeight('250');
    services.storage.isFull = true;

    await press('Submit notice');

    expect(screen.getByText(/has not been lodged/)).toBeOnTheScreen();
    expect(screen.getByText('250 kg')).toBeOnTheScreen();
    expect(server.listBodies(NOTICE_ROUTE)).toEqual([]);
  });
});

test('a nil catch closes a trip on which nothing was logged', async () => {
  const { server } = await openForm(buildOperationReply());
  await act(async () => fireEvent(screen.getByLabelText('Nil catch'), 'valueChange', true));

  await submitNotice();

  await screen.findByText('Received by Fisheries');
  expect(server.listBodies(NOTICE_ROUTE)).toMatchObject([{ nilCatch: true, lines: [] }]);
  expect(server.listBodies('POST /disposal-records')).toMatchObject([{ lines: [] }]);
});

test('a correction names the notice that it replaces, and the reason', async () => {
  const { operation, notice } = buildWeighedTrip(2500);
  const { server } = await renderApp({
    operations: [operation],
    route: ['SubmissionDetail', { submissionId: notice.id }],
  });
  await press('Correct');
  await typeText(WEIGHT_LABEL, '250');
  await press('Typing mistake', 'radio');

  await submitNotice();

  expect(server.listBodies(NOTICE_ROUTE)).toMatchObject([
    { supersedesId: notice.id, reason: 'Typing mistake', lines: [{ weightKg: 250 }] },
  ]);
});

describe('the retained fish form', () => {
  const openRetainedForm = (operation) =>
    renderApp({ operations: [operation], route: ['QuotaNotice', { kind: 'retained' }] });

  test('says which fish it is for', async () => {
    await openRetainedForm(buildLoggedTrip());

    expect(screen.getByText(/Only for fish that are on no weight notice/)).toBeOnTheScreen();
  });

  test('is not prefilled with the catch before it is weighed', async () => {
    await openRetainedForm(buildLoggedTrip());

    expect(screen.queryByLabelText(WEIGHT_LABEL)).toBeNull();
  });

  test('is prefilled with a logged species that the weight notice left out', async () => {
    const operation = buildLoggedTrip();
    const lines = [{ species: REDTHROAT_EMPEROR, weightKg: 20 }];
    addSubmission(operation, 'quota_notice', buildWeightContent(0, { lines }));

    await openRetainedForm(operation);

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('238');
  });
});
