import { openMenuItem } from './sideMenu';

export const NEW_PASSWORD = 'reef line at dawn';

function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Resolves to the code in the latest mail to `email`. */
export async function waitForCode(mailbox, email) {
  const { text } = await mailbox.waitForMail((mail) => mail.to === email);
  return text.match(/\w{4}-\w{4}-\w{4}/)[0];
}

/** Starts on the People screen, and ends on the new person's. */
export async function addPerson(page, { displayName, email }) {
  await getButton(page, 'Add a person').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await getButton(page, 'Send invitation').click();
  await page.getByRole('heading', { name: displayName }).waitFor();
}

/** Completes the form of an invitation or a reset with `NEW_PASSWORD`. */
export async function submitCode(page, { email, code }) {
  await page.getByRole('textbox', { name: 'Code from the email' }).fill(code);
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

export async function acceptInvitation(page, invitation) {
  if (page.url() === 'about:blank') await page.goto('/');
  await getButton(page, 'Enter your invitation code').click();
  await submitCode(page, invitation);
}

export async function openAdminItem(page, name) {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

export async function openPerson(page, email) {
  await page.getByRole('searchbox', { name: 'Name, email or licence' }).fill(email);
  await getButton(page, email).click();
}

export async function openChangePassword(page) {
  await openMenuItem(page, 'Settings');
  await getButton(page, 'Change password').click();
}

/** Picks a file with `lines` on the Import screen. */
export async function chooseCsvFile(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a CSV|another) file/).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer });
}
