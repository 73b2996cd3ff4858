import { screen } from '@testing-library/react-native';
import {
  addSubmission,
  buildOperationReply,
  buildWeightContent,
  getTimeFromNow,
} from '../../../test/builders';
import { addEffortDay, getDateBeforeToday } from '../../../test/logbookBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { dropConnection } from '../../../test/stubServer';

function renderTrip(operation) {
  return renderApp({
    route: ['TripDetail', { operationId: operation.id }],
    operations: [operation],
  });
}

test('an open trip is listed before a newer closed one', async () => {
  const closedOperation = buildOperationReply({ departAt: getTimeFromNow(-60) });
  addSubmission(closedOperation, 'disposal_record', { lines: [] });

  await renderApp({ route: ['Trips'], operations: [closedOperation, buildOperationReply()] });

  const [firstCard, secondCard] = await screen.findAllByRole('button', { name: /RQ · Bowen/ });
  expect(firstCard).toHaveTextContent(/Active/);
  expect(secondCard).toHaveTextContent(/Closed/);
});

test('a fisher with no trips is told what the list is for', async () => {
  await renderApp({ route: ['Trips'] });

  expect(await screen.findByRole('heading', { name: 'No trips yet' })).toBeOnTheScreen();
});

test('a list that cannot be loaded offers a retry', async () => {
  await renderApp({ route: ['Trips'], routes: { 'GET /me/operations': dropConnection } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a record in the timeline opens its receipt', async () => {
  const operation = buildOperationReply();
  addSubmission(operation, 'quota_notice', buildWeightContent(250), { receiptNo: 'LF-0000-0002' });
  await renderApp({ route: ['Trips'], operations: [operation] });
  await press(/RQ · Bowen/);

  await press(/LF-0000-0002/);

  expect(await screen.findByRole('heading', { name: 'Weight notice' })).toBeOnTheScreen();
});

test('only the earlier version of a revised day is marked as replaced', async () => {
  const operation = buildOperationReply();
  addEffortDay(operation, getDateBeforeToday(1));
  addEffortDay(operation, getDateBeforeToday(1), { catch: [] });

  await renderTrip(operation);

  expect(await screen.findByRole('button', { name: /Replaced/ })).toHaveTextContent(/100 kg/);
});

test('a landed trip leads to its disposal record', async () => {
  const operation = buildOperationReply();
  addSubmission(operation, 'quota_notice', buildWeightContent(250));
  await renderTrip(operation);

  await press('Send disposal record');

  expect(await screen.findByText('250 kg landed')).toBeOnTheScreen();
});
