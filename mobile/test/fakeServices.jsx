import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';

/** AsyncStorage in memory. Set `isFull` to make writes fail. */
function createFakeStorage() {
  const entries = new Map();
  const storage = {
    entries,
    isFull: false,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
  };
  return storage;
}

function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isConnected: true,
    getIsConnected: async () => network.isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
  return network;
}

function createFakeSecureStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => (storedToken = token),
    removeToken: async () => (storedToken = null),
  };
}

function createFakeNotifications() {
  const scheduled = new Map();
  const notifications = {
    scheduled,
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    schedule: async (reminder) => scheduled.set(reminder.id, reminder),
    listScheduledIds: async () => [...scheduled.keys()],
    cancel: async (id) => scheduled.delete(id),
    subscribeToTaps(listener) {
      notifications.tap = (id) => listener(scheduled.get(id).route);
      return () => {};
    },
  };
  return notifications;
}

/** Takes an ISO timestamp as text. */
function InlinePicker({ onChange }) {
  return <TextInput aria-label="Picker value" onChangeText={(text) => onChange(new Date(text))} />;
}

/** Returns stand-ins for every device service. `sockets` holds each live update socket opened. */
export function createFakeServices(httpAdapter) {
  const sockets = [];
  return {
    apiUrl: 'https://api.landfall.test',
    httpAdapter,
    sockets,
    openSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    generateId: randomUUID,
    storage: createFakeStorage(),
    secureStore: createFakeSecureStore(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    crashReporter: { reportError: jest.fn() },
    dateTimePicker: { InlinePicker },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    files: {
      sharePdf: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
      pickDocument: jest.fn(async () => null),
      pickImage: jest.fn(async () => null),
    },
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getIsEnabled: jest.fn(async () => true),
      getCurrentFix: jest.fn(async () => ({
        lat: -19.703,
        lon: 148.855,
        accuracyMetres: 8,
        takenAtMs: Date.now(),
      })),
    },
  };
}
