import { screen } from '@testing-library/react-native';
import {
  addSubmission,
  buildOperationReply,
  buildPage,
  buildWeightContent,
  CORAL_TROUT,
  REDTHROAT_EMPEROR,
} from '../../../test/builders';
import { addEffortDay, buildDisposalLine, getDateBeforeToday } from '../../../test/logbookBuilders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { dropConnection } from '../../../test/stubServer';

const FIRST_WEIGHT = 'Weight in kg, Common coral trout line 1';
const routes = { 'GET /receivers': buildPage([{ buyerNumber: 'B1', name: 'Reef Fresh' }]) };

function buildLandedOperation() {
  const operation = buildOperationReply();
  addSubmission(operation, 'quota_notice', buildWeightContent(200));
  return operation;
}

function buildRetainingOperation(species, weightKg) {
  const operation = buildLandedOperation();
  addSubmission(operation, 'quota_notice', { kind: 'retained', lines: [{ species, weightKg }] });
  return operation;
}

function renderForm(operations = [buildLandedOperation()]) {
  return renderApp({ route: ['Disposal'], operations, routes });
}

async function assignWholeCatch(receiverName) {
  await press('Find a receiver');
  await press(receiverName, 'radio');
}

async function sendRecord(server) {
  await press('Review record');
  await press('Send record');
  await screen.findByText('Received by Fisheries');
  return server.listBodies('POST /disposal-records')[0];
}

test('a species is split among receivers, and the second starts with what is left', async () => {
  const { server } = await renderForm();
  await assignWholeCatch(/Reef Fresh/);
  await typeText(FIRST_WEIGHT, '187.5');
  await typeText('Total price in dollars, optional, Common coral trout line 1', '8,437.50');
  await press('Add a receiver of Common coral trout');
  await press('Receiver: Choose');
  await press('Personal use/retained', 'radio');

  const { lines } = await sendRecord(server);

  expect(lines).toEqual([
    { species: CORAL_TROUT, receiverId: 'B1', weightKg: 187.5, priceAud: 8437.5 },
    buildDisposalLine('personal_use', 12.5),
  ]);
});

test('the weight that is left to assign follows the typing', async () => {
  await renderForm();

  await typeText(FIRST_WEIGHT, '150');

  expect(screen.getByText('50 kg left to assign')).toBeOnTheScreen();
});

test('a species is not shown as assigned until it has a receiver', async () => {
  await renderForm();

  expect(await screen.findByText('Needs a receiver')).toBeOnTheScreen();
});

test('more than the landed weight is refused', async () => {
  await renderForm();
  await typeText(FIRST_WEIGHT, '250');

  await press('Review record');

  expect(await screen.findByText('250 kg is more than the 200 kg you landed.')).toBeOnTheScreen();
});

test('the landed weight error goes when another line of the species is reduced', async () => {
  await renderForm();
  await press('Add a receiver of Common coral trout');
  await typeText('Weight in kg, Common coral trout line 2', '50');
  await press('Review record');
  await screen.findByText(/is more than the 200 kg/);

  await typeText(FIRST_WEIGHT, '150');

  expect(screen.queryByText(/is more than the 200 kg/)).toBeNull();
});

test('retained weight stays with the fisher when one buyer takes the catch', async () => {
  const { server } = await renderForm([buildRetainingOperation(CORAL_TROUT, 12.5)]);
  await assignWholeCatch(/Reef Fresh/);

  const { lines } = await sendRecord(server);

  expect(lines).toEqual([buildDisposalLine('B1', 200), buildDisposalLine('personal_use', 12.5)]);
});

test('a species that was only retained is said to need no receiver', async () => {
  await renderForm([buildRetainingOperation(REDTHROAT_EMPEROR, 12.5)]);

  expect(await screen.findByText(/Redthroat emperor 12.5 kg.*needs no receiver/)).toBeOnTheScreen();
});

test('a mistyped weight notice can be corrected from the form', async () => {
  await renderForm();

  await press(/Landed weight wrong/);

  expect(await screen.findByRole('heading', { name: 'Correct weight notice' })).toBeOnTheScreen();
});

test('a line needs a receiver', async () => {
  await renderForm();

  await press('Review record');

  expect(await screen.findByText('Choose who took it.')).toBeOnTheScreen();
});

test('a typed buyer number is sent in upper case', async () => {
  const { server } = await renderForm();
  await press('Find a receiver');
  await typeText('Search, or type another', ' x77 ');
  await press(/Buyer X77/, 'radio');

  const { lines } = await sendRecord(server);

  expect(lines).toEqual([buildDisposalLine('X77', 200)]);
});

test('a name that is not in the register is not taken for a buyer number', async () => {
  await renderForm();
  await press('Find a receiver');

  await typeText('Search, or type another', 'Trinity');

  expect(screen.queryByRole('radio', { name: /Trinity/i })).toBeNull();
});

test('the form says when the register could not be synced', async () => {
  const operations = [buildLandedOperation()];

  await renderApp({
    route: ['Disposal'],
    operations,
    routes: { 'GET /receivers': dropConnection },
  });

  expect(await screen.findByText(/list of buyers isn’t on your phone/)).toBeOnTheScreen();
});

test('a recent buyer takes the whole catch in one tap', async () => {
  const closedOperation = buildLandedOperation();
  addSubmission(closedOperation, 'disposal_record', { lines: [buildDisposalLine('B1', 200)] });
  await renderForm([buildLandedOperation(), closedOperation]);

  await press('Reef Fresh', 'radio');

  expect(screen.getByRole('button', { name: 'Receiver: Reef Fresh' })).toBeOnTheScreen();
});

test('the review warns of unassigned weight, missing days and unreported species', async () => {
  const operation = buildLandedOperation();
  const emperorLine = { species: REDTHROAT_EMPEROR, weightKg: 20 };
  addEffortDay(operation, getDateBeforeToday(1), { catch: [emperorLine] });
  await renderForm([operation]);
  await assignWholeCatch(/Reef Fresh/);
  await press('Remove Redthroat emperor line 1');

  await press('Review record');

  expect(
    await screen.findByText(/Not assigned to anyone: Redthroat emperor 20 kg/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/2 days are missing from your log/)).toBeOnTheScreen();
  expect(screen.getByText(/on no notice: Redthroat emperor/)).toBeOnTheScreen();
});

test('a record that is saved offline says that the buyer has not been emailed', async () => {
  const app = await renderApp({ operations: [buildLandedOperation()], routes });
  await app.setIsConnected(false);
  await app.navigate('Disposal');
  await assignWholeCatch(/Reef Fresh/);

  await press('Review record');
  await press('Send record');

  expect(await screen.findByText('Not emailed yet')).toBeOnTheScreen();
});

test('a landed trip is chosen over a newer active one', async () => {
  const landedOperation = buildLandedOperation();
  const { server } = await renderForm([buildOperationReply(), landedOperation]);
  await assignWholeCatch(/Reef Fresh/);

  const { operationId } = await sendRecord(server);

  expect(operationId).toBe(landedOperation.id);
});

test('a trip that landed nothing is closed with an empty record', async () => {
  const operation = buildOperationReply();
  addSubmission(operation, 'quota_notice', buildWeightContent(0, { lines: [], nilCatch: true }));
  const { server } = await renderForm([operation]);

  const { lines } = await sendRecord(server);

  expect(lines).toEqual([]);
});

test('an active trip has no disposal form yet', async () => {
  await renderForm([buildOperationReply()]);

  expect(await screen.findByRole('heading', { name: 'This trip hasn’t landed' })).toBeOnTheScreen();
});
