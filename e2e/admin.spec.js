import { execFileSync } from 'node:child_process';
import { buildPythonCommand, buildServerEnvironment } from '../scripts/support/commands.cjs';
import { acceptInvitation, addPerson, openAdminItem, waitForCode } from './steps/accounts';
import {
  fillAllocation,
  fillField,
  fillVessel,
  issueLicence,
  openLicence,
  returnToTabs,
  saveSheet,
  suspendLicence,
} from './steps/admin';
import { expectReceived, openTab, submitNotice, tapButton } from './steps/notices';
import { openInboxSubmission, sendQuery } from './steps/review';
import { expect, test } from './support/fixtures';

const FIRST_OFFICER = { email: 'first.officer@example.com', password: 'low tide at the wharf' };
const NEW_FISHER = { displayName: 'Mia Torres', email: 'mia@example.com' };

function runCreateOfficerCommand(backend, { email, password }) {
  const commandArguments = ['create-officer', '--email', email, '--name', 'Joan Whitaker'];
  const [executable, ...rest] = buildPythonCommand('landfall.cli', ...commandArguments);
  execFileSync(executable, rest, {
    env: buildServerEnvironment(backend.settings),
    input: `${password}\n`,
  });
}

async function setUpFisher(page) {
  await openAdminItem(page, 'People');
  await addPerson(page, NEW_FISHER);
  await tapButton(page, 'Issue a licence');
  await issueLicence(page, { number: 'CF100' });
  await tapButton(page, 'Issue primary licence');
  await issueLicence(page, { number: 'PL200', symbols: ['RQ'] });
  await tapButton(page, 'Link the licences');
  await saveSheet(page, 'Save link');
  await tapButton(page, 'Add primary boat');
  await fillVessel(page, { name: 'Osprey', mark: 'FQ300', trackerId: 'VT-400' });
  await saveSheet(page, 'Save boat');
  await tapButton(page, 'No quota yet');
  await fillAllocation(page, { category: 'Coral trout', weightText: '1000' });
  await saveSheet(page, 'Save allocation');
}

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

test.describe('on an empty database', () => {
  test.use({ hasEmptyDatabase: true });

  test('the first officer takes a fisher from invitation to suspension', async ({
    page,
    backend,
    mailbox,
    logIn,
    openSecondPhone,
  }) => {
    test.slow();
    const fisherPage = await openSecondPhone();

    await test.step('the first officer is created by the command', async () => {
      runCreateOfficerCommand(backend, FIRST_OFFICER);
      await logIn(FIRST_OFFICER);
    });

    await test.step('the officer creates the fisher, licences, a vessel and quota', async () => {
      await setUpFisher(page);
      await expect(page.getByText('0 kg reported of 1,000 kg')).toBeVisible();
      await returnToTabs(page);
    });

    await test.step('the fisher accepts the invitation and sees the quota', async () => {
      const code = await waitForCode(mailbox, NEW_FISHER.email);
      await acceptInvitation(fisherPage, { email: NEW_FISHER.email, code });
      await expect(getVisibleText(fisherPage, '1,000 kg')).toBeVisible();
    });

    await test.step('the fisher lodges a notice', async () => {
      await fisherPage.getByRole('button', { name: 'Start trip' }).first().click();
      await tapButton(fisherPage, 'Intended landing place:');
      await fisherPage.getByRole('dialog').getByRole('searchbox').fill('Bowen');
      await fisherPage.getByRole('radio', { name: 'Bowen' }).click();
      await fillField(fisherPage, 'People on board, including you', '3');
      await submitNotice(fisherPage);
      await expectReceived(fisherPage);
      await tapButton(fisherPage, 'Done');
    });

    await test.step('the officer queries it and the fisher replies', async () => {
      await openTab(page, 'Inbox');
      await openInboxSubmission(page, 'Osprey', /Pre-trip notice/);
      await sendQuery(page, 'Is the crew count right?');

      await openTab(fisherPage, 'Outbox');
      await expect(getVisibleText(fisherPage, 'Is the crew count right?')).toBeVisible();
      await fisherPage.getByRole('button', { name: 'Reply', exact: true }).click();
      await fillField(fisherPage, 'Your reply', 'Yes, three on board.');
      await tapButton(fisherPage, 'Send reply');
      await expectReceived(fisherPage);
      await tapButton(fisherPage, 'Done');
    });

    await test.step('the officer acknowledges it', async () => {
      await expect(getVisibleText(page, 'Yes, three on board.')).toBeVisible();
      await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
      await openTab(fisherPage, 'Outbox');
      await expect(getVisibleText(fisherPage, 'Acknowledged')).toBeVisible();
      await returnToTabs(page);
    });

    await test.step('a suspension turns the fisher’s app read-only', async () => {
      await openTab(fisherPage, 'Home');
      await openAdminItem(page, 'Licences');
      await openLicence(page, 'PL200');
      await suspendLicence(page, 'Unpaid fees');

      const banner = fisherPage.getByRole('button', { name: /^Read-only/ });
      await expect(banner).toContainText('The primary licence you fish under is suspended.');
      await fisherPage.getByRole('button', { name: 'TEP report' }).click();
      await expect(getVisibleText(fisherPage, 'You can’t lodge right now')).toBeVisible();
    });
  });
});

test('an adjustment reaches the fisher’s open app and the audit log', async ({
  page,
  createAccount,
  logIn,
  openSecondPhone,
}) => {
  const fisher = await createAccount('fisher');
  const { number } = fisher.licences.find(({ type }) => type === 'primary');
  const fisherPage = await openSecondPhone(fisher);
  await expect(getVisibleText(fisherPage, '600 kg')).toBeVisible();
  await logIn(await createAccount('officer'));
  await openAdminItem(page, 'Licences');
  await openLicence(page, number);

  await tapButton(page, /400 kg reported of 1,000 kg/);
  await fillField(page, 'Amount in kg', '250');
  await fillField(page, 'Reason', 'Leased in');
  await saveSheet(page, 'Save adjustment');

  await expect(getVisibleText(fisherPage, '850 kg')).toBeVisible();
  await tapButton(page, /^History/);
  await expect(page.getByText(`of ${number} from 1,000 kg to 1,250 kg.`)).toBeVisible();
});
