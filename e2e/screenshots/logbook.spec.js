import { addCatchLine, chooseNoFishing, chooseReceiver, openCatchLog } from '../steps/logbook';
import { tapButton } from '../steps/notices';
import { openMenuItem } from '../steps/sideMenu';
import { expect, test } from '../support/screenshots';

test('catch log', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithActiveOperation'));
  await openCatchLog(page);
  await expect(page.getByText('1 day to log').last()).toBeVisible();
  await captureScreen('log');
  await tapButton(page, /Day 3/);
  await captureScreen('log-day');
  await tapButton(page, /^Close$/);

  await tapButton(page, 'Log today');
  await tapButton(page, /Same as yesterday/);
  await captureScreen('day-form');
  await addCatchLine(page, 'Saddletail snapper', { weightKg: '22.5', count: '9' });
  await tapButton(page, 'Review day');
  await captureScreen('day-form-catch');
  await chooseNoFishing(page);
  await captureScreen('day-form-no-fishing');

  await tapButton(page, /^Back$/);
  await tapButton(page, /^Back$/);
  await tapButton(page, /^Disposal$/);
  await captureScreen('disposal-not-landed');
  await tapButton(page, /^Back$/);
  await openMenuItem(page, 'Drafts');
  await captureScreen('drafts');
  await tapButton(page, /^Delete draft/);
  await captureScreen('drafts-delete');
  await tapButton(page, /^Delete draft$/);
  await captureScreen('drafts-empty');
});

test('disposal', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithLandedOperation'));
  await tapButton(page, /^Disposal$/);
  await chooseReceiver(page, 'Find a receiver', 'Curtis');
  await page.getByLabel('Weight in kg, Mud crab line 1').fill('160');
  await page.getByLabel(/Total price.*line 1/).fill('8320');
  await captureScreen('disposal-form');
  await tapButton(page, 'Add a receiver of Mud crab');
  await tapButton(page, 'Receiver: Choose');
  await captureScreen('disposal-receivers');
  await tapButton(page, /^Close$/);
  await chooseReceiver(page, 'Receiver: Choose', 'B7701');
  await page.getByLabel('Weight in kg, Mud crab line 2').fill('90');
  await tapButton(page, 'Review record');
  await captureScreen('disposal-too-much');

  await page.getByLabel('Weight in kg, Mud crab line 2').fill('32');
  await tapButton(page, 'Review record');
  await captureScreen('disposal-review');
  await tapButton(page, 'Send record');
  await expect(page.getByText('Email queued')).toBeVisible();
  await page.getByRole('button', { name: 'Share PDF for B7701' }).scrollIntoViewIfNeeded();
  await captureScreen('disposal-mails');
});

test('trips', async ({ page, createAccount, logIn, captureScreen }) => {
  await logIn(await createAccount('fisherWithActiveOperation'));
  await openMenuItem(page, 'Trips');
  const openTripCard = page.getByRole('button', { name: /Reef Runner · RQ.*Active/ }).last();
  await expect(openTripCard).toBeVisible();
  await captureScreen('trips');
  await openTripCard.click();
  await captureScreen('trip');
  await page.getByRole('heading', { name: 'Timeline' }).evaluate((title) => title.scrollIntoView());
  await captureScreen('trip-timeline');
});
