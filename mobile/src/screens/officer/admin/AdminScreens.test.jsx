import { screen } from '@testing-library/react-native';
import {
  buildAuditEntry,
  buildLicenceDetail,
  FISHER_LICENCE,
  PRIMARY_LICENCE,
} from '../../../../test/adminBuilders';
import { buildPage, FISHER, OFFICER } from '../../../../test/builders';
import { pickTime, press, renderApp, typeText } from '../../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../../test/stubServer';

const COUNTS = { active: 1480, expiring: 12, suspended: 3, expired: 17 };
const SUSPENDED_LICENCE = { ...PRIMARY_LICENCE, id: 'other', number: 'PL9', status: 'suspended' };

function listLicences({ params }) {
  const licences = [PRIMARY_LICENCE, SUSPENDED_LICENCE];
  return buildPage(
    licences.filter(
      ({ number, status }) =>
        number.includes(params.search) && status === (params.status ?? status),
    ),
  );
}

function renderScreen(route, routes) {
  return renderApp({
    user: OFFICER,
    route,
    routes: {
      'GET /officer/authority-counts': COUNTS,
      'GET /officer/authorities': listLicences,
      ...routes,
    },
  });
}

describe('the Admin tab', () => {
  test('a count tile opens the licences that it counts', async () => {
    const app = await renderScreen();
    await app.openTab('Admin');

    await press(/Suspended/);

    expect(await screen.findByText(/^PL9/)).toBeOnTheScreen();
    expect(screen.queryByText(/^PL20001/)).toBeNull();
  });

  test('a new deployment says where to start', async () => {
    const counts = { active: 0, expiring: 0, suspended: 0, expired: 0 };
    const app = await renderScreen(undefined, { 'GET /officer/authority-counts': counts });

    await app.openTab('Admin');

    expect(await screen.findByText(/Set up your first fisher/)).toBeOnTheScreen();
  });
});

describe('the licence list', () => {
  test('a search with no match says so', async () => {
    await renderScreen(['Licences']);

    await typeText('Number, holder or boat', 'ZZ');

    expect(await screen.findByText('No licences match')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const { server } = await renderScreen(['Licences'], {
      'GET /officer/authorities': dropConnection,
    });
    await screen.findByText('That didn’t load');
    server.routes['GET /officer/authorities'] = listLicences;

    await press('Try again');

    expect(await screen.findByText(/^PL20001/)).toBeOnTheScreen();
  });

  test('losing the connection marks the list as out of date', async () => {
    const app = await renderScreen(['Licences']);
    await screen.findByText(/^PL20001/);

    await app.setIsConnected(false);

    expect(await screen.findByText(/Last synced just now/)).toBeOnTheScreen();
  });
});

describe('issuing a licence', () => {
  const route = ['IssueLicence', { holderUserId: FISHER.id }];
  const routes = {
    [`GET /officer/users/${FISHER.id}`]: { ...FISHER, licences: [FISHER_LICENCE] },
    'GET /officer/authorities/licence-2': buildLicenceDetail(),
    'POST /officer/authorities': buildLicenceDetail(),
  };

  async function fillLicence() {
    await typeText('Licence number', 'PL20001');
    await pickTime('Expiry date', '2099-06-30T00:00:00+10:00');
  }

  test('a holder with a fisher licence is issued a primary one', async () => {
    const { server } = await renderScreen(route, routes);
    await fillLicence();
    await press('Add symbol');
    await press(/^C1/, 'radio');

    await press('Issue licence');

    await screen.findByRole('heading', { name: 'PL20001' });
    expect(server.listBodies('POST /officer/authorities')).toEqual([
      {
        holderUserId: FISHER.id,
        type: 'primary',
        number: 'PL20001',
        expiry: '2099-06-30',
        symbols: ['C1'],
      },
    ]);
  });

  test('a duplicate number is refused under its field', async () => {
    const message = 'Licence PL20001 has already been issued.';
    const refusal = buildRefusal(409, message, { number: message });
    await renderScreen(route, { ...routes, 'POST /officer/authorities': refusal });
    await fillLicence();

    await press('Issue licence');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already been issued/);
  });

  test('the holder is chosen from the fishers', async () => {
    await renderScreen(['IssueLicence'], { 'GET /officer/users': buildPage([FISHER]) });

    await press('Holder: Choose');
    await press(new RegExp(FISHER.displayName));

    expect(screen.getByRole('button', { name: `Holder: ${FISHER.displayName}` })).toBeOnTheScreen();
  });
});

describe('the receiver register', () => {
  const receiver = { buyerNumber: 'B1', name: 'Reef Co', email: 'a@example.com', isActive: true };

  test('an added receiver appears in the list', async () => {
    const receivers = [];
    await renderScreen(['Receivers'], {
      'GET /officer/receivers': () => buildPage([...receivers]),
      'POST /officer/receivers': ({ body }) => receivers.push(body),
    });
    await press('Add a receiver');
    await typeText('Buyer number', 'B1');
    await typeText('Business name', 'Reef Co');
    await typeText('Email', 'a@example.com');

    await press('Save receiver');

    expect(await screen.findByText('B1 · a@example.com')).toBeOnTheScreen();
  });

  test('a change keeps the buyer number', async () => {
    const { server } = await renderScreen(['Receivers'], {
      'GET /officer/receivers': buildPage([receiver]),
      'PUT /officer/receivers': receiver,
    });
    await press(/Reef Co/);
    await typeText('Email', 'b@example.com');

    await press('Save receiver');

    expect(server.listBodies('PUT /officer/receivers')).toEqual([
      { ...receiver, email: 'b@example.com' },
    ]);
  });
});

describe('the audit log', () => {
  function renderEntry(entry) {
    return renderScreen(['AuditLog'], { 'GET /officer/audit-log': buildPage([entry]) });
  }

  test('an entry gives who, what, why and when', async () => {
    await renderEntry(buildAuditEntry('licence_suspended', {}, { reason: 'Unpaid fees' }));

    expect(await screen.findByText('Joan suspended PL20001.')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Unpaid fees')).toBeOnTheScreen();
    expect(screen.getByText('8 Jan 2027, 4:30 pm')).toBeOnTheScreen();
  });

  test('an action from a newer server is still a sentence', async () => {
    await renderEntry(buildAuditEntry('licence_transferred'));

    expect(await screen.findByText('Joan changed PL20001.')).toBeOnTheScreen();
  });
});
