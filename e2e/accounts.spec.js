import {
  acceptInvitation,
  addPerson,
  chooseCsvFile,
  NEW_PASSWORD,
  openAdminItem,
  openChangePassword,
  openPerson,
  submitCode,
  waitForCode,
} from './steps/accounts';
import { expect, test } from './support/fixtures';

test('an invited fisher sets a password with the emailed code', async ({
  page,
  createAccount,
  logIn,
  mailbox,
  openSecondPhone,
}) => {
  const email = 'mia.invited@example.com';
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'People');
  await addPerson(page, { displayName: 'Mia Nguyen', email });

  const fisherPage = await openSecondPhone();
  await acceptInvitation(fisherPage, { email, code: await waitForCode(mailbox, email) });

  await expect(fisherPage.getByRole('heading', { name: 'Not eligible' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Signed in on 1 device' })).toBeVisible();
});

test('a fisher who forgot their password gets back in', async ({
  page,
  createAccount,
  mailbox,
}) => {
  const { email } = await createAccount('fisher');
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await mailbox.waitForMail((mail) => mail.to === email && mail.subject.startsWith('Reset'));

  await submitCode(page, { email, code: (await waitForCode(mailbox, email)).toLowerCase() });

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a changed password signs in on another phone', async ({
  page,
  createAccount,
  logIn,
  openSecondPhone,
}) => {
  const fisher = await createAccount('fisher');
  await logIn(fisher);
  await openChangePassword(page);
  await page.getByLabel('Current password').fill(fisher.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  const otherPage = await openSecondPhone({ email: fisher.email, password: NEW_PASSWORD });

  await expect(otherPage.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('an officer signs a lost phone out while it is open', async ({
  page,
  createAccount,
  logIn,
  openSecondPhone,
}) => {
  const fisher = await createAccount('fisher');
  const lostPhonePage = await openSecondPhone(fisher);
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'People');
  await openPerson(page, fisher.email);

  await page.getByRole('button', { name: 'Sign out a lost phone' }).click();
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(lostPhonePage.getByText('You were signed out.')).toBeVisible();
});

test('an officer fixes a bad row and imports 1,500 licences', async ({
  page,
  createAccount,
  logIn,
}) => {
  const officer = await createAccount('officer');
  const holder = await createAccount('ineligibleFisher');
  const lines = [
    'Licence number;Type;Holder email;Expiry',
    ...Array.from({ length: 1499 }, (_, index) => `ZI${index};primary;${holder.email};30/06/2090`),
  ];
  await logIn(officer);
  await openAdminItem(page, 'Import');
  await chooseCsvFile(page, [...lines, `ZI1499;primary;${holder.email};6/30/2090`]);
  await expect(page.getByText('Row 1501 · Expiry')).toBeVisible();

  await chooseCsvFile(page, [...lines, `ZI1499;primary;${holder.email};30/6/2090`]);
  await page.getByRole('button', { name: 'Import 1,500 rows' }).click();

  await page.getByRole('heading', { name: '1,500 rows imported' }).waitFor();
  const { licences } = await officer.api.get(`/officer/users/${holder.userId}`);
  expect(licences.filter(({ type }) => type === 'primary')).toHaveLength(1500);
});

test('imported quota reaches the fisher', async ({ page, createAccount, logIn }) => {
  const fisher = await createAccount('fisher');
  const { number } = fisher.licences.find(({ type }) => type === 'primary');
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'Import');
  await page.getByRole('radio', { name: 'Quota' }).click();
  await chooseCsvFile(page, [
    'Licence number,Category,Allocation kg,Reason',
    `${number},Coral trout,"1,250",Leased from another licence`,
  ]);

  await page.getByRole('button', { name: 'Import 1 row' }).click();

  await page.getByRole('heading', { name: '1 row imported' }).waitFor();
  const { items } = await fisher.api.get('/me/quota');
  expect(items).toContainEqual(expect.objectContaining({ category: 'CT', allocationKg: 1250 }));
});
