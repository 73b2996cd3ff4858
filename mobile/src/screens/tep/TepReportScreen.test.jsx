import { screen } from '@testing-library/react-native';
import { buildOperationReply } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';

const GREEN_TURTLE = '39020002';
const turtleRoute = ['TepReport', { speciesId: GREEN_TURTLE }];

async function reviewReport() {
  await press('Entangled', 'radio');
  await press('Alive', 'radio');
  await press('Use my GPS position');
  await press('Review report');
}

async function submitReport() {
  await reviewReport();
  await press('Submit report');
}

async function getSentReport(server) {
  await screen.findByText('Received by Fisheries');
  return server.listBodies('POST /tep-reports')[0];
}

test('a report is sent with the GPS position and no trip', async () => {
  const { server } = await renderApp({ route: turtleRoute });

  await submitReport();

  expect(await getSentReport(server)).toMatchObject({
    speciesId: GREEN_TURTLE,
    count: 1,
    interaction: 'entangled',
    condition: 'alive',
    lat: -19.703,
    lon: 148.855,
    operationId: null,
  });
});

test('a report during a trip belongs to that trip', async () => {
  const operation = buildOperationReply();
  const { server } = await renderApp({ route: turtleRoute, operations: [operation] });

  await submitReport();

  expect(await getSentReport(server)).toMatchObject({ operationId: operation.id });
});

test('"not sure" sends only the group', async () => {
  const { server } = await renderApp({ route: ['TepReport'] });
  await press(/^Animal/);
  await typeText('Name or feature', 'sawfish');
  await press('Sawfish (species not sure)');

  await submitReport();

  expect(await getSentReport(server)).toMatchObject({ speciesId: null, group: 'sawfish' });
});

test('an empty form says what each field needs', async () => {
  await renderApp({ route: ['TepReport'] });

  await press('Review report');

  expect(await screen.findByText(/Choose the species, or just the kind/)).toBeOnTheScreen();
  expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the animal’s condition.')).toBeOnTheScreen();
});

test('a report made offline is sent on reconnection', async () => {
  const app = await renderApp({ route: turtleRoute });
  await app.setIsConnected(false);
  await submitReport();
  await screen.findByText('Saved, not sent yet');

  await app.setIsConnected(true);

  expect(await screen.findByText('Received by Fisheries')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const app = await renderApp({ route: turtleRoute });
  await typeText('How many', '3');

  await app.restart();
  await app.navigate(...turtleRoute);

  expect(screen.getByLabelText('How many')).toHaveDisplayValue('3');
});

test('a current fix gets a warning when the interaction was hours ago', async () => {
  await renderApp({ route: turtleRoute });
  await press('Use my GPS position');

  await press('3 h ago');

  expect(await screen.findByText(/fix is from a different time/)).toBeOnTheScreen();
});

test('the review points out a time that comes from a draft', async () => {
  const app = await renderApp({ route: turtleRoute });
  await typeText('How many', '3');
  await app.restart();
  await app.navigate(...turtleRoute);

  await reviewReport();

  expect(await screen.findByText(/Your draft says this happened/)).toBeOnTheScreen();
});
