import { openMenuItem } from '../steps/sideMenu';
import { expect, test } from '../support/screenshots';

test('authorities', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await openMenuItem(page, 'Authorities');
  await expect(page.getByText(/not supported in the app/)).toBeVisible();
  await captureScreen('authorities');
  await page.getByText('Dory 1').scrollIntoViewIfNeeded();
  await captureScreen('authorities-end');
});

test('settings, help and about', async ({ page, createAccount, logIn, captureScreen }) => {
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
  await logIn(await createAccount('fisher'));
  await openMenuItem(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Allow: Location' })).toBeVisible();
  await captureScreen('settings');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await goBack();
  await openMenuItem(page, 'Help');
  await page.getByRole('button', { name: 'How do I know Fisheries has my notice?' }).click();
  await captureScreen('help');
  await page.getByRole('searchbox').fill('kangaroo');
  await captureScreen('help-no-matches');
  await goBack();
  await openMenuItem(page, 'About');
  await captureScreen('about');
});
