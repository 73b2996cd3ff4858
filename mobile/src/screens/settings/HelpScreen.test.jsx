import { screen } from '@testing-library/react-native';
import { OFFICER } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';

const route = ['Help'];

test('a question opens to its answer', async () => {
  await renderApp({ route });

  await press('My tracker has stopped');

  expect(screen.getByText(/every hour for trawl/)).toBeOnTheScreen();
});

test('a search shows only the matching answers', async () => {
  await renderApp({ route });

  await typeText('Search help', 'distress');

  expect(screen.getByText(/VHF 16/)).toBeOnTheScreen();
  expect(screen.queryByText('My tracker has stopped')).toBeNull();
});

test('a search with no match says so', async () => {
  await renderApp({ route });

  await typeText('Search help', 'kangaroo');

  expect(screen.getByText('No help matches that')).toBeOnTheScreen();
});

test("an officer gets officers' topics", async () => {
  await renderApp({ route, user: OFFICER });

  expect(screen.getByRole('button', { name: 'What does a query do?' })).toBeOnTheScreen();
});
