import { addCalendarDays, toBrisbaneDate } from '../mobile/src/domain/time';
import {
  addCatchLine,
  chooseLogDate,
  chooseNoFishing,
  chooseReceiver,
  openCatchLog,
} from './steps/logbook';
import {
  expectReceived,
  expectSavedNotSent,
  fillWeight,
  openNoticeForm,
  openTab,
  repeatLastTrip,
  submitNotice,
  tapButton,
} from './steps/notices';
import { typePosition } from './steps/position';
import { expect, test } from './support/fixtures';

async function openNextLogDay(page) {
  await openCatchLog(page);
  await tapButton(page, /^Log /);
}

async function submitLogDay(page) {
  await tapButton(page, 'Review day');
  await tapButton(page, 'Submit day');
}

async function closeUnsentResult(page) {
  await expectSavedNotSent(page);
  await tapButton(page, 'Done');
}

test('Acceptance check 6: an effort day before departure is outside the operation dates', async ({
  page,
  createAccount,
  logIn,
}) => {
  const fisher = await createAccount('fisherWithActiveOperation');
  await logIn(fisher);
  await openNextLogDay(page);
  await chooseNoFishing(page);

  await chooseLogDate(page, addCalendarDays(toBrisbaneDate(fisher.operations[0].departAt), -1));
  await tapButton(page, 'Review day');

  await expect(page.getByRole('alert')).toHaveText(/Day outside operation dates/);
});

test('Acceptance check 9: 250 kg cannot be disposed of when 200 kg was landed', async ({
  page,
  createAccount,
  logIn,
}) => {
  await logIn(await createAccount('fisherWithLandedOperation'));
  await tapButton(page, /^Disposal$/);
  await chooseReceiver(page, 'Find a receiver', 'Curtis');
  await tapButton(page, 'Add a receiver of Mud crab');
  await chooseReceiver(page, 'Receiver: Choose', 'Personal use');

  await page.getByLabel('Weight in kg, Mud crab line 2').fill('50');
  await tapButton(page, 'Review record');

  await expect(page.getByRole('alert')).toHaveText(/250 kg is more than the 200 kg you landed/);
});

for (const timezoneId of ['UTC', 'Australia/Sydney', 'Australia/Brisbane']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a 5 am departure starts the log on its Brisbane date', async ({
      page,
      createAccount,
      logIn,
    }) => {
      const fisher = await createAccount('fisher');
      const departDate = addCalendarDays(toBrisbaneDate(Date.now()), -1);
      await fisher.api.submit('/pre-trip-notices', {
        vesselId: fisher.vessels[0].id,
        symbol: 'RQ',
        departAt: `${departDate}T05:00:00+10:00`,
        landingPlace: 'Bowen',
        crew: 2,
      });
      await logIn(fisher);
      await openNextLogDay(page);
      await chooseNoFishing(page);

      await chooseLogDate(page, addCalendarDays(departDate, -1));
      await tapButton(page, 'Review day');
      await expect(page.getByText('Day outside operation dates')).toBeVisible();

      await chooseLogDate(page, departDate);
      await submitLogDay(page);
      await expectReceived(page);
    });
  });
}

test('a whole reef line trip is recorded offline, across a reload, and sent on reconnection', async ({
  page,
  createAccount,
  logIn,
  network,
  mailbox,
}) => {
  test.slow();
  const fisher = await createAccount('fisher');
  const registerSync = page.waitForEvent(
    'requestfinished',
    (request) => request.method() === 'GET' && request.url().endsWith('/receivers'),
  );
  await logIn(fisher);
  await registerSync;
  await expect(page.getByText('600 kg')).toBeVisible();
  await network.goOffline();

  await test.step('pre-trip notice', async () => {
    await repeatLastTrip(page);
    await closeUnsentResult(page);
  });

  await test.step('catch log', async () => {
    await openNextLogDay(page);
    await typePosition(page, ['19', '42.180'], ['148', '51.300']);
    await page.getByLabel('Effort', { exact: true }).fill('6');
    await addCatchLine(page, 'Common coral trout', { weightKg: '238', count: '190' });
    await submitLogDay(page);
    await closeUnsentResult(page);
  });

  await page.reload();

  await test.step('prior and weight notices', async () => {
    await openNoticeForm(page, 'Prior notice');
    await tapButton(page, 'In 2 h');
    await submitNotice(page);
    await closeUnsentResult(page);
    await openNoticeForm(page, 'Weight notice');
    await fillWeight(page, 'Common coral trout', '250');
    await submitNotice(page);
    await closeUnsentResult(page);
  });

  await test.step('disposal record', async () => {
    await openTab(page, 'Home');
    await tapButton(page, 'Send disposal record');
    await chooseReceiver(page, 'Find a receiver', 'Trinity');
    await tapButton(page, 'Review record');
    await tapButton(page, 'Send record');
    await expect(page.getByText('Not emailed yet')).toBeVisible();
  });

  await network.goOnline();

  await expectReceived(page);
  const [operation] = (await fisher.api.get('/me/operations')).items;
  expect(operation.status).toBe('closed');
  expect(operation.submissions.map(({ entityType }) => entityType)).toEqual([
    'pre_trip_notice',
    'effort_day',
    'quota_notice',
    'quota_notice',
    'disposal_record',
  ]);

  const { receiptNo } = operation.submissions.at(-1);
  const mail = await mailbox.waitForMail(({ subject }) => subject.includes(receiptNo));
  expect(mail.to).toContain('trinity@example.com');
  expect(mail.attachments[0].text).toMatch(/Common coral trout\s+37311078\s+250 kg/);
  await expect(page.getByText('Emailed', { exact: true })).toBeVisible();

  await tapButton(page, 'Done');
  await expect(page.getByText('350 kg')).toBeVisible();
});
