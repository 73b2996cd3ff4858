import { FISHER } from '../../test/builders';
import {
  buildItem,
  getUserScope,
  listItems,
  listSentIds,
  listStates,
  submitItems,
} from '../../test/outboxDriver';
import { buildRefusal } from '../../test/stubServer';
import {
  acceptSubmission,
  buildLoginReply,
  createTestRuntime,
  startRuntime,
} from '../../test/testRuntime';
import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time';

const OTHER_FISHER = { ...FISHER, id: 'fisher-2' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startOffline() {
  const app = await createTestRuntime();
  app.services.network.setIsConnected(false);
  return app;
}

async function restartApp({ runtime, services }) {
  runtime.stop();
  const restartedRuntime = await startRuntime(services);
  await jest.advanceTimersByTimeAsync(0);
  return restartedRuntime;
}

async function logIn(runtime, user) {
  await runtime.sessionStore.getState().startSession(buildLoginReply(user));
  await jest.advanceTimersByTimeAsync(0);
}

describe('after a restart', () => {
  test('an item that was being sent is queued', async () => {
    const app = await createTestRuntime({
      routes: { 'POST /quota-notices': () => new Promise(() => {}) },
    });
    submitItems(app.runtime, buildItem('a'));
    await jest.advanceTimersByTimeAsync(0);
    app.services.network.isConnected = false;

    expect(listStates(await restartApp(app))).toEqual(['queued']);
  });

  test('queued items are sent in their order, with no tap', async () => {
    const app = await startOffline();
    await submitItems(app.runtime, buildItem('z'), buildItem('a'));
    app.services.network.isConnected = true;

    await restartApp(app);

    expect(listSentIds(app.server)).toEqual(['z', 'a']);
  });

  test('a received item is not sent again', async () => {
    const app = await createTestRuntime();
    await submitItems(app.runtime, buildItem('a'));

    await restartApp(app);

    expect(listSentIds(app.server)).toEqual(['a']);
  });

  test('a corrupt entry costs only that entry', async () => {
    const app = await startOffline();
    await submitItems(app.runtime, buildItem('a'), buildItem('b'));
    app.services.storage.entries.set(`landfall/outbox/${FISHER.id}/a`, '{"version":1,"da');

    expect(listItems(await restartApp(app))).toMatchObject([{ id: 'b' }]);
  });

  test('a corrupt read cache does not cost the outbox', async () => {
    const app = await startOffline();
    await submitItems(app.runtime, buildItem('a'));
    app.services.storage.entries.set(`landfall/cache/${FISHER.id}`, 'not JSON');

    expect(listStates(await restartApp(app))).toEqual(['queued']);
  });

  test('the draft of an item that was queued is gone', async () => {
    const app = await startOffline();
    await getUserScope(app.runtime).draftStore.getState().saveDraft({ id: 'a', values: {} });
    await submitItems(app.runtime, buildItem('a'));

    expect(getUserScope(await restartApp(app)).draftStore.getState().drafts).toEqual([]);
  });

  test('the clock keeps its offset from the server', async () => {
    const app = await createTestRuntime();
    app.server.clockOffsetMs = 3 * MS_PER_HOUR;
    await submitItems(app.runtime, buildItem('a'));

    expect((await restartApp(app)).clock.getNowMs()).toBe(Date.now() + 3 * MS_PER_HOUR);
  });
});

describe('sessions', () => {
  test('the token is not in ordinary storage', async () => {
    const { runtime, services } = await createTestRuntime();

    expect([...services.storage.entries.values()].join()).not.toContain(
      getUserScope(runtime).token,
    );
  });

  test('a 401 signs the user out', async () => {
    const { runtime } = await createTestRuntime({
      routes: { 'POST /quota-notices': buildRefusal(401, 'Signed out') },
    });

    await submitItems(runtime, buildItem('a'));

    expect(runtime.sessionStore.getState()).toMatchObject({
      userScope: null,
      expiredEmail: FISHER.email,
    });
  });

  test('five items that met a 401 are received after signing in again', async () => {
    const { runtime, server } = await createTestRuntime({
      routes: { 'POST /quota-notices': buildRefusal(401, 'Signed out') },
    });
    await submitItems(runtime, ...['a', 'b', 'c', 'd', 'e'].map((id) => buildItem(id)));
    server.routes['POST /quota-notices'] = acceptSubmission;

    await logIn(runtime, FISHER);

    expect(listStates(runtime)).toEqual(Array(5).fill('received'));
  });

  async function logOutWithTwoQueued() {
    const app = await startOffline();
    await submitItems(app.runtime, buildItem('a'), buildItem('b'));
    await app.runtime.sessionStore.getState().logOut();
    app.services.network.setIsConnected(true);
    return app;
  }

  test('another user neither sees nor sends the queued items', async () => {
    const { runtime, server } = await logOutWithTwoQueued();

    await logIn(runtime, OTHER_FISHER);

    expect(listItems(runtime)).toEqual([]);
    expect(listSentIds(server)).toEqual([]);
  });

  test('the owner’s return sends the queued items', async () => {
    const { runtime, server } = await logOutWithTwoQueued();

    await logIn(runtime, FISHER);

    expect(listSentIds(server)).toEqual(['a', 'b']);
  });
});

test('pruning removes received items and never an unsent one', async () => {
  const app = await createTestRuntime();
  await submitItems(app.runtime, buildItem('received'));
  app.services.network.setIsConnected(false);
  await submitItems(app.runtime, buildItem('unsent'));

  await getUserScope(app.runtime)
    .outboxStore.getState()
    .pruneReceivedBefore(Date.now() + MS_PER_DAY);

  expect(listItems(await restartApp(app))).toMatchObject([{ id: 'unsent' }]);
});
