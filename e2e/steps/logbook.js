/** Steps on the catch log and disposal screens. */

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export async function addCatchLine(page, speciesName, { weightKg, count = '' }) {
  await getButton(page, 'Add species').click();
  await page.getByRole('radio', { name: speciesName }).click();
  await page.getByLabel(`${speciesName} weight in kg`).fill(weightKg);
  await page.getByLabel(`${speciesName} count`).fill(count);
}

/** Opens the picker behind the button `buttonName`, and chooses the match of `searchText`. */
export async function chooseReceiver(page, buttonName, searchText) {
  await getButton(page, buttonName).click();
  await page.getByLabel('Search, or type another').fill(searchText);
  await page.getByRole('dialog').getByRole('radio', { name: searchText }).first().click();
}
