import { tapButton } from '../steps/notices';
import { expect, test } from '../support/screenshots';

test('sign-in and not eligible', async ({ page, createAccount, logIn, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Landfall' })).toBeVisible();
  await captureScreen('sign-in');
  await logIn(await createAccount('ineligibleFisher'));
  await captureScreen('not-eligible');
});

test('side menu', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await tapButton(page, 'Open menu');
  await captureScreen('side-menu');
});
