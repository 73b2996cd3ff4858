import { addCatchLine, chooseReceiver, getButton } from '../steps/logbook';
import { expect, test } from '../support/screenshots';

async function openMenuItem(page, name) {
  await getButton(page, 'Open menu').click();
  await getButton(page, name).click();
}

test('catch log', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithActiveOperation'));
  await getButton(page, 'Catch log').click();
  await expect(page.getByText('1 day to log')).toBeVisible();
  await captureScreen('log');
  await getButton(page, /Day 3/).click();
  await captureScreen('log-day');
  await getButton(page, 'Close').click();

  await getButton(page, 'Log today').click();
  await getButton(page, /Same as yesterday/).click();
  await captureScreen('day-form');
  await addCatchLine(page, 'Saddletail snapper', { weightKg: '22.5', count: '9' });
  await getButton(page, 'Review day').click();
  await captureScreen('day-form-catch');
  await page.getByRole('radio', { name: 'No fishing' }).click();
  await page.getByRole('radio', { name: 'Bad weather' }).click();
  await captureScreen('day-form-no-fishing');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Disposal').click();
  await captureScreen('disposal-not-landed');
  await getButton(page, 'Back').click();
  await openMenuItem(page, 'Drafts');
  await captureScreen('drafts');
  await getButton(page, /^Delete draft/).click();
  await captureScreen('drafts-delete');
  await getButton(page, 'Delete draft').click();
  await captureScreen('drafts-empty');
});

test('disposal', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithLandedOperation'));
  await getButton(page, 'Disposal').click();
  await chooseReceiver(page, 'Find a receiver', 'Curtis');
  await page.getByLabel('Weight in kg, Mud crab line 1').fill('160');
  await page.getByLabel(/Total price.*line 1/).fill('8320');
  await captureScreen('disposal-form');
  await getButton(page, 'Add a receiver of Mud crab').click();
  await getButton(page, 'Receiver: Choose').click();
  await captureScreen('disposal-receivers');
  await getButton(page, 'Close').click();
  await chooseReceiver(page, 'Receiver: Choose', 'B7701');
  await page.getByLabel('Weight in kg, Mud crab line 2').fill('90');
  await getButton(page, 'Review record').click();
  await captureScreen('disposal-too-much');

  await page.getByLabel('Weight in kg, Mud crab line 2').fill('32');
  await getButton(page, 'Review record').click();
  await captureScreen('disposal-review');
  await getButton(page, 'Send record').click();
  await expect(page.getByText('Email queued')).toBeVisible();
  await getButton(page, 'Share PDF for B7701').scrollIntoViewIfNeeded();
  await captureScreen('disposal-mails');
});

test('trips', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithActiveOperation'));
  await openMenuItem(page, 'Trips');
  const openTripCard = getButton(page, /Reef Runner.*Active/).last();
  await expect(openTripCard).toBeVisible();
  await captureScreen('trips');
  await openTripCard.click();
  await captureScreen('trip');
  await page.getByRole('heading', { name: 'Timeline' }).evaluate((title) => title.scrollIntoView());
  await captureScreen('trip-timeline');
});
