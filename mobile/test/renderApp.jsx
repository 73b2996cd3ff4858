import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestRuntime, startRuntime } from './testRuntime';

async function mountApp(runtime) {
  const navigationRef = createNavigationContainerRef();
  render(<App runtime={runtime} navigationRef={navigationRef} />);
  await screen.findAllByRole('heading');
  await waitFor(() =>
    expect(runtime.sessionStore.getState().userScope?.queryClient.isFetching() ?? 0).toBe(0),
  );
  return navigationRef;
}

/**
 * Renders the whole app, and opens `route` (`[name, params]`) if given. The other options are
 * those of `createTestRuntime`.
 */
export async function renderApp({ route, ...runtimeOptions } = {}) {
  const { runtime, services, server } = await createTestRuntime(runtimeOptions);
  let navigationRef = await mountApp(runtime);

  const app = {
    runtime,
    services,
    server,
    navigate: (name, params) => act(async () => navigationRef.navigate(name, params)),
    openTab: (name) => app.navigate('Main', { screen: 'Tabs', params: { screen: name } }),
    setIsConnected: (isConnected) => act(async () => services.network.setIsConnected(isConnected)),

    /** Sends a live update, as the server does after a change. */
    publishTopics: (topics) =>
      act(async () => services.sockets.at(-1).onmessage({ data: JSON.stringify({ topics }) })),

    /** Kills the app and opens it again on the same storage. */
    async restart() {
      screen.unmount();
      app.runtime.stop();
      app.runtime = await startRuntime(services);
      navigationRef = await mountApp(app.runtime);
    },
  };
  if (route) await app.navigate(...route);
  return app;
}

/** Presses the element with `role` and the accessible `name`, once it is on the screen. */
export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Sets the `DateTimeField` labelled `label` to the ISO timestamp `instant`. */
export async function pickTime(label, instant) {
  await press(new RegExp(`^${label}`));
  await typeText('Picker value', instant);
  await press('Set');
}
