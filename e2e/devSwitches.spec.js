import { expect, test } from './support/fixtures';
import accounts from '../dev/accounts.json';

test.use({ hidesSwitches: false });

async function setSwitch(page, switchLabel, choiceLabel) {
  const panelTab = page.getByRole('button', { name: 'Dev switches' });
  await panelTab.click();
  const group = page.getByRole('radiogroup', { name: switchLabel });
  await group.getByRole('radio', { name: choiceLabel }).click();
  await panelTab.click();
}

test('the in-memory API signs a fisher in with no server', async ({ page, logIn, backend }) => {
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.goto('/');
  await setSwitch(page, 'API', 'In memory');

  await logIn(accounts.fisher);

  await expect(page.getByText('600 kg')).toBeVisible();
});

test('the offline switch survives a reload', async ({ page, logIn, createAccount }) => {
  await logIn(await createAccount('fisher'));
  await setSwitch(page, 'Signal', 'Offline');

  await page.reload();

  await expect(page.getByText(/No signal/).first()).toBeVisible();
});
