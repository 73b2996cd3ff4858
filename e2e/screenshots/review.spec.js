import { openInboxSubmission, searchInbox } from '../steps/review';
import { expect, test } from '../support/screenshots';

const getButton = (page, name) => page.getByRole('button', { name }).first();

test.beforeEach(async ({ page, seededAccounts, logIn }) => {
  await logIn(seededAccounts.officer);
  await expect(getButton(page, / · /)).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('inbox', async ({ page, network, captureScreen }) => {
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
  await getButton(page, 'Show everything').click();
  await expect(getButton(page, / · /)).toBeVisible();

  await network.goOffline();
  await captureScreen('inbox-offline');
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

test('arrivals', async ({ page, captureScreen }) => {
  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await expect(page.getByText(/Overdue by/).first()).toBeAttached();
  await captureScreen('arrivals');
});

test('arrivals without data', async ({ page, backend, captureScreen }) => {
  const url = `${backend.apiUrl}/officer/arrivals*`;
  const heldRoute = new Promise((resolve) => page.route(url, resolve, { times: 1 }));
  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await captureScreen('arrivals-loading');

  await (await heldRoute).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('arrivals-error');

  await page.route(url, async (route) => {
    const json = { items: [], nextCursor: null, landingPlaces: [] };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No boats expected')).toBeVisible();
  await captureScreen('arrivals-empty');
});

test('exports', async ({ page, captureScreen }) => {
  await getButton(page, /To review/).click();
  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Export submissions')).toBeVisible();
  await captureScreen('exports');
});

test.describe('tablet', () => {
  test.use({
    variants: [{ name: 'tablet', colorScheme: 'light', viewport: { width: 1180, height: 820 } }],
  });

  test('list beside detail', async ({ page, variants, textScale, captureScreen }) => {
    test.skip(textScale > 1, 'The tablet variant is captured once.');
    await page.setViewportSize(variants[0].viewport);
    await getButton(page, / · /).click();
    await expect(page.getByText('Receipt number')).toBeAttached();
    await captureScreen('inbox');

    await page.getByRole('tab', { name: 'Arrivals' }).click();
    await expect(page.getByText('Nothing open')).toBeVisible();
    await captureScreen('arrivals');
  });
});
