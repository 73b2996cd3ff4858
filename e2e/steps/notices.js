import { expect } from '@playwright/test';

export function tapButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the form `title`, as in "Weight notice", from the Notices tab. */
export async function openNoticeForm(page, title) {
  await openTab(page, 'Notices');
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

export async function chooseOption(page, fieldLabel, optionName) {
  await tapButton(page, `${fieldLabel}:`);
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

export function fillWeight(page, speciesName, weightText) {
  return page.getByLabel(`${speciesName} weight in kg`).fill(weightText);
}

export async function addSpecies(page, speciesName, weightText) {
  await tapButton(page, 'Add species');
  await page.getByRole('dialog').getByRole('searchbox').fill(speciesName);
  await page.getByRole('dialog').getByRole('radio', { name: speciesName }).first().click();
  await fillWeight(page, speciesName, weightText);
}

export async function submitNotice(page) {
  await tapButton(page, 'Review notice');
  await tapButton(page, 'Submit notice');
}

export function expectReceived(page) {
  return expect(page.getByRole('heading', { name: 'Received by Fisheries' })).toBeVisible();
}

export function expectSavedNotSent(page) {
  return expect(page.getByRole('heading', { name: 'Saved, not sent yet' })).toBeVisible();
}

/** From Home, lodges the last trip's pre-trip notice again, and stays on the result. */
export async function repeatLastTrip(page) {
  await tapButton(page, 'Start trip');
  await tapButton(page, 'Same as last trip');
  await submitNotice(page);
}
