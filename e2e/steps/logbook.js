import { addSpecies, tapButton } from './notices';

export async function addCatchLine(page, speciesName, { weightKg, count }) {
  await addSpecies(page, speciesName, weightKg);
  await page.getByLabel(`${speciesName} count`).fill(count);
}

export async function chooseLogDate(page, calendarDate) {
  await tapButton(page, /^Date:/);
  await page.getByLabel('Picker value').fill(calendarDate);
  await tapButton(page, /^Set$/);
}

export async function chooseNoFishing(page) {
  await page.getByRole('radio', { name: 'No fishing' }).click();
  await page.getByRole('radio', { name: 'Bad weather' }).click();
}

/** Opens the picker behind the button `buttonName`, and chooses the first match of `searchText`. */
export async function chooseReceiver(page, buttonName, searchText) {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').getByRole('searchbox').fill(searchText);
  await page.getByRole('dialog').getByRole('radio', { name: searchText }).first().click();
}

/** The name of Home's tile ends with the count of missing days, if there are any. */
export function openCatchLog(page) {
  return tapButton(page, /^Catch log/);
}
