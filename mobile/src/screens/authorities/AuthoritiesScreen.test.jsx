import { screen } from '@testing-library/react-native';
import { buildAuthorities } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { addCalendarDays, toBrisbaneDate } from '../../domain/time';

const route = ['Authorities'];

function buildAuthoritiesExpiringIn(dayCount) {
  const expiry = addCalendarDays(toBrisbaneDate(Date.now()), dayCount);
  return buildAuthorities({ primaryLicence: { expiry } });
}

test('both licences are shown with their expiry and status', async () => {
  await renderApp({ route });

  expect(screen.getByText('CF10001')).toBeOnTheScreen();
  expect(screen.getByText('PL20001')).toBeOnTheScreen();
  expect(screen.getAllByText('30 Jun 2099')).toHaveLength(2);
  expect(screen.getAllByText('Active')).toHaveLength(2);
});

test('a supported symbol is shown with its name', async () => {
  await renderApp({ route });

  expect(screen.getByText('East coast otter trawl')).toBeOnTheScreen();
});

test('unsupported symbols are hidden, with a note', async () => {
  await renderApp({ route });

  expect(screen.queryByText(/L8|N3/)).toBeNull();
  expect(screen.getByText('2 other symbols are not supported in the app.')).toBeOnTheScreen();
});

test('a boat is shown with its mark and tracker', async () => {
  await renderApp({ route });

  expect(screen.getByText('FQ118 · Tracker VT-20417')).toBeOnTheScreen();
});

test('a licence that expires within 30 days has a warning', async () => {
  await renderApp({ route, authorities: buildAuthoritiesExpiringIn(12) });

  expect(screen.getByText('Expires in 12 days')).toBeOnTheScreen();
  expect(screen.getByText(/Unless this licence is renewed/)).toBeOnTheScreen();
});

test('a licence that expired since the last sync makes the app read-only', async () => {
  await renderApp({ route, authorities: buildAuthoritiesExpiringIn(-1) });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Read-only.*has expired/);
});
