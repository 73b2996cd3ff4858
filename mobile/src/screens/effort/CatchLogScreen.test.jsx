import { screen } from '@testing-library/react-native';
import {
  addSubmission,
  buildAuthorities,
  buildOperationReply,
  buildWeightContent,
  getTimeFromNow,
} from '../../../test/builders';
import { addEffortDay, addNoFishingDay, getDateBeforeToday } from '../../../test/logbookBuilders';
import { press, renderApp } from '../../../test/renderApp';

/** Returns an operation on its third day, with only its first day logged. */
function buildLoggedOperation() {
  const operation = buildOperationReply();
  addEffortDay(operation, getDateBeforeToday(2));
  return operation;
}

function renderLog(operation, options) {
  const route = ['CatchLog', { operationId: operation.id }];
  return renderApp({ route, operations: [operation], ...options });
}

async function submitNoFishingDay() {
  await press('No fishing', 'radio');
  await press('Steaming', 'radio');
  await press('Review day');
  await press('Submit day');
  await press('Done');
}

test('days with no entry are shown as not logged', async () => {
  await renderLog(buildLoggedOperation());

  expect(await screen.findByText('2 days to log')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Not logged/ })).toHaveLength(2);
});

test('each species has a running total', async () => {
  const operation = buildLoggedOperation();
  addEffortDay(operation, getDateBeforeToday(1));

  await renderLog(operation);

  expect(await screen.findByText('160 caught · 200 kg')).toBeOnTheScreen();
});

test('the main button opens the oldest missing day', async () => {
  const operation = buildLoggedOperation();
  addNoFishingDay(operation, getDateBeforeToday(0));
  await renderLog(operation);

  await press('Log yesterday');

  expect(await screen.findByRole('heading', { name: 'Log a day' })).toBeOnTheScreen();
});

test('a complete log is not up to date while a day is unsent', async () => {
  const app = await renderLog(buildOperationReply({ departAt: getTimeFromNow(0) }));
  await app.setIsConnected(false);

  await press('Log today');
  await submitNoFishingDay();

  expect(await screen.findByText('1 not sent yet')).toBeOnTheScreen();
  expect(screen.queryByText('Up to date')).toBeNull();
});

test('a revision shows in the log while it waits to send', async () => {
  const app = await renderLog(buildLoggedOperation());
  await app.setIsConnected(false);

  await press(/Day 1 · 100 kg/);
  await press('Revise this day');
  await submitNoFishingDay();

  const row = await screen.findByRole('button', { name: /Day 1 · No fishing/ });
  expect(row).toHaveTextContent(/Queued/);
});

test('a day of a closed trip cannot be revised', async () => {
  const operation = buildLoggedOperation();
  addSubmission(operation, 'quota_notice', buildWeightContent(100));
  addSubmission(operation, 'disposal_record', { lines: [] });
  await renderLog(operation);

  await press(/Day 1 · 100 kg/);

  expect(screen.getByRole('button', { name: 'View receipt' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revise this day' })).toBeNull();
});

test('an expired licence makes the log read-only', async () => {
  const authorities = buildAuthorities({ primaryLicence: { expiry: '2020-01-01' } });

  await renderLog(buildLoggedOperation(), { authorities });

  expect(await screen.findByText(/read.only/i)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Log |Not logged/ })).toBeNull();
});

test('the log is empty before the date of departure', async () => {
  await renderLog(buildOperationReply({ departAt: getTimeFromNow(25 * 60) }));

  expect(await screen.findByText('Nothing to log yet')).toBeOnTheScreen();
});

test('with no open trip, the log says that it needs one', async () => {
  await renderApp({ route: ['CatchLog'] });

  expect(await screen.findByText(/belongs to a trip that is still open/)).toBeOnTheScreen();
});
