import { openAdminItem } from './steps/accounts';
import { allowGps } from './steps/position';
import { openMenuItem } from './steps/sideMenu';
import { choosePhoto, fillTepReport, openSpecies } from './steps/tep';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'mobile/assets/icon.png';
const PHOTO_WIDTH_PX = 1024;
const ILLUSTRATION_WIDTH_PX = 1080;

function expectDecodedWidth(image, widthPx) {
  return expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBe(widthPx);
}

test('Acceptance check 7: an offline TEP report is queued, received, then view-only', async ({
  page,
  createAccount,
  logIn,
  network,
}) => {
  const fisher = await createAccount('fisher');
  await allowGps(page, { lat: -19.703, lon: 148.855 });
  await logIn(fisher);
  await network.goOffline();
  await page.getByRole('button', { name: 'TEP report' }).click();
  await page.getByRole('button', { name: /^Animal/ }).click();
  await openSpecies(page, 'chelonia', 'Green turtle');
  await fillTepReport(page);
  await page.getByRole('button', { name: 'Review report' }).click();
  await page.getByRole('button', { name: 'Submit report' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: /^Outbox/ }).click();
  await expect(page.getByRole('button', { name: /^TEP report Queued/ })).toBeVisible();

  await network.goOnline();

  await page.getByRole('button', { name: /^TEP report Received/ }).click();
  await expect(page.getByText(/^View only/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Edit|Correct|Fix|Delete/ })).toHaveCount(0);
  const { items } = await fisher.api.get('/me/submissions');
  expect(items[0].content).toMatchObject({ speciesId: '39020002', lat: -19.703, locked: true });
});

test('the guide shows a species with its picture while the API is unreachable', async ({
  page,
  backend,
  createAccount,
  logIn,
}) => {
  await page.route(`${backend.apiUrl}/{reference,tep/**}`, (route) => route.abort());
  await logIn(await createAccount('fisher'));

  await openMenuItem(page, 'TEP species guide');
  await openSpecies(page, 'plates overlap', 'Hawksbill turtle');

  await expect(page.getByText(/Lift by the edges of the shell/)).toBeVisible();
  await expectDecodedWidth(
    page.getByRole('img', { name: 'Drawing: Hawksbill turtle' }),
    ILLUSTRATION_WIDTH_PX,
  );
});

test("an officer's photo reaches a fisher's open guide, until it is removed", async ({
  page,
  createAccount,
  logIn,
  openSecondPhone,
}) => {
  await logIn(await createAccount('fisher'));
  await openMenuItem(page, 'TEP species guide');
  await openSpecies(page, 'rockcod', 'Black rockcod');
  const officerPage = await openSecondPhone(await createAccount('officer'));
  await openAdminItem(officerPage, 'TEP photos');
  await openSpecies(officerPage, 'rockcod', 'Black rockcod');

  await choosePhoto(officerPage, PHOTO_PATH);
  await expectDecodedWidth(
    page.getByRole('img', { name: 'Photo: Black rockcod' }).last(),
    PHOTO_WIDTH_PX,
  );

  await officerPage.getByRole('button', { name: 'Remove photo' }).click();
  await officerPage.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Drawing: Black rockcod' }).last()).toBeVisible();
});
