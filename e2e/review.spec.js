import { readFile } from 'node:fs/promises';
import { openInboxSubmission, searchInbox, sendQuery } from './steps/review';
import { expect, test } from './support/fixtures';
import { TABLET_VIEWPORT } from './support/tablet';

const HOUR_MS = 3_600_000;

function getPrimaryVessel(fisher) {
  return fisher.vessels.find((vessel) => vessel.isPrimary);
}

function lodgePreTripNotice(fisher, fields = {}) {
  return fisher.api.submit('/pre-trip-notices', {
    vesselId: getPrimaryVessel(fisher).id,
    symbol: 'RQ',
    departAt: new Date().toISOString(),
    landingPlace: 'Bowen',
    crew: 2,
    ...fields,
  });
}

test('Acceptance check 12: the outbox shows a queried submission with the note', async ({
  page,
  createAccount,
  logIn,
  openSecondPhone,
}) => {
  const fisher = await createAccount('fisher');
  const { receiptNo } = await lodgePreTripNotice(fisher);
  const fisherPage = await openSecondPhone(fisher);
  await fisherPage.getByRole('tab', { name: /Outbox/ }).click();
  await logIn(await createAccount('officer'));

  await openInboxSubmission(page, receiptNo, /Pre-trip notice/);
  await sendQuery(page, 'Please confirm the number of crew.');

  await expect(fisherPage.getByRole('button', { name: receiptNo })).toContainText('Queried');
  await expect(
    fisherPage.getByText('Please confirm the number of crew.').filter({ visible: true }).last(),
  ).toBeVisible();
});

test('a new submission reaches the open inbox without a refresh', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisher');
  await logIn(await createAccount('officer'));
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await lodgePreTripNotice(fisher, { landingPlace: 'Live Update Jetty' });

  await expect(page.getByRole('button', { name: /Live Update Jetty/ })).toBeVisible();
});

test('an officer acknowledges several submissions at once', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisher');
  const receipts = [await lodgePreTripNotice(fisher), await lodgePreTripNotice(fisher)];
  await logIn(await createAccount('officer'));
  await searchInbox(page, getPrimaryVessel(fisher).mark);

  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('checkbox', { name: /Trips overlap/ }).click();
  await page
    .getByRole('checkbox', { name: /Pre-trip notice/, checked: false, disabled: false })
    .click();
  await page.getByRole('button', { name: 'Acknowledge 2' }).click();

  await expect(page.getByText('2 acknowledged.')).toBeVisible();
  const details = await Promise.all(
    receipts.map(({ id }) => fisher.api.get(`/me/submissions/${id}`)),
  );
  expect(details.map(({ state }) => state)).toEqual(['acknowledged', 'acknowledged']);
});

test('on a tablet, the list shows what is done in the detail beside it', async ({
  page,
  createAccount,
  logIn,
}) => {
  const { receiptNo } = await lodgePreTripNotice(await createAccount('fisher'));
  await page.setViewportSize(TABLET_VIEWPORT);
  await logIn(await createAccount('officer'));
  await openInboxSubmission(page, receiptNo, /Pre-trip notice/);

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await expect(page.getByRole('button', { name: /Coral Dawn.*Acknowledged/ })).toBeVisible();
});

test('after a restart without signal, an inbox row can still be read', async ({
  page,
  createAccount,
  logIn,
  network,
}) => {
  const { receiptNo } = await lodgePreTripNotice(await createAccount('fisher'), {
    landingPlace: 'Offline Jetty',
  });
  await logIn(await createAccount('officer'));
  await page.waitForFunction(
    (text) => JSON.stringify(globalThis.localStorage).includes(text),
    receiptNo,
  );
  await network.goOffline();
  await page.reload();

  await page.getByRole('button', { name: /Offline Jetty/ }).click();

  await expect(page.getByRole('heading', { name: receiptNo })).toBeVisible();
});

test('an officer works through the submissions to review without going back', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisher');
  const olderReceipt = await lodgePreTripNotice(fisher);
  await lodgePreTripNotice(fisher);
  await logIn(await createAccount('officer'));
  await page.getByRole('button', { name: /To review/ }).click();
  await openInboxSubmission(page, getPrimaryVessel(fisher).mark, /Pre-trip notice/);

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page.getByRole('button', { name: 'Next to review' }).click();

  await expect(page.getByRole('heading', { name: olderReceipt.receiptNo })).toBeVisible();
});

test('an amendment moves an arrival to its new landing place', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisher');
  const expectedLandAt = new Date(Date.now() + 3 * HOUR_MS).toISOString();
  const { id: operationId } = await lodgePreTripNotice(fisher, { expectedLandAt });
  await fisher.api.submit('/amending-notices', {
    operationId,
    newPlace: 'Amended Jetty',
    newExpectedAt: expectedLandAt,
    reason: 'Weather',
  });
  await logIn(await createAccount('officer'));

  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await page.getByRole('button', { name: 'Landing place: All landing places' }).click();
  await page.getByRole('radio', { name: /Amended Jetty/ }).click();

  await expect(page.getByRole('button', { name: /Coral Dawn/ })).toContainText(
    'Changed from Bowen',
  );
});

test('the export holds the rows of the filtered inbox', async ({ page, createAccount, logIn }) => {
  const { receiptNo } = await lodgePreTripNotice(await createAccount('fisher'));
  await logIn(await createAccount('officer'));
  await searchInbox(page, receiptNo);
  await page.getByRole('button', { name: 'Export', exact: true }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export submissions' }).click(),
  ]);

  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows).toEqual([expect.stringContaining(receiptNo)]);
});
