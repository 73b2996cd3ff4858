import {
  addPerson,
  chooseCsvFile,
  openAdminItem,
  openChangePassword,
  openPerson,
  submitCode,
} from '../steps/accounts';
import { expect, test } from '../support/screenshots';
import { TABLET_OPTIONS } from '../support/tablet';

test('codes', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Enter your invitation code' }).click();
  await captureScreen('invitation');
  await page.getByRole('button', { name: 'Get a new code' }).click();
  await captureScreen('forgot-password');
  await page.getByRole('button', { name: 'Back' }).click();
  await submitCode(page, { email: 'mia@example.com', code: '7K2M-Q9XD-4HTB' });
  await expect(page.getByText('That code is not right')).toBeVisible();
  await captureScreen('code-refused');
});

test('change password', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await openChangePassword(page);
  await captureScreen('change-password');
});

test('people', async ({ page, seededAccounts, logIn, captureScreen, textScale }) => {
  await logIn(seededAccounts.officer);
  await openAdminItem(page, 'People');
  await expect(page.getByText('@example.com').first()).toBeVisible();
  await captureScreen('people');
  await openPerson(page, seededAccounts.fisher.email);
  await expect(page.getByText('Primary licence ·')).toBeVisible();
  await captureScreen('person');
  await page.getByRole('button', { name: 'Deactivate account' }).click();
  await captureScreen('deactivate');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Add a person' }).click();
  await captureScreen('add-person');
  await page.getByRole('button', { name: 'Back' }).click();
  await addPerson(page, {
    displayName: 'Anastasia Papadopoulos-Whitford',
    email: `anastasia.papadopoulos-whitford${textScale}@example.com`,
  });
  await captureScreen('invited-person');
});

test('import', async ({ page, createAccount, logIn, captureScreen, textScale }) => {
  const header = 'Licence number,Type,Holder email,Holder name,Expiry,Symbols,Notes';
  const holder = `mia${textScale}@example.com,Mia Nguyen`;
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'Import');
  await captureScreen('import');
  await page.getByRole('radio', { name: 'Quota' }).click();
  await captureScreen('import-quota');
  await page.getByRole('radio', { name: 'Licences' }).click();
  await chooseCsvFile(page, [
    header,
    `PL7001,primary,${holder},6/30/2090,RQ`,
    `PL7002,primary,${holder},30/6/2090,RQ ZZ`,
    'CF7003,fisher,tom at example.com,Tom Kelly,30/6/2090',
  ]);
  await expect(page.getByText('Row 2 · Expiry')).toBeVisible();
  await captureScreen('import-errors');
  await chooseCsvFile(page, [
    header,
    `PL700${textScale},primary,${holder},30/6/2090,RQ L2`,
    `CF700${textScale},fisher,${holder},30/6/2090`,
  ]);
  await expect(page.getByText('Ready to import.')).toBeVisible();
  await captureScreen('import-preview');
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(page.getByRole('heading', { name: '2 rows imported' })).toBeVisible();
  await captureScreen('import-done');
});

test.describe('tablet', () => {
  test.use(TABLET_OPTIONS);

  test('people and import', async ({ page, seededAccounts, logIn, captureScreen, textScale }) => {
    test.skip(textScale > 1, 'The tablet variant is captured once.');
    await logIn(seededAccounts.officer);
    await openAdminItem(page, 'People');
    await page.getByRole('button', { name: /Ana Vukovic/ }).click();
    await expect(page.getByText('Primary licence ·')).toBeVisible();
    await captureScreen('people');
    await page.getByRole('button', { name: 'Back' }).click();
    await openAdminItem(page, 'Import');
    await captureScreen('import');
  });
});
