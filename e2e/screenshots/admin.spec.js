import { addPerson, openAdminItem } from '../steps/accounts';
import {
  fillAllocation,
  fillField,
  fillVessel,
  issueLicence,
  openLicence,
  returnToTabs,
  saveSheet,
  suspendLicence,
} from '../steps/admin';
import { openTab, tapButton } from '../steps/notices';
import { expect, test } from '../support/screenshots';
import { TABLET_OPTIONS } from '../support/tablet';

async function openAdminTab(page) {
  await openTab(page, 'Admin');
  await expect(page.getByRole('button', { name: /^\d.*Active licences/ })).toBeVisible();
}

async function openOwnLicence(page, fisher) {
  await openAdminItem(page, 'Licences');
  await openLicence(page, fisher.licences.find(({ type }) => type === 'primary').number);
}

test('registers', async ({ page, seededAccounts, logIn, captureScreen }) => {
  await logIn(seededAccounts.officer);
  await openAdminTab(page);
  await captureScreen('admin');

  await openAdminItem(page, 'Receivers');
  await expect(page.getByText('B1263')).toBeVisible();
  await captureScreen('receivers');
  await tapButton(page, /B1263/);
  await captureScreen('receiver');
  await tapButton(page, 'Close');
  await returnToTabs(page);

  await openAdminItem(page, 'Audit log');
  await expect(page.getByText(/^Joan Whitaker \w+ed /).first()).toBeVisible();
  await captureScreen('audit-log');
  await returnToTabs(page);

  await openAdminItem(page, 'Licences');
  await expect(page.getByText('Fisher licence').first()).toBeVisible();
  await captureScreen('licences');
  await page.getByRole('searchbox').fill('no such boat');
  await expect(page.getByText('No licences match')).toBeVisible();
  await captureScreen('licences-no-matches');
});

test('licence', async ({ page, createAccount, logIn, captureScreen }) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  await logIn(await createAccount('officer'));
  await openOwnLicence(page, fisher);
  await captureScreen('licence');
  await page.getByRole('heading', { name: 'Fishery symbols' }).scrollIntoViewIfNeeded();
  await captureScreen('licence-scrolled');

  await tapButton(page, /reported of 4,200 kg/);
  await fillField(page, 'Amount in kg', '250');
  await fillField(page, 'Reason', 'Leased from another licence');
  await captureScreen('adjust-quota');
  await saveSheet(page, 'Save adjustment');
  await tapButton(page, 'Change symbols');
  await captureScreen('symbols');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: 'Renew', exact: true }).click();
  await captureScreen('renew');
  await saveSheet(page, 'Renew licence');
  await suspendLicence(page, 'Licence fees are 60 days overdue.');
  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await captureScreen('licence-suspended');
});

test('set-up', async ({ page, createAccount, logIn, captureScreen, textScale }) => {
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'People');
  await addPerson(page, {
    displayName: 'Alexandra Papadopoulos-Whitmore',
    email: `alexandra${textScale}@example.com`,
  });
  await tapButton(page, 'Issue a licence');
  await issueLicence(page, { number: `CF9000${textScale}` });
  await captureScreen('set-up');
  await tapButton(page, 'Issue primary licence');
  await tapButton(page, 'Issue licence');
  await captureScreen('issue-licence-errors');
  await issueLicence(page, { number: `PL9000${textScale}`, symbols: ['RQ'] });
  await tapButton(page, 'Link the licences');
  await captureScreen('link');
  await saveSheet(page, 'Save link');
  await tapButton(page, 'Add primary boat');
  await fillVessel(page, { name: 'Osprey', mark: `FQ9000${textScale}`, trackerId: '' });
  await captureScreen('boat');
  await saveSheet(page, 'Save boat');
  await captureScreen('set-up-quota');
  await tapButton(page, 'No quota yet');
  await fillAllocation(page, { category: 'Coral trout', weightText: '1000' });
  await captureScreen('allocate-quota');
});

test.describe('tablet', () => {
  test.use(TABLET_OPTIONS);

  test('two columns', async ({ page, createAccount, logIn, captureScreen, textScale }) => {
    test.skip(textScale !== 1, 'Large text uses the phone layout.');
    const fisher = await createAccount('fisherWithActiveOperation');
    await logIn(await createAccount('officer'));
    await openAdminTab(page);
    await captureScreen('admin');
    await openOwnLicence(page, fisher);
    await captureScreen('licences');
    await tapButton(page, 'Holder’s account');
    await tapButton(page, /Primary licence · to/);
    await expect(page.getByRole('heading', { name: 'Primary licence' })).toBeVisible();
    await captureScreen('licence');
  });
});
