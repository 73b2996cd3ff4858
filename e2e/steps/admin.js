/** An officer's steps on the licence screens. */
import { chooseOption, tapButton } from './notices';

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a sheet's submit button, and waits until the sheet has closed. */
export async function saveSheet(page, buttonName) {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Starts on the form "Issue a licence", and ends on the new licence. */
export async function issueLicence(page, { number, symbols = [] }) {
  await fillField(page, 'Licence number', number);
  await page
    .getByRole('button', { name: /^30 Jun/ })
    .last()
    .click();
  for (const symbol of symbols) {
    await tapButton(page, 'Add symbol');
    await page.getByRole('dialog').getByRole('searchbox').fill(symbol);
    await page.getByRole('radio', { name: new RegExp(`^${symbol} `) }).click();
  }
  await tapButton(page, 'Issue licence');
  await page.getByRole('heading', { name: number }).waitFor();
}

export async function fillVessel(page, { name, mark, trackerId }) {
  await fillField(page, 'Boat name', name);
  await fillField(page, 'Boat mark', mark);
  await fillField(page, 'Tracker ID', trackerId);
}

export async function fillAllocation(page, { category, weightText }) {
  await chooseOption(page, 'Quota category', category);
  await fillField(page, 'Allocation in kg', weightText);
}

/** Starts on the Licences screen. */
export async function openLicence(page, number) {
  await page.getByRole('searchbox', { name: 'Number, holder or boat' }).fill(number);
  await tapButton(page, new RegExp(`^${number} `));
  await page.getByRole('heading', { name: number }).waitFor();
}

export async function suspendLicence(page, reason) {
  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await fillField(page, 'Reason', reason);
  await saveSheet(page, 'Suspend licence');
}

/** Goes back until the tab bar shows. */
export async function returnToTabs(page) {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  while (await backButton.isVisible()) await backButton.click();
}
