import { expect, test } from '../support/screenshots';

test('pre-trip notice', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await page.getByRole('button', { name: 'Start trip' }).last().click();
  await page.getByRole('button', { name: 'Same as last trip' }).click();
  await captureScreen('form');
  await page.getByRole('button', { name: 'Review notice' }).click();
  await captureScreen('review');
  await page.getByRole('button', { name: 'Submit notice' }).click();
  await expect(page.getByRole('heading', { name: 'Received by Fisheries' })).toBeVisible();
  await captureScreen('received');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Outbox' }).click();
  await captureScreen('outbox');
});
