import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { isWaitingToSend } from '../../mobile/src/domain/submissions';
import { findBlockingItem, listFailedItems } from '../../mobile/src/domain/outboxOrder';
import { createRuntime } from '../../mobile/src/stores/runtime';

function createMemoryStorage() {
  const textByKey = new Map();
  return {
    getItem: async (key) => textByKey.get(key) ?? null,
    setItem: async (key, text) => void textByKey.set(key, text),
    removeItem: async (key) => void textByKey.delete(key),
    getAllKeys: async () => [...textByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, textByKey.get(key)]),
    multiSet: async (entries) => entries.forEach(([key, text]) => textByKey.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => textByKey.delete(key)),
  };
}

/** The app's real runtime (session, clock, outbox and sender) on an in-memory device. */
export class Phone {
  /** Everything that the app confirmed as saved, in order. */
  submissions = [];
  reportedErrors = [];
  #storage = createMemoryStorage();
  #pendingRequests = new Set();
  #isConnected = true;
  #notifyNetworkChange = () => {};
  #launchCount = 0;
  #token = null;
  #runtime = null;

  constructor(apiUrl, account, httpAdapter) {
    Object.assign(this, { apiUrl, account, httpAdapter });
  }

  get #userScope() {
    return this.#runtime.sessionStore.getState().userScope;
  }

  get outboxItems() {
    return this.#userScope.outboxStore.getState().items;
  }

  getNowMs = () => this.#runtime.clock.getNowMs();

  /** A reply to an earlier launch never arrives, as its process is gone. */
  #sendRequest(config, launchNumber) {
    const request = this.httpAdapter(config);
    this.#pendingRequests.add(request);
    return request.finally(() => {
      this.#pendingRequests.delete(request);
      return launchNumber === this.#launchCount ? null : new Promise(() => {});
    });
  }

  /** Starts the app from storage, killing it first if it is running. */
  async launch() {
    this.kill();
    const launchNumber = this.#launchCount;
    this.#runtime = createRuntime({
      apiUrl: this.apiUrl,
      httpAdapter: (config) => this.#sendRequest(config, launchNumber),
      storage: this.#storage,
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      notifications: { cancel: async () => {} },
      network: {
        getIsConnected: async () => this.#isConnected,
        subscribe: (listener) => {
          this.#notifyNetworkChange = listener;
          return () => {};
        },
      },
      secureStore: {
        readToken: async () => this.#token,
        writeToken: async (token) => void (this.#token = token),
        removeToken: async () => void (this.#token = null),
      },
    });
    await this.#runtime.start();
    await this.#logInIfSignedOut();
  }

  kill() {
    this.#launchCount += 1;
    this.#runtime?.stop();
  }

  async #logInIfSignedOut() {
    if (this.#userScope) return;
    const { email, password } = this.account;
    const reply = await this.#runtime.publicApi.post('/auth/login', { email, password });
    await this.#runtime.sessionStore.getState().startSession(reply);
  }

  toggleConnection() {
    this.#isConnected = !this.#isConnected;
    this.#notifyNetworkChange(this.#isConnected);
  }

  /** Resolves once `submission` is saved; sending goes on in the background. */
  async submit(submission) {
    const { isInvalid, ...item } = submission;
    const { outboxStore, sender } = this.#userScope;
    await outboxStore.getState().enqueue([item]);
    this.submissions.push(submission);
    sender.restart();
  }

  /** Waits until no request is in flight, signing in again after each 401. */
  async waitUntilIdle() {
    do {
      await Promise.allSettled(this.#pendingRequests);
      await waitForPendingPromises();
      await this.#logInIfSignedOut();
    } while (this.#pendingRequests.size > 0);
  }

  /** Brings the app to the foreground in signal. Resolves to whether all that can be is sent. */
  async sendOutbox() {
    if (!this.#isConnected) this.toggleConnection();
    this.#runtime.setIsInForeground(true);
    await this.waitUntilIdle();
    const failedItems = listFailedItems(this.outboxItems);
    return this.outboxItems.every(
      (item) => !isWaitingToSend(item) || findBlockingItem(item, failedItems),
    );
  }
}
