/** The loading, error, empty and offline states of each officer's screen that reads data. */
import { openAdminItem } from '../steps/accounts';
import { openTab, tapButton } from '../steps/notices';
import { expect, test } from '../support/screenshots';

const EMPTY_PAGE = { items: [], nextCursor: null, landingPlaces: [] };

async function openFirstRow(page, adminItemName, rowName) {
  await openAdminItem(page, adminItemName);
  await page.getByRole('button', { name: rowName }).first().click();
}

/** `path` matches the screen's request. A screen without `emptyTitle` has no empty state. */
const SCREENS = [
  {
    name: 'inbox',
    path: /\/officer\/submissions(\?|$)/,
    open: (page) => openTab(page, 'Inbox'),
    emptyTitle: 'Nothing lodged yet',
  },
  {
    name: 'arrivals',
    path: /\/officer\/arrivals/,
    open: (page) => openTab(page, 'Arrivals'),
    emptyTitle: 'No boats expected',
  },
  {
    name: 'submission',
    path: /\/officer\/submissions\/[\da-f-]{36}/,
    async open(page) {
      await openTab(page, 'Arrivals');
      await tapButton(page, /Southern Cross II.*Overdue by/);
    },
  },
  {
    name: 'trackers',
    path: /\/officer\/trackers/,
    open: (page) => openTab(page, 'Trackers'),
    emptyTitle: 'No boats at sea',
  },
  {
    name: 'people',
    path: /\/officer\/users\?/,
    open: (page) => openAdminItem(page, 'People'),
    emptyTitle: 'No fishers yet',
  },
  {
    name: 'person',
    path: /\/officer\/users\//,
    open: (page) => openFirstRow(page, 'People', /Ana Vukovic/),
  },
  {
    name: 'licences',
    path: /\/officer\/authorities\?/,
    open: (page) => openAdminItem(page, 'Licences'),
    emptyTitle: 'No licences yet',
  },
  {
    name: 'licence',
    path: /\/officer\/authorities\//,
    open: (page) => openFirstRow(page, 'Licences', /Fisher licence/),
  },
  {
    name: 'receivers',
    path: /\/officer\/receivers/,
    open: (page) => openAdminItem(page, 'Receivers'),
    emptyTitle: 'No receivers yet',
  },
  {
    name: 'audit-log',
    path: /\/officer\/audit-log/,
    open: (page) => openAdminItem(page, 'Audit log'),
    emptyTitle: 'No changes yet',
  },
];

/** Holds the requests that match `path`. Returns a function that aborts them, and later ones. */
async function holdRequests(page, path) {
  let abortRequests;
  const abortPromise = new Promise((resolve) => {
    abortRequests = resolve;
  });
  await page.route(path, (route) => abortPromise.then(() => route.abort()));
  return abortRequests;
}

async function fulfillWithEmptyPage(route) {
  const response = await route.fetch();
  await route.fulfill({ response, json: { ...(await response.json()), ...EMPTY_PAGE } });
}

for (const { name, path, open, emptyTitle } of SCREENS) {
  test(name, async ({ page, seededAccounts, logIn, network, captureScreen }) => {
    const abortRequests = await holdRequests(page, path);
    await logIn(seededAccounts.officer);
    await open(page);
    await captureScreen(`${name}-loading`);

    abortRequests();
    await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
    await captureScreen(`${name}-error`);

    await page.unroute(path);
    await Promise.all([page.waitForResponse(path), tapButton(page, 'Try again')]);
    await expect(page.getByLabel('Loading')).toBeHidden();
    await network.goOffline();
    await expect(page.getByText('Last synced').filter({ visible: true }).last()).toBeVisible();
    await captureScreen(`${name}-offline`);

    if (!emptyTitle) return;
    await page.route(path, fulfillWithEmptyPage);
    await network.goOnline();
    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await captureScreen(`${name}-empty`);
  });
}
