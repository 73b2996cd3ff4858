import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { OFFICER } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';

function renderWithLocationPermission(state) {
  return renderApp({
    route: ['Settings'],
    prepareServices: ({ location }) => location.getPermission.mockResolvedValue(state),
  });
}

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

test('only Android links to the exact alarm setting', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

  await renderApp({ route });

  const rows = screen.queryAllByRole('button', { name: /Alarms and reminders/ });
  expect(rows).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
