import { act, screen } from '@testing-library/react-native';
import { buildItem, listStates, submitItems } from '../../test/outboxDriver';
import { press, renderApp } from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Queues a reply offline, then opens a screen without the parameters that it needs. */
async function causeRenderError() {
  const app = await renderApp();
  await app.setIsConnected(false);
  await act(() => submitItems(app.runtime, buildItem('a', 'query_reply', null)));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.navigate('QuotaHistory');
  return app;
}

test('a render error shows the recovery screen, and is reported', async () => {
  const { services } = await causeRenderError();

  expect(screen.getByText('Landfall hit a problem')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('the outbox keeps sending behind the recovery screen', async () => {
  const app = await causeRenderError();

  await app.setIsConnected(true);

  expect(listStates(app.runtime)).toEqual(['received']);
});

test('"Try again" returns to Home', async () => {
  await causeRenderError();

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});
