import { screen } from '@testing-library/react-native';
import { FISHER, OFFICER } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../test/stubServer';
import { buildLoginReply } from '../../../test/testRuntime';

const REDEEM_ROUTE = 'POST /auth/code-redemptions';
const REQUEST_ROUTE = 'POST /auth/password-reset-requests';
const CHANGE_ROUTE = 'PUT /auth/password';
const NEW_PASSWORD = 'reef line at dawn';

describe('invitation', () => {
  async function submitInvitation({ reply, code = 'abcd efgh-1234', password = NEW_PASSWORD }) {
    const routes = { [REDEEM_ROUTE]: reply };
    const app = await renderApp({ user: null, route: ['AcceptInvitation'], routes });
    await typeText('Email', FISHER.email);
    await typeText('Code from the email', code);
    await typeText('New password', password);
    await press('Save and sign in');
    return app;
  }

  test('an accepted code signs the user in', async () => {
    await submitInvitation({ reply: buildLoginReply(FISHER) });

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a refused code shows the reason and keeps the password', async () => {
    await submitInvitation({ reply: buildRefusal(422, 'Refused', { code: 'It has expired.' }) });

    expect(await screen.findByText('It has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('an incomplete code is not sent', async () => {
    const { server } = await submitInvitation({ code: 'ABCD-EFGH' });

    expect(await screen.findByText(/Type all 12 letters and numbers/)).toBeOnTheScreen();
    expect(server.listBodies(REDEEM_ROUTE)).toEqual([]);
  });

  test('a short password says how long it must be', async () => {
    await submitInvitation({ password: 'mackerel' });

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });
});

describe('forgotten password', () => {
  function openForm(reply) {
    const route = ['ForgotPassword', { email: FISHER.email }];
    return renderApp({ user: null, route, routes: { [REQUEST_ROUTE]: reply } });
  }

  test('asking for a code leads to the code form for the same email', async () => {
    const { server } = await openForm(null);

    await press('Email me a code');

    await screen.findByText('Check your email');
    expect(server.listBodies(REQUEST_ROUTE)).toEqual([{ email: FISHER.email }]);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(FISHER.email);
  });

  test('a user who has a code does not have to ask for another', async () => {
    const { server } = await openForm(null);

    await press('I already have a code');

    await screen.findByLabelText('Code from the email');
    expect(server.listBodies(REQUEST_ROUTE)).toEqual([]);
  });

  test('with no signal, the form does not claim that a code was sent', async () => {
    await openForm(dropConnection);

    await press('Email me a code');

    expect(await screen.findByText(/Can’t reach Fisheries/)).toBeOnTheScreen();
    expect(screen.queryByText('Check your email')).not.toBeOnTheScreen();
  });
});

describe('change of password', () => {
  async function submitChange(user, reply) {
    const app = await renderApp({
      user,
      route: ['ChangePassword'],
      routes: { [CHANGE_ROUTE]: reply },
    });
    await typeText('Current password', ' old password ');
    await typeText('New password', NEW_PASSWORD);
    await press('Save password');
    return app;
  }

  test.each([FISHER, OFFICER])('the $role sends both passwords as typed', async (user) => {
    const { server } = await submitChange(user, null);

    await screen.findByRole('heading', { name: 'Password changed' });
    expect(server.listBodies(CHANGE_ROUTE)).toEqual([
      { currentPassword: ' old password ', newPassword: NEW_PASSWORD },
    ]);
  });

  test('a wrong current password is shown on the form', async () => {
    await submitChange(FISHER, buildRefusal(422, 'Refused', { currentPassword: 'Not right.' }));

    expect(await screen.findByText('Not right.')).toBeOnTheScreen();
  });
});
