import { screen } from '@testing-library/react-native';
import {
  addSubmission,
  buildOperationReply,
  buildPage,
  getTimeFromNow,
  REDTHROAT_EMPEROR,
} from '../../../test/builders';
import { buildDisposalLine } from '../../../test/logbookBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { dropConnection } from '../../../test/stubServer';

/** Opens a record for the registered buyer B1 and the unknown buyer X2. */
function renderRecord(mailsReply) {
  const operation = buildOperationReply();
  const { id } = addSubmission(operation, 'disposal_record', {
    lines: [buildDisposalLine('B1', 200), buildDisposalLine('X2', 60, REDTHROAT_EMPEROR)],
    receiverNames: { B1: 'Reef Fresh' },
  });
  return renderApp({
    route: ['SubmissionDetail', { submissionId: id }],
    operations: [operation],
    routes: { [`GET /disposal-records/${id}/mails`]: mailsReply },
  });
}

const sentMails = buildPage([{ buyerNumber: 'B1', state: 'sent', sentAt: getTimeFromNow(0) }]);

test.each([
  ['queued', 'Email queued'],
  ['retrying', 'Email delayed'],
  ['sent', 'Emailed'],
])('a %s mail reads "%s"', async (state, expectedLabel) => {
  await renderRecord(buildPage([{ ...sentMails.items[0], state }]));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a buyer who is not in the register is shown as not emailed', async () => {
  await renderRecord(sentMails);

  expect(await screen.findByText('Not emailed')).toBeOnTheScreen();
});

test('a state that cannot be read is not guessed', async () => {
  await renderRecord(dropConnection);

  expect(await screen.findAllByText('Can’t check')).toHaveLength(2);
});

test('the shared PDF of a buyer has nothing of the other buyer', async () => {
  const { services } = await renderRecord(sentMails);

  await press('Share PDF for X2');

  const [{ html }] = services.files.sharePdf.mock.lastCall;
  expect(html).toContain('Redthroat emperor');
  expect(html).not.toMatch(/coral trout|Reef Fresh/);
});
