import {
  addSpecies,
  chooseOption,
  expectReceived,
  expectSavedNotSent,
  openNoticeForm,
  openTab,
  repeatLastTrip,
  submitNotice,
  tapButton,
} from './steps/notices';
import { expect, test } from './support/fixtures';

async function expectCoralTrout(page, balanceText) {
  await expect(page.getByRole('button', { name: /^Coral trout/ })).toContainText(balanceText);
}

async function openQuota(page) {
  await openTab(page, 'Home');
  await tapButton(page, /^Quota/);
}

async function lodgeCoralTrout(page, weightText) {
  await openNoticeForm(page, 'Weight notice');
  await addSpecies(page, 'Common coral trout', weightText);
  await submitNotice(page);
}

/** Signs in the fisher with 1,000 kg of coral trout allocated and 400 kg reported. */
async function logInFisher({ page, createAccount, logIn }) {
  const fisher = await createAccount('fisher');
  await logIn(fisher);
  await expect(page.getByText('600 kg left')).toBeVisible();
  return fisher;
}

test('Acceptance check 1: a fisher with no primary licence is not eligible', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logIn(await createAccount('ineligibleFisher'));

  await expect(page.getByRole('heading', { name: 'Not eligible' })).toBeVisible();
});

test('Acceptance check 2: a trawl pre-trip notice shows an active trip on Home', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logInFisher({ page, createAccount, logIn });
  await tapButton(page, 'Start trip');
  await chooseOption(page, 'Fishery symbol', 'T1');
  await chooseOption(page, 'Intended landing place', 'Bowen');
  await page.getByLabel('People on board').fill('3');

  await submitNotice(page);
  await expectReceived(page);
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: /T1 · Trawl Active Coral Dawn/ })).toBeVisible();
});

test('Acceptance check 3: transhipping disables the form and says why', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logInFisher({ page, createAccount, logIn });
  await tapButton(page, 'Start trip');

  await page.getByRole('switch', { name: 'Transhipping' }).click();

  await expect(page.getByRole('button', { name: 'Review notice' })).toBeDisabled();
  await expect(page.getByText('Trips that tranship fish can’t be reported')).toBeVisible();
});

test('Acceptance check 4: a 250 kg weight notice leaves 350 kg available and 650 kg reported', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logInFisher({ page, createAccount, logIn });
  await repeatLastTrip(page);
  await tapButton(page, 'Done');

  await lodgeCoralTrout(page, '250');
  await expectReceived(page);
  await tapButton(page, 'Done');

  await openQuota(page);
  await expectCoralTrout(page, /350 kg available.*Reported 650 kg/);
});

test('a trip lodged offline gets one receipt a notice after a reload and reconnection', async ({
  page,
  createAccount,
  logIn,
  network,
}) => {
  const fisher = await logInFisher({ page, createAccount, logIn });
  await network.goOffline();
  await repeatLastTrip(page);
  await tapButton(page, 'Done');
  await lodgeCoralTrout(page, '250');
  await expectSavedNotSent(page);
  await page.reload();
  await expect(page.getByText('No signal, 2 unsent.')).toBeVisible();

  await network.goOnline();

  await expect(page.getByText('Nothing unsent.')).toBeVisible();
  const [operation] = (await fisher.api.get('/me/operations')).items;
  expect(operation.submissions.map(({ entityType }) => entityType)).toEqual([
    'pre_trip_notice',
    'quota_notice',
  ]);
  await openTab(page, 'Outbox');
  for (const { receiptNo } of operation.submissions) {
    await expect(page.getByText(receiptNo)).toHaveCount(1);
  }
  await openQuota(page);
  await expectCoralTrout(page, /350 kg available.*Reported 650 kg/);
});

test('a notice whose reply is dropped is counted once, before and after its retry', async ({
  page,
  createAccount,
  logIn,
  backend,
}) => {
  await logInFisher({ page, createAccount, logIn });
  await repeatLastTrip(page);
  await tapButton(page, 'Done');
  await page.route(`${backend.apiUrl}/quota-notices`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await lodgeCoralTrout(page, '250');
  await tapButton(page, 'Done');
  await openQuota(page);
  await expectCoralTrout(page, /Reported 650 kgAllocation 1,000 kg$/);

  await page.unrouteAll();
  const replay = page.waitForResponse(`${backend.apiUrl}/quota-notices`);
  await page.reload();

  expect((await replay).status()).toBe(200);
  await openQuota(page);
  await expectCoralTrout(page, /Reported 650 kgAllocation 1,000 kg$/);
});

test('a new phone shows the trip, its receipts and its query', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  const queriedNotice = fisher.operations[0].submissions.find(({ state }) => state === 'queried');

  await logIn(fisher);

  await expect(page.getByRole('button', { name: /Active Reef Runner/ })).toBeVisible();
  await openTab(page, 'Outbox');
  await expect(page.getByText(queriedNotice.receiptNo)).toBeVisible();
  await expect(page.getByText(queriedNotice.officerNote)).toBeVisible();
});

test('a repeat pre-trip notice takes at most 4 taps from Home', async ({
  page,
  createAccount,
  logIn,
  tapCounter,
}) => {
  await logInFisher({ page, createAccount, logIn });
  await tapCounter.resetCount();

  await repeatLastTrip(page);

  await expectReceived(page);
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(4);
});
