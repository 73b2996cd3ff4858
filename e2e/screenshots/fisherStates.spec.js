import { chooseNoFishing, openCatchLog } from '../steps/logbook';
import { tapButton } from '../steps/notices';
import { allowGps } from '../steps/position';
import { openMenuItem } from '../steps/sideMenu';
import { openSpecies } from '../steps/tep';
import { openTracker } from '../steps/tracker';
import { expect, test } from '../support/screenshots';

const NINE_DAY_TRIP_AGE_MS = 8 * 24 * 60 * 60_000;

function goBack(page) {
  return tapButton(page, /^Back$/);
}

/** Holds every request to `url`. Returns a function that drops them, and all later ones. */
async function holdRequests(page, url) {
  let dropRequests;
  const dropSignal = new Promise((resolve) => (dropRequests = resolve));
  await page.route(url, (route) => dropSignal.then(() => route.abort()));
  return dropRequests;
}

test('trips without data', async ({
  page,
  backend,
  createAccount,
  logIn,
  network,
  captureScreen,
}) => {
  const url = `${backend.apiUrl}/me/operations*`;
  const dropRequests = await holdRequests(page, url);
  await logIn(await createAccount('fisher'));
  await openMenuItem(page, 'Trips');
  await captureScreen('trips-loading');

  dropRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('trips-error');

  await network.goOffline();
  await page.reload();
  await openCatchLog(page);
  await expect(page.getByRole('heading', { name: 'No signal' })).toBeVisible();
  await captureScreen('log-not-synced');
  await goBack(page);

  await page.route(url, async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } });
  });
  await network.goOnline();
  await openMenuItem(page, 'Trips');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await captureScreen('trips-empty');
  await goBack(page);
  await openCatchLog(page);
  await captureScreen('log-no-trip');
});

test('tracker without data', async ({ page, backend, createAccount, logIn, captureScreen }) => {
  const dropRequests = await holdRequests(page, `${backend.apiUrl}/tracker/*`);
  await logIn(await createAccount('fisher'));
  await openTracker(page);
  await captureScreen('tracker-loading');

  dropRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('tracker-error');
});

test('a nine-day trip offline', async ({ page, createAccount, logIn, network, captureScreen }) => {
  const fisher = await createAccount('fisher');
  await fisher.api.submit('/pre-trip-notices', {
    vesselId: fisher.vessels[0].id,
    symbol: 'RQ',
    departAt: new Date(Date.now() - NINE_DAY_TRIP_AGE_MS).toISOString(),
    landingPlace: 'The public pontoon behind the old Hinchinbrook sugar wharf',
    crew: 4,
  });
  await allowGps(page, { lat: -19.703, lon: 148.855 });
  await logIn(fisher);
  await openCatchLog(page);
  await tapButton(page, /^Log /);
  await network.goOffline();
  await tapButton(page, 'Use my GPS position');
  await page.getByText(/from a different day/).scrollIntoViewIfNeeded();
  await captureScreen('day-form-old-fix');

  await chooseNoFishing(page);
  await tapButton(page, 'Review day');
  await tapButton(page, 'Submit day');
  await tapButton(page, 'Done');
  await captureScreen('log-offline');
  await goBack(page);
  await openMenuItem(page, 'Trips');
  await captureScreen('trips-offline');
  await tapButton(page, /Hinchinbrook.*1 not sent yet/);
  await captureScreen('trip-offline');
});

test('disposal of retained fish offline', async ({
  page,
  backend,
  createAccount,
  logIn,
  network,
  captureScreen,
}) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  const [{ id: operationId, landingPlace }] = fisher.operations;
  const landing = { operationId, landingPlace };
  const species = '37311078';
  await fisher.api.submit('/quota-notices', {
    ...landing,
    kind: 'retained',
    lines: [{ species, weightKg: 8.5 }],
  });
  await fisher.api.submit('/quota-notices', {
    ...landing,
    kind: 'weight',
    landedAt: new Date().toISOString(),
    lines: [{ species, weightKg: 230 }],
  });
  await page.route(`${backend.apiUrl}/receivers*`, (route) => route.abort());
  await logIn(fisher);
  await tapButton(page, 'Send disposal record');
  await network.goOffline();
  await captureScreen('disposal-retained');

  await page.getByRole('radio').first().click();
  await page.getByText(/needs no receiver/).scrollIntoViewIfNeeded();
  await captureScreen('disposal-retained-end');
  await tapButton(page, 'Review record');
  await captureScreen('disposal-warnings');
  await tapButton(page, 'Send record');
  await page.getByText('Not emailed yet').scrollIntoViewIfNeeded();
  await captureScreen('disposal-unsent');
});

test('read-only', async ({ page, createAccount, logIn, captureScreen }) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  const officer = await createAccount('officer');
  await logIn(fisher);
  await openCatchLog(page);
  const licenceId = fisher.association.fisherLicenceId;
  await officer.api.post(`/officer/authorities/${licenceId}/suspend`, { reason: 'Unpaid fees' });
  await expect(page.getByRole('button', { name: 'Log today' })).toBeHidden();
  await captureScreen('log-read-only');

  await goBack(page);
  await openMenuItem(page, 'Authorities');
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  await captureScreen('authorities-read-only');

  await goBack(page);
  await openTracker(page);
  await captureScreen('tracker-read-only');

  await goBack(page);
  await openMenuItem(page, 'TEP species guide');
  await openSpecies(page, 'bristly', 'Dugong dugon');
  await page.getByRole('button', { name: /^Call 1300/ }).scrollIntoViewIfNeeded();
  await captureScreen('species-hotline');
  await tapButton(page, 'Report this animal');
  await captureScreen('report-read-only');
});
