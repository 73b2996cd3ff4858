export async function openSpecies(page, searchText, commonName) {
  await page.getByRole('searchbox', { name: 'Name or feature' }).fill(searchText);
  await page.getByRole('button', { name: commonName }).click();
}

/** Call `allowGps` first. */
export async function fillTepReport(page) {
  await page.getByRole('radio', { name: 'Entangled' }).click();
  await page.getByRole('radio', { name: 'Alive' }).click();
  await page.getByRole('button', { name: 'Use my GPS position' }).click();
  await page.getByText(/^GPS, within/).waitFor();
}

export async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Replace) photo/ }).click();
  await (await fileChooser).setFiles(file);
}
