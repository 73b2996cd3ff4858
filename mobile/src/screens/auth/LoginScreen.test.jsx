import { act, screen } from '@testing-library/react-native';
import { buildAuthorities, buildOperationReply, FISHER } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../test/stubServer';
import { buildLoginReply } from '../../../test/testRuntime';

const ineligibleAuthorities = buildAuthorities({
  eligible: false,
  ineligibilityCause: 'no_primary_licence',
});

async function logInWithReply(reply) {
  await renderApp({ user: null, routes: { 'POST /auth/login': reply } });
  await typeText('Email', FISHER.email);
  await typeText('Password', 'a typed password');
  await press('Sign in');
}

test('signing in leads to Home', async () => {
  await logInWithReply(buildLoginReply(FISHER));

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('a wrong password shows the server’s message', async () => {
  await logInWithReply(buildRefusal(401, 'That email or password is not right.'));

  expect(await screen.findByText('That email or password is not right.')).toBeOnTheScreen();
});

test('an unreachable server gets a retry message', async () => {
  await logInWithReply(dropConnection);

  expect(await screen.findByText(/Check your signal and try again/)).toBeOnTheScreen();
});

test('a session that the server ends returns to Sign-in with the email filled in', async () => {
  const { services } = await renderApp();

  await act(async () => services.sockets.at(-1).onclose({ code: 4401 }));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(FISHER.email);
});

test('the live socket gets the token in a message, not in its URL', async () => {
  const { services } = await renderApp();
  const socket = services.sockets.at(-1);

  socket.onopen();

  expect(socket.url).toBe('wss://api.landfall.test/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-of-fisher-1"}');
});

describe('an ineligible fisher', () => {
  test('is told the cause', async () => {
    await renderApp({ authorities: ineligibleAuthorities });

    expect(screen.getByRole('heading', { name: 'Not eligible' })).toBeOnTheScreen();
    expect(
      screen.getByText(/not linked to a primary commercial fishing licence/),
    ).toBeOnTheScreen();
  });

  test('can sign out', async () => {
    await renderApp({ authorities: ineligibleAuthorities });

    await press('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('with records can open the read-only app', async () => {
    await renderApp({ authorities: ineligibleAuthorities, operations: [buildOperationReply()] });

    await press('View my records');

    expect(await screen.findByText(/Read-only/)).toBeOnTheScreen();
  });
});
