import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import appConfig from '../../../app.config';
import { FISHER, OFFICER } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';

function renderWithLocationPermission(state) {
  return renderApp({
    route: ['Settings'],
    prepareServices: ({ location }) => location.getPermission.mockResolvedValue(state),
  });
}

describe('Settings', () => {
  const route = ['Settings'];

  test('the appearance survives a restart', async () => {
    const app = await renderApp({ route });
    await press('Dark', 'radio');

    await app.restart();
    await app.navigate(...route);

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a text size applies at once', async () => {
    await renderApp({ route });

    await press('Largest', 'radio');

    expect(screen.getByText('Change password')).toHaveStyle({ fontSize: 24 });
  });

  test('reminders can be turned off', async () => {
    const { runtime } = await renderApp({ route });

    await act(async () => fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false));

    expect(runtime.settingsStore.getState().settings.areRemindersEnabled).toBe(false);
  });

  test('a permission shows as allowed once it is granted', async () => {
    const { services } = await renderWithLocationPermission('denied');
    await screen.findByText('Not allowed');
    services.location.requestPermission.mockImplementation(async () =>
      services.location.getPermission.mockResolvedValue('granted'),
    );

    await press('Allow: Location');

    await waitFor(() => expect(screen.getAllByText('Allowed')).toHaveLength(2));
  });

  test("a blocked permission opens the phone's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderWithLocationPermission('blocked');

    await press('Open phone settings: Location');

    expect(openSettings).toHaveBeenCalled();
  });

  test('an officer has no reminder setting', async () => {
    await renderApp({ route, user: OFFICER });

    expect(screen.queryByLabelText('Reminders')).toBeNull();
  });

  test('signing out returns to Sign-in', async () => {
    await renderApp({ route });
    await press('Sign out');

    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
    );

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Help', () => {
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
});

test.each([FISHER, OFFICER])('About shows the version and build to the $role', async (user) => {
  await renderApp({ route: ['About'], user });

  const expectedText = `Version ${appConfig.version} · Build ${appConfig.extra.buildNumber}`;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
