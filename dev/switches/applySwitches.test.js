import axios from 'axios';
import accounts from '../accounts.json';
import { applySwitches } from './applySwitches';
import { createSwitchStore } from './switchStore';

const EMPTY_STORAGE = { getItem: async () => null, setItem: async () => {} };

function createSwitchedServices(values) {
  const serverAdapter = jest.fn(async (config) => ({ config, status: 201, headers: {} }));
  const network = { getIsConnected: async () => true, subscribe: () => () => {} };
  const switchStore = createSwitchStore(EMPTY_STORAGE);
  switchStore.setState(values);
  const services = applySwitches({ httpAdapter: serverAdapter, network }, switchStore);
  const client = axios.create({ adapter: services.httpAdapter, timeout: 15_000 });
  return { client, serverAdapter, switchStore, network: services.network };
}

afterEach(() => jest.useRealTimers());

test('with no switch set, a request reaches the server', async () => {
  const { client } = createSwitchedServices({});

  expect((await client.post('/quota-notices')).status).toBe(201);
});

test.each([
  [{ drop: 'request' }, 0],
  [{ drop: 'reply' }, 1],
  [{ signal: 'offline' }, 0],
])('with %j, a request fails and the server sees %i', async (values, expectedRequestCount) => {
  const { client, serverAdapter } = createSwitchedServices(values);

  await expect(client.post('/quota-notices')).rejects.toThrow('switch');

  expect(serverAdapter).toHaveBeenCalledTimes(expectedRequestCount);
});

test('a delay longer than the timeout fails the request', async () => {
  jest.useFakeTimers();
  const { client } = createSwitchedServices({ delayMs: '20000' });

  const outcome = client.post('/quota-notices').catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('Timed out after 15000 ms');
});

test('the reject switch refuses a submission', async () => {
  const { client } = createSwitchedServices({ rejectStatus: '422' });

  expect((await client.post('/quota-notices')).status).toBe(422);
});

test('the reject switch lets a read through', async () => {
  const { client, serverAdapter } = createSwitchedServices({ rejectStatus: '422' });

  await client.get('/me/quota');

  expect(serverAdapter).toHaveBeenCalledTimes(1);
});

test('the in-memory API answers in place of the server', async () => {
  const { client } = createSwitchedServices({ api: 'memory' });

  const { data } = await client.post('/auth/login', accounts.fisher);

  expect(data.user.email).toBe(accounts.fisher.email);
});

test('the offline switch reports a lost connection', async () => {
  const { network, switchStore } = createSwitchedServices({});
  const nextState = new Promise(network.subscribe);

  switchStore.setState({ signal: 'offline' });

  expect(await nextState).toBe(false);
});
