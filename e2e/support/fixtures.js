/** The `test` and `expect` that every browser test imports. */
import { test as baseTest, expect } from '@playwright/test';
import { waitUntil } from '../../scripts/support/processes.cjs';
import { createAccount, seedFleet, startTestBackend } from '../../scripts/support/testBackend.cjs';
import { startTestJobs } from '../../scripts/support/testJobs.cjs';
import { createApiClient } from './apiClient';
import { logInOnPage } from './logIn';
import { createNetworkSwitch } from './network';
import { createTapCounter } from './tapCounter';
import { serveWebBuild } from './webBuild';

const SLOW_FIXTURE = { timeout: 180_000 };

export const test = baseTest.extend({
  /** With `test.use({ hasEmptyDatabase: true })`, each test gets a server with no users. */
  hasEmptyDatabase: [false, { option: true }],

  hidesSwitches: [true, { option: true }],

  backend: [
    async ({ hasEmptyDatabase }, provide) => {
      if (!hasEmptyDatabase) return provide(JSON.parse(process.env.E2E_SHARED_BACKEND));
      const backend = await startTestBackend();
      await provide(backend);
      await backend.stop();
    },
    SLOW_FIXTURE,
  ],

  /** Connects a browser context to the app and the server. An uncaught error fails the test. */
  prepareContext: async ({ backend, baseURL, hidesSwitches }, provide) => {
    const uncaughtErrors = [];
    await provide(async (context) => {
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      await serveWebBuild(context, baseURL);
      await context.addInitScript(
        (testRun) => {
          globalThis.landfallTestRun = testRun;
        },
        { apiUrl: backend.apiUrl, hidesSwitches },
      );
    });
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, prepareContext }, provide) => {
    await prepareContext(context);
    await provide(context);
  },

  /** Returns a function that opens the app on another phone, signed in as `account`. */
  openSecondPhone: async ({ browser, prepareContext }, provide) => {
    const contexts = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      const page = await context.newPage();
      await (account ? logInOnPage(page, account) : page.goto('/'));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Returns a function that creates a new user in the state of a key of dev/accounts.json. */
  createAccount: async ({ backend }, provide) => {
    await provide(async (accountKey) => {
      const account = await createAccount(backend, accountKey);
      const api = createApiClient(backend.apiUrl, { Authorization: `Bearer ${account.token}` });
      return { ...account, api };
    });
  },

  /** The logins of the seeded fleet. Tests share its records, so they only read them. */
  seededAccounts: [async ({ backend }, provide) => provide(await seedFleet(backend)), SLOW_FIXTURE],

  /** Runs the job worker and the mail sink for the duration of the test. */
  mailbox: [
    async ({ backend }, provide) => {
      const { listMails, stop } = await startTestJobs(backend);
      await provide({
        listMails,
        waitForMail: (isExpectedMail) =>
          waitUntil('the mail arrives', async () => (await listMails()).findLast(isExpectedMail)),
      });
      await stop();
    },
    SLOW_FIXTURE,
  ],

  trackerApi: async ({ backend }, provide) => {
    await provide(
      createApiClient(backend.apiUrl, { 'X-Api-Key': backend.settings.TRACKER_API_KEY }),
    );
  },

  logIn: async ({ page }, provide) => provide((account) => logInOnPage(page, account)),

  network: async ({ context }, provide) => provide(createNetworkSwitch(context)),

  tapCounter: async ({ context }, provide) => provide(await createTapCounter(context)),
});

export { expect };
