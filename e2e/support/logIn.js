import { expect } from '@playwright/test';

/** Signs in through the screen, opening the app first if `page` is blank. */
export async function logInOnPage(page, { email, password }) {
  if (page.url() === 'about:blank') await page.goto('/');
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}
