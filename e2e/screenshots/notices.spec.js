import {
  expectReceived,
  expectSavedNotSent,
  fillWeight,
  openNoticeForm,
  openTab,
  submitNotice,
  tapButton,
} from '../steps/notices';
import { expect, test } from '../support/screenshots';

test('before a trip', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await expect(page.getByText('Coral trout')).toBeVisible();
  await captureScreen('home-no-trip');
  await openTab(page, 'Notices');
  await captureScreen('notices-no-trip');
  await openTab(page, 'Outbox');
  await page.getByRole('radio', { name: 'Unsent' }).click();
  await captureScreen('outbox-empty');
  await openTab(page, 'Notices');
  await tapButton(page, 'Amending notice');
  await captureScreen('amending-unavailable');
  await tapButton(page, 'Start trip');
  await tapButton(page, 'Review notice');
  await captureScreen('pre-trip-errors');
  await tapButton(page, 'Same as last trip');
  await captureScreen('pre-trip');
  await page.getByLabel('Transhipping').click();
  await captureScreen('pre-trip-transhipping');
});

test('prior, emergency and amending notices', async ({
  page,
  createAccount,
  logIn,
  network,
  captureScreen,
}) => {
  await logIn(await createAccount('fisherWithActiveOperation'));
  await expect(page.getByText('Coral trout')).toBeVisible();
  await captureScreen('home');
  await openTab(page, 'Notices');
  await captureScreen('notices');
  await tapButton(page, 'Amending notice');
  await page.getByRole('radio', { name: 'Weather' }).click();
  await captureScreen('amending');
  await tapButton(page, 'New landing place:');
  await captureScreen('place-picker');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await openNoticeForm(page, 'Emergency notice');
  await captureScreen('emergency');
  await tapButton(page, 'Back');
  await openNoticeForm(page, 'Retained fish notice');
  await captureScreen('retained');
  await tapButton(page, 'Back');
  await openNoticeForm(page, 'Prior notice');
  await captureScreen('prior');
  await network.goOffline();
  await submitNotice(page);
  await expectSavedNotSent(page);
  await captureScreen('result-unsent');
  await tapButton(page, 'Done');
  await openTab(page, 'Home');
  await captureScreen('home-offline');
  await openTab(page, 'Outbox');
  await captureScreen('outbox');
  await tapButton(page, 'Retained fish notice');
  await captureScreen('submission-queried');
  await tapButton(page, /^Reply$/);
  await captureScreen('reply');
});

test('weight notice and quota', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithActiveOperation'));
  await expect(page.getByText('Coral trout')).toBeVisible();
  await openNoticeForm(page, 'Weight notice');
  await fillWeight(page, 'Spanish mackerel', '4400');
  await captureScreen('weight');
  await tapButton(page, 'Add species');
  await captureScreen('species-picker');
  await tapButton(page, 'Close');
  await tapButton(page, 'Review notice');
  await captureScreen('weight-review');
  await tapButton(page, 'Submit notice');
  await expectReceived(page);
  await captureScreen('result-received');
  await tapButton(page, 'Done');
  await openTab(page, 'Home');
  await tapButton(page, /^Quota/);
  await captureScreen('quota');
  await tapButton(page, /^Coral trout/);
  await expect(page.getByText('Available through the season')).toBeVisible();
  await captureScreen('quota-history');
});

test('a refused notice', async ({ page, createAccount, logIn, captureScreen }) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  await logIn(fisher);
  await tapButton(page, 'Lodge prior notice');
  await tapButton(page, 'Review notice');
  await fisher.api.submit('/quota-notices', {
    operationId: fisher.operations[0].id,
    kind: 'weight',
    lines: [],
    nilCatch: true,
    landingPlace: 'Mackay',
    landedAt: fisher.operations[0].departAt,
  });
  await tapButton(page, 'Submit notice');
  await expect(page.getByRole('heading', { name: 'Not accepted' })).toBeVisible();
  await captureScreen('result-failed');
  await tapButton(page, 'Close');
  await captureScreen('home-landed');
  await openTab(page, 'Outbox');
  await captureScreen('outbox-failed');
  await tapButton(page, /^Archive$/);
  await captureScreen('archive-question');
});

test('quota while loading and failed', async ({
  page,
  createAccount,
  logIn,
  backend,
  captureScreen,
}) => {
  const quotaUrl = `${backend.apiUrl}/me/quota`;
  const heldRoutes = [];
  await page.route(quotaUrl, (route) => heldRoutes.push(route));
  await logIn(await createAccount('fisherWithLandedOperation'));
  await tapButton(page, /^Quota/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('quota-loading');
  await page.route(quotaUrl, (route) => route.abort());
  await Promise.allSettled(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('quota-error');
});

test('read-only', async ({ page, createAccount, logIn, captureScreen }) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  const officer = await createAccount('officer');
  await logIn(fisher);
  await officer.api.post(`/officer/authorities/${fisher.association.primaryLicenceId}/suspend`, {
    reason: 'Unpaid fees',
  });
  await expect(page.getByText('Read-only.')).toBeVisible();
  await captureScreen('home-read-only');
  await tapButton(page, 'Start trip');
  await captureScreen('form-read-only');
});
