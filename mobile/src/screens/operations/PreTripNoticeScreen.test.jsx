import { fireEvent, screen } from '@testing-library/react-native';
import { buildOperationReply } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { MS_PER_DAY } from '../../domain/time';

const route = ['PreTripNotice'];

async function fillTrawlTrip() {
  await press(/^Fishery symbol/);
  await press('T1 · East coast otter trawl', 'radio');
  await press(/^Intended landing place/);
  await typeText('Search, or type another', 'Cairns');
  await press('Cairns', 'radio');
  await typeText('People on board, including you', '2');
}

test('a completed form is sent with the primary boat', async () => {
  const { server } = await renderApp({ route });
  await fillTrawlTrip();

  await press('Review notice');
  await press('Submit notice');

  await screen.findByText('Received by Fisheries');
  expect(server.listBodies('POST /pre-trip-notices')).toMatchObject([
    { vesselId: 'vessel-1', symbol: 'T1', landingPlace: 'Cairns', crew: 2 },
  ]);
});

test('an empty form says what each field needs', async () => {
  await renderApp({ route });

  await press('Review notice');

  expect(await screen.findByText('Choose a landing place.')).toBeOnTheScreen();
  expect(screen.getByText('Type how many people are on board.')).toBeOnTheScreen();
});

test('unsupported symbols are not offered', async () => {
  await renderApp({ route });

  await press(/^Fishery symbol/);

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByText(/L8|N3/)).toBeNull();
});

test('transhipping disables the form and says why', async () => {
  await renderApp({ route });

  fireEvent(screen.getByLabelText('Transhipping'), 'valueChange', true);

  expect(await screen.findByText(/tranship fish can’t be reported/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review notice' })).toBeDisabled();
});

test('filleting on a line trip disables the form', async () => {
  await renderApp({ route, operations: [buildOperationReply()] });
  await press(/Same as last trip/);

  fireEvent(screen.getByLabelText('Filleting on board'), 'valueChange', true);

  expect(await screen.findByText(/fillet on board can’t be reported/)).toBeOnTheScreen();
});

test('"Same as last trip" fills in the last trip', async () => {
  await renderApp({ route, operations: [buildOperationReply({ crew: 4 })] });

  await press(/Same as last trip/);

  expect(screen.getByLabelText('People on board, including you')).toHaveDisplayValue('4');
});

test('an active trip is a warning, not a block', async () => {
  await renderApp({ route, operations: [buildOperationReply()] });

  expect(screen.getByText(/Coral Dawn is still on a trip/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review notice' })).toBeEnabled();
});

test('a draft survives a restart', async () => {
  const app = await renderApp({ route });
  await typeText('People on board, including you', '7');

  await app.restart();
  await app.navigate(...route);

  expect(screen.getByLabelText('People on board, including you')).toHaveDisplayValue('7');
});

test('a draft that is resumed days later departs now, not when it was started', async () => {
  const app = await renderApp({ route });
  await typeText('People on board, including you', '7');
  await app.restart();
  jest.spyOn(app.runtime.clock, 'getNowMs').mockReturnValue(Date.now() + 5 * MS_PER_DAY);

  await app.navigate(...route);

  expect(screen.getByRole('button', { name: /^Leaving: Today/ })).toBeOnTheScreen();
});
