import { openAdminItem } from '../steps/accounts';
import { allowGps } from '../steps/position';
import { openMenuItem } from '../steps/sideMenu';
import { choosePhoto, fillTepReport, openSpecies } from '../steps/tep';
import { expect, test } from '../support/screenshots';

test('guide', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisher'));
  await openMenuItem(page, 'TEP species guide');
  await expect(page.getByText('Green turtle')).toBeVisible();
  await captureScreen('guide');
  await page.getByRole('searchbox').fill('kangaroo');
  await captureScreen('guide-no-matches');
  await openSpecies(page, 'largetooth', 'Largetooth');
  await expect(page.getByRole('heading', { name: 'How to tell' })).toBeVisible();
  await captureScreen('species');
  await page.getByRole('button', { name: 'Narrow sawfish' }).scrollIntoViewIfNeeded();
  await captureScreen('species-end');
});

test('report', async ({ page, createAccount, logIn, captureScreen }) => {
  await allowGps(page, { lat: -20.703, lon: 149.855 });
  await logIn(await createAccount('fisherWithActiveOperation'));
  await page.getByRole('button', { name: 'TEP report', exact: true }).click();
  await page.getByRole('button', { name: 'Review report' }).click();
  await expect(page.getByText('Choose what happened.')).toBeVisible();
  await captureScreen('report-errors');
  await page.getByRole('button', { name: /^Animal/ }).click();
  await page.getByRole('radio', { name: 'Sea snake' }).click();
  await captureScreen('report-picker');
  await page.getByRole('button', { name: 'Olive sea snake' }).click();
  await captureScreen('report');
  await fillTepReport(page);
  await page.getByRole('radio', { name: 'No trip' }).scrollIntoViewIfNeeded();
  await captureScreen('report-end');
  await page.getByRole('button', { name: 'Review report' }).click();
  await expect(page.getByRole('button', { name: 'Submit report' })).toBeVisible();
  await captureScreen('report-review');
});

test('photos', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'TEP photos');
  await expect(page.getByText('Green turtle')).toBeVisible();
  await captureScreen('photos');
  await openSpecies(page, 'pelican', 'Australian pelican');
  await choosePhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('-') });
  await expect(page.getByText(/not a photo we can read/)).toBeVisible();
  await captureScreen('photo-refused');
});
