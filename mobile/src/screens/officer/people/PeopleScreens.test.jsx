import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildAuthorities, buildPage, getTimeFromNow, OFFICER } from '../../../../test/builders';
import { press, renderApp, typeText } from '../../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../../test/stubServer';

const LIST_ROUTE = 'GET /officer/users';
const DETAIL_ROUTE = 'GET /officer/users/mia';
const MIA = {
  id: 'mia',
  role: 'fisher',
  email: 'mia@example.com',
  displayName: 'Mia Nguyen',
  status: 'active',
  licences: buildAuthorities().licences,
  sessions: [{ id: 'phone', createdAt: getTimeFromNow(0), lastUsedAt: getTimeFromNow(0) }],
};
const INVITED_MIA = { ...MIA, status: 'invited', licences: [], sessions: [] };

function openScreen(route, routes) {
  const defaultRoutes = { [LIST_ROUTE]: buildPage([MIA]), [DETAIL_ROUTE]: MIA };
  return renderApp({ user: OFFICER, route, routes: { ...defaultRoutes, ...routes } });
}

function openPerson(routes) {
  return openScreen(['Person', { userId: MIA.id }], routes);
}

function setWindowWidth(width) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
}

describe('list', () => {
  test('a row opens the person with their licences', async () => {
    await openScreen(['People']);

    await press(/Mia Nguyen/);

    expect(await screen.findByRole('button', { name: /PL20001/ })).toBeOnTheScreen();
  });

  test('a search with no match says so', async () => {
    await openScreen(['People'], {
      [LIST_ROUTE]: ({ params }) => buildPage(params.search === 'zzz' ? [] : [MIA]),
    });

    await typeText('Name, email or licence', 'zzz');

    expect(await screen.findByText('No one matches')).toBeOnTheScreen();
  });

  test('the role filter lists only that role', async () => {
    const officer = { ...OFFICER, status: 'active' };
    await openScreen(['People'], {
      [LIST_ROUTE]: ({ params }) => buildPage(params.role === 'officer' ? [officer] : [MIA]),
    });

    await press('Officers', 'radio');

    expect(await screen.findByRole('button', { name: /Test Officer/ })).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { server } = await openScreen(['People'], { [LIST_ROUTE]: dropConnection });
    await screen.findByText('That didn’t load');
    server.routes[LIST_ROUTE] = buildPage([MIA]);

    await press('Try again');

    expect(await screen.findByText('Mia Nguyen')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  const phoneWidth = Dimensions.get('window').width;
  afterEach(() => setWindowWidth(phoneWidth));

  test('the person is shown beside the list', async () => {
    setWindowWidth(1024);
    await openScreen(['People']);

    await press(/Mia Nguyen/);

    await screen.findByRole('heading', { name: 'Mia Nguyen' });
    expect(screen.getByLabelText('Name, email or licence')).toBeOnTheScreen();
  });
});

describe('adding a person', () => {
  async function submitPerson(reply) {
    const routes = { 'POST /officer/users': reply, [DETAIL_ROUTE]: INVITED_MIA };
    const app = await openScreen(['AddPerson'], routes);
    await typeText('Full name', ' Mia Nguyen ');
    await typeText('Email', MIA.email);
    await press('Send invitation');
    return app;
  }

  test('a new fisher leads on to issuing their licence', async () => {
    const { server } = await submitPerson(INVITED_MIA);

    expect(await screen.findByRole('button', { name: 'Issue a licence' })).toBeOnTheScreen();
    expect(server.listBodies('POST /officer/users')).toEqual([
      { role: 'fisher', displayName: 'Mia Nguyen', email: MIA.email },
    ]);
  });

  test('a taken email is shown on the form', async () => {
    await submitPerson(buildRefusal(409, 'Refused', { email: 'Already taken.' }));

    expect(await screen.findByText('Already taken.')).toBeOnTheScreen();
  });
});

describe('licences', () => {
  test('a licence row opens that licence', async () => {
    const { server } = await openPerson();
    const { id } = MIA.licences.find(({ number }) => number === 'PL20001');

    await press(/PL20001/);

    await waitFor(() =>
      expect(server.listBodies(`GET /officer/authorities/${id}`)).toHaveLength(1),
    );
  });

  test('a new licence starts with the person as its holder', async () => {
    await openPerson();

    await press('Issue a licence');

    expect(await screen.findByRole('button', { name: 'Holder: Mia Nguyen' })).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('a lost phone is signed out after a confirmation', async () => {
    await openPerson({ 'POST /officer/users/mia/sign-out': null });
    await press(/Sign out a lost phone/);

    await press('Sign out everywhere');

    expect(await screen.findByText('Signed out of every device.')).toBeOnTheScreen();
  });

  test('cancelling a deactivation sends nothing', async () => {
    const { server } = await openPerson();
    await press(/Deactivate account/);

    await press('Cancel');

    expect(server.listBodies('POST /officer/users/mia/deactivate')).toEqual([]);
  });

  test('a deactivated person can be reactivated', async () => {
    const { server } = await openPerson({ 'POST /officer/users/mia/deactivate': null });
    await press(/Deactivate account/);
    server.routes[DETAIL_ROUTE] = { ...MIA, status: 'deactivated' };

    await press('Deactivate');

    expect(await screen.findByRole('button', { name: /Reactivate account/ })).toBeOnTheScreen();
  });

  test('a refused deactivation shows its reason', async () => {
    const refusal = buildRefusal(409, 'This is the only officer.');
    await openPerson({ 'POST /officer/users/mia/deactivate': refusal });
    await press(/Deactivate account/);

    await press('Deactivate');

    expect(await screen.findByText('This is the only officer.')).toBeOnTheScreen();
  });

  test('an invitation can be sent again', async () => {
    await openPerson({
      [DETAIL_ROUTE]: INVITED_MIA,
      'POST /officer/users/mia/resend-invitation': null,
    });
    await press(/Resend invitation/);

    await press('Send new code');

    expect(await screen.findByText('A new invitation is on its way.')).toBeOnTheScreen();
  });

  test('a corrected email is saved with the unchanged name', async () => {
    const { server } = await openPerson({ 'PUT /officer/users/mia': null });
    await press('Edit name or email');
    await typeText('Email', 'mia.nguyen@example.com');

    await press('Save changes');

    expect(server.listBodies('PUT /officer/users/mia')).toEqual([
      { displayName: 'Mia Nguyen', email: 'mia.nguyen@example.com' },
    ]);
  });
});
