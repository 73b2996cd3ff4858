import { allowGps, denyGps, typePosition } from './steps/position';
import { getDueBanner, openTracker, postPing } from './steps/tracker';
import { expect, test } from './support/fixtures';

const GPS_POSITION = { lat: -20.75, lon: 150.25 };

async function getLatestReport(fisher) {
  return (await fisher.api.get(`/tracker/${fisher.vessels[0].id}`)).manualReports[0];
}

function countReminders(page) {
  return page.evaluate(
    () =>
      globalThis.landfallReminders.list().filter(({ id }) => id.startsWith('manualReport/')).length,
  );
}

test('Acceptance check 8: a tender last heard 3 hours ago is Not reporting and cannot report', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logIn(await createAccount('fisher'));
  await openTracker(page);

  await page.getByRole('radio', { name: 'Dory 1' }).click();

  await expect(page.getByText('Not reporting', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report my position' })).toBeDisabled();
  await expect(page.getByText('Manual reports are for your primary boat only.')).toBeVisible();
});

test('a GPS report goes from Home to a receipt in 2 taps', async ({
  page,
  createAccount,
  logIn,
  tapCounter,
}) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  await allowGps(page, GPS_POSITION);
  await logIn(fisher);
  await tapCounter.resetCount();

  await getDueBanner(page).click();
  await expect(page.getByText('GPS, within 8 m')).toBeVisible();
  await page.getByRole('button', { name: 'Submit position' }).click();

  await expect(page.getByRole('heading', { name: 'Received by Fisheries' })).toBeVisible();
  expect(await tapCounter.getCount()).toBe(2);
  expect(await getLatestReport(fisher)).toMatchObject(GPS_POSITION);
});

test('with location denied, a typed report gets a receipt', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  await denyGps(page);
  await logIn(fisher);

  await getDueBanner(page).click();
  await expect(page.getByText('Landfall isn’t allowed to use GPS.')).toBeVisible();
  await typePosition(page, ['20', '55.200'], ['150', '15']);
  await page.getByRole('button', { name: 'Submit position' }).click();

  await expect(page.getByRole('heading', { name: 'Received by Fisheries' })).toBeVisible();
  expect(await getLatestReport(fisher)).toMatchObject({ lat: -20.92, lon: 150.25 });
});

test('a resumed tracker clears Home and its reminders with no tap', async ({
  page,
  createAccount,
  logIn,
  trackerApi,
}) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  await logIn(fisher);
  await expect.poll(() => countReminders(page)).toBe(40);

  await postPing(trackerApi, fisher.vessels[0]);

  await expect(page.getByRole('button', { name: 'Tracker reporting' })).toBeVisible();
  await expect(getDueBanner(page)).toBeHidden();
  await expect.poll(() => countReminders(page)).toBe(0);
});

test('three hours out of range is "Can’t check", not a fault', async ({
  page,
  createAccount,
  logIn,
  network,
}) => {
  await page.clock.install();
  await logIn(await createAccount('fisher'));
  await expect(page.getByRole('button', { name: 'Tracker reporting' })).toBeVisible();

  await network.goOffline();
  await page.clock.fastForward('03:00:00');

  await page.getByRole('button', { name: 'Tracker: can’t check' }).click();
  await expect(page.getByText(/^Reporting when last checked/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report my position' })).toBeEnabled();
});

test('the officer sees a tracker resume with no tap', async ({
  page,
  createAccount,
  logIn,
  trackerApi,
}) => {
  const [vessel] = (await createAccount('fisherWithActiveOperation')).vessels;
  await logIn(await createAccount('officer'));
  await page.getByRole('tab', { name: 'Trackers' }).click();
  await page.getByRole('searchbox', { name: 'Boat, fisher or tracker' }).fill(vessel.trackerId);
  const row = page.getByRole('button', { name: new RegExp(`${vessel.mark}.*Last ping`) });
  await expect(row).toContainText('Not reporting');

  await postPing(trackerApi, vessel);

  await expect(row).toContainText('Last ping just now');
});
