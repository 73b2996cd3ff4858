import { allowGps, denyGps, typePosition } from '../steps/position';
import { getDueBanner, openTracker } from '../steps/tracker';
import { expect, test } from '../support/screenshots';

/** Changes fields of the API's replies to `path`, for states that take hours to reach. */
function overrideReply(page, backend, path, fields) {
  return page.route(`${backend.apiUrl}${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

function getPastInstant(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

test('statuses', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await openTracker(page);
  await expect(page.getByText('Reporting', { exact: true })).toBeVisible();
  await captureScreen('reporting');

  await page.getByRole('radio', { name: 'Dory 1' }).click();
  await captureScreen('tender-not-reporting');
});

test('old sync', async ({ page, backend, createAccount, logIn, captureScreen }) => {
  const checkedAt = getPastInstant(180);
  const pingPeriods = [{ firstAt: getPastInstant(720), lastAt: checkedAt }];
  const tracker = { checkedAt, lastPingAt: checkedAt, pingPeriods };
  await overrideReply(page, backend, '/tracker/*', tracker);
  await logIn(await createAccount('fisher'));
  await openTracker(page);
  await expect(page.getByText('Can’t check', { exact: true })).toBeVisible();
  await captureScreen('cannot-check');
});

test('no pings', async ({ page, backend, createAccount, logIn, captureScreen }) => {
  const fisher = await createAccount('fisher');
  const [primary, tender] = fisher.vessels;
  const vessels = [primary, { ...tender, trackerId: null }];
  await overrideReply(page, backend, '/me/authorities', { vessels });
  await overrideReply(page, backend, '/tracker/*', { lastPingAt: null, pingPeriods: [] });
  await logIn(fisher);
  await openTracker(page);
  await expect(page.getByText('Fisheries has never had a ping from it')).toBeVisible();
  await captureScreen('never-pinged');

  await page.getByRole('radio', { name: 'Dory 1' }).click();
  await expect(page.getByText('None is registered for this boat')).toBeVisible();
  await captureScreen('no-tracker');
});

test('fault', async ({ page, createAccount, logIn, network, captureScreen }) => {
  await allowGps(page, { lat: -20.7512, lon: 150.2531 });
  await logIn(await createAccount('fisherWithActiveOperation'));
  await expect(getDueBanner(page)).toBeVisible();
  await captureScreen('home-report-due');

  await openTracker(page);
  await expect(page.getByText('Not reporting', { exact: true })).toBeVisible();
  await captureScreen('not-reporting');

  await page.getByRole('button', { name: 'Report my position' }).click();
  await expect(page.getByText('GPS, within 8 m')).toBeVisible();
  await captureScreen('report-gps');

  await network.goOffline();
  await page.getByRole('button', { name: 'Submit position' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen('report-unsent');
});

test('typed report', async ({ page, createAccount, logIn, captureScreen }) => {
  await denyGps(page);
  await logIn(await createAccount('fisherWithActiveOperation'));
  await getDueBanner(page).click();
  await expect(page.getByText('Landfall isn’t allowed to use GPS.')).toBeVisible();
  await captureScreen('report-denied');

  await typePosition(page, ['20', '72.180'], ['150', '11.300']);
  await page.getByRole('button', { name: 'Submit position' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('report-error');

  await typePosition(page, ['26', '42.180'], ['150', '11.300']);
  await page
    .getByText(/nautical miles/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen('report-unreachable');

  await page.getByRole('button', { name: '30 min ago' }).click();
  await page.getByText(/This reports where you were/).scrollIntoViewIfNeeded();
  await captureScreen('report-old-time');
});

test('officer board', async ({ page, backend, seededAccounts, logIn, captureScreen }) => {
  await logIn(seededAccounts.officer);
  await page.getByRole('tab', { name: 'Trackers' }).click();
  const row = page.getByRole('button', { name: /Northern Light.*Last ping/ });
  await expect(row).toBeVisible();
  await captureScreen('board');

  await row.click();
  await expect(page.getByText('Tracker ID')).toBeVisible();
  await captureScreen('board-vessel');

  const outageStartedAt = getPastInstant(45);
  await overrideReply(page, backend, '/officer/trackers', { feedState: 'outage', outageStartedAt });
  await page.reload();
  await page.getByRole('tab', { name: 'Trackers' }).click();
  await expect(page.getByRole('alert')).toContainText('Feed outage');
  await captureScreen('board-outage');
});
