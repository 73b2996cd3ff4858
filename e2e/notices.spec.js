import {
  formatInBrisbane,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toIsoString,
} from '../mobile/src/domain/time';
import {
  expectReceived,
  fillWeight,
  openNoticeForm,
  openTab,
  submitNotice,
  tapButton,
} from './steps/notices';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  /** The fisher on day 4 of a reef line trip, signed in and on Home. */
  async fisher({ page, createAccount, logIn }, provide) {
    const fisher = await createAccount('fisherWithActiveOperation');
    await logIn(fisher);
    await expect(page.getByRole('button', { name: 'Lodge prior notice' })).toBeVisible();
    await provide(fisher);
  },
});

async function getOperation(fisher) {
  return (await fisher.api.get('/me/operations')).items[0];
}

test('Acceptance check 5: the amending notice is unavailable with no active trip', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logIn(await createAccount('fisher'));

  await openNoticeForm(page, 'Amending notice');

  await expect(
    page.getByText('You can only change the landing place of an active trip'),
  ).toBeVisible();
});

test('Acceptance check 10: a prior notice for 20 minutes ahead is rejected', async ({
  page,
  fisher,
}) => {
  await tapButton(page, 'Lodge prior notice');
  await tapButton(page, 'Expected landing time:');
  await page
    .getByLabel('Picker value')
    .fill(formatInBrisbane(Date.now() + 20 * MS_PER_MINUTE, "yyyy-MM-dd'T'HH:mm"));
  await tapButton(page, /^Set$/);

  await tapButton(page, 'Review notice');

  await expect(page.getByText('Give at least 1 hour’s notice')).toBeInViewport();
  expect((await getOperation(fisher)).submissions).toHaveLength(
    fisher.operations[0].submissions.length,
  );
});

test('a prefilled prior notice takes at most 4 taps from Home', async ({
  page,
  fisher,
  tapCounter,
}) => {
  await tapCounter.resetCount();

  await tapButton(page, 'Lodge prior notice');
  await submitNotice(page);

  await expectReceived(page);
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(4);
  expect((await getOperation(fisher)).submissions.at(-1).content.kind).toBe('prior');
});

test('a prefilled weight notice takes at most 3 taps from Home', async ({
  page,
  fisher,
  tapCounter,
}) => {
  await tapButton(page, 'Lodge prior notice');
  await submitNotice(page);
  await tapButton(page, 'Done');
  await tapCounter.resetCount();

  await tapButton(page, 'Lodge weight notice');
  await submitNotice(page);

  await expectReceived(page);
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(3);
  expect((await getOperation(fisher)).status).toBe('landed');
});

test('an amendment to a recent place takes at most 6 taps from Home', async ({
  page,
  fisher,
  tapCounter,
}) => {
  await fisher.api.submit('/amending-notices', {
    operationId: fisher.operations[0].id,
    newPlace: 'Bowen',
    newExpectedAt: toIsoString(Date.now() + 5 * MS_PER_HOUR),
    reason: 'Buyer',
  });
  await expect(page.getByText('Landing at Bowen')).toBeVisible();
  await tapCounter.resetCount();

  await openNoticeForm(page, 'Amending notice');
  await page.getByRole('radio', { name: 'Mackay' }).click();
  await page.getByRole('radio', { name: 'Weather' }).click();
  await submitNotice(page);

  await expectReceived(page);
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(6);
  expect((await getOperation(fisher)).landingPlace).toBe('Mackay');
});

test('a mistyped weight is corrected, and only the correction counts', async ({ page, fisher }) => {
  await openNoticeForm(page, 'Weight notice');
  await fillWeight(page, 'Common coral trout', '2500');
  await submitNotice(page);
  await expectReceived(page);
  await tapButton(page, 'Done');

  await tapButton(page, /^Weight notice Received/);
  await tapButton(page, /^Correct$/);
  await fillWeight(page, 'Common coral trout', '250');
  await page.getByRole('radio', { name: 'Typing mistake' }).click();
  await submitNotice(page);

  await expectReceived(page);
  const units = (await fisher.api.get('/me/quota')).items;
  expect(units.find(({ category }) => category === 'CT').reportedKg).toBe(1280 + 250);
});

test('a reply returns a queried notice to the officers', async ({ page, fisher }) => {
  await openTab(page, 'Outbox');
  await tapButton(page, /^Reply$/);
  await page.getByLabel('Your reply').fill('The weight is right.');

  await tapButton(page, 'Send reply');

  await expectReceived(page);
  expect((await fisher.api.get('/me/submissions', { state: 'queried' })).items).toEqual([]);
});
