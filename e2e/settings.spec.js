import { openMenuItem } from './steps/sideMenu';
import { expect, test } from './support/fixtures';

for (const role of ['fisher', 'officer']) {
  test(`Acceptance check 11: About shows the version and build number to the ${role}`, async ({
    page,
    createAccount,
    logIn,
  }) => {
    await logIn(await createAccount(role));

    await openMenuItem(page, 'About');

    await expect(page.getByText(/^Version \d+\.\d+\.\d+ · Build \d+$/)).toBeVisible();
  });
}
