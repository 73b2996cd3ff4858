import { openInboxSubmission, searchInbox } from '../steps/review';
import { expect, test } from '../support/screenshots';
import { TABLET_OPTIONS } from '../support/tablet';

const getButton = (page, name) => page.getByRole('button', { name }).first();

test.beforeEach(async ({ page, seededAccounts, logIn }) => {
  await logIn(seededAccounts.officer);
  await expect(getButton(page, / · /)).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('inbox', async ({ page, captureScreen }) => {
  await captureScreen('inbox');

  await getButton(page, 'Select several').click();
  await getButton(page, 'Select routine ones').click();
  await captureScreen('inbox-selection');
  await getButton(page, 'Stop selecting').click();

  await getButton(page, /Flagged/).click();
  await expect(getButton(page, / · /)).toBeVisible();
  await captureScreen('inbox-flagged');
  await getButton(page, 'Filters').click();
  await captureScreen('inbox-filters');
  await getButton(page, 'Apply filters').click();

  await searchInbox(page, 'Titanic');
  await captureScreen('inbox-no-matches');
});

test('submission', async ({ page, captureScreen }) => {
  await openInboxSubmission(page, 'Miss Josephine', /Fisher replied/);
  await expect(page.getByText('Review history')).toBeVisible();
  await captureScreen('submission');

  await page
    .getByRole('heading', { name: 'Versions' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('submission-versions');

  await page.getByRole('button', { name: 'Query', exact: true }).click();
  await getButton(page, 'Send query').click();
  await captureScreen('submission-query');
});

test('acknowledged submission', async ({ page, captureScreen }) => {
  await searchInbox(page, 'Northern Light');
  await getButton(page, /Acknowledged/).click();
  await expect(getButton(page, 'Next to review')).toBeVisible();
  await captureScreen('submission-acknowledged');
});

test('arrivals', async ({ page, captureScreen }) => {
  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await expect(page.getByText(/Overdue by/).first()).toBeAttached();
  await captureScreen('arrivals');
});

test('exports', async ({ page, captureScreen }) => {
  await getButton(page, /To review/).click();
  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Export submissions')).toBeVisible();
  await captureScreen('exports');
});

test.describe('tablet', () => {
  test.use(TABLET_OPTIONS);

  test('list beside detail', async ({ page, textScale, captureScreen }) => {
    test.skip(textScale > 1, 'The tablet variant is captured once.');
    await getButton(page, / · /).click();
    await expect(page.getByText('Receipt number')).toBeAttached();
    await captureScreen('inbox');

    await page.getByRole('tab', { name: 'Arrivals' }).click();
    await expect(page.getByText('Choose a boat')).toBeVisible();
    await captureScreen('arrivals');

    await page.getByRole('tab', { name: 'Trackers' }).click();
    await getButton(page, /Northern Light.*Last ping/).click();
    await expect(page.getByText('Tracker ID')).toBeVisible();
    await captureScreen('trackers');
  });
});
