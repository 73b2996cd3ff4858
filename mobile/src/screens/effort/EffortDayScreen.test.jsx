import { screen } from '@testing-library/react-native';
import { buildOperationReply, CORAL_TROUT, getTimeFromNow } from '../../../test/builders';
import { addEffortDay, getDateBeforeToday } from '../../../test/logbookBuilders';
import { pickTime, press, renderApp, typeText } from '../../../test/renderApp';
import { buildRefusal } from '../../../test/stubServer';
import { acceptSubmission } from '../../../test/testRuntime';

const TROUT_WEIGHT = 'Common coral trout weight in kg';

function renderForm({
  operation = buildOperationReply(),
  date = getDateBeforeToday(0),
  routes,
} = {}) {
  const route = ['EffortDay', { operationId: operation.id, date }];
  return renderApp({ route, operations: [operation], routes });
}

async function submitDay() {
  await press('Review day');
  await press('Submit day');
}

async function chooseNoFishing() {
  await press('No fishing', 'radio');
  await press('Bad weather', 'radio');
}

test('a day is sent with the GPS position and the gear and unit of the symbol', async () => {
  const { server } = await renderForm();
  await typeText('Effort', '6');
  await press('Add species');
  await press(/^Common coral trout/, 'radio');
  await typeText(TROUT_WEIGHT, '62,5');
  await typeText('Common coral trout count', '48');

  await submitDay();

  await screen.findByText('Received by Fisheries');
  expect(server.listBodies('POST /effort-days')).toMatchObject([
    {
      date: getDateBeforeToday(0),
      lat: expect.closeTo(-19.703),
      lon: expect.closeTo(148.855),
      gear: 'handline',
      effortValue: 6,
      effortUnit: 'hooks',
      catch: [{ species: CORAL_TROUT, count: 48, weightKg: 62.5 }],
    },
  ]);
});

test('an earlier day does not take the current position', async () => {
  const { services } = await renderForm({ date: getDateBeforeToday(1) });

  await screen.findByLabelText('Effort');

  expect(services.location.getCurrentFix).not.toHaveBeenCalled();
});

test('a day before departure is outside the operation dates', async () => {
  await renderForm();
  await chooseNoFishing();
  await pickTime('Date', `${getDateBeforeToday(3)}T12:00:00+10:00`);

  await press('Review day');

  expect(await screen.findByText('Day outside operation dates')).toBeOnTheScreen();
});

test('a day with no fishing needs a reason', async () => {
  await renderForm();
  await press('No fishing', 'radio');

  await press('Review day');

  expect(await screen.findByText('Say why you didn’t fish.')).toBeOnTheScreen();
});

test('a day with no fishing sends none of the effort that was typed', async () => {
  const { server } = await renderForm();
  await typeText('Effort', '6');
  await chooseNoFishing();

  await submitDay();

  await screen.findByText('Received by Fisheries');
  const [body] = server.listBodies('POST /effort-days');
  expect([body.noFishingReason, body.effortValue]).toEqual(['Bad weather', undefined]);
});

test('hooks are counted in whole numbers', async () => {
  await renderForm();
  await typeText('Effort', '6.5');

  await press('Review day');

  expect(await screen.findByText('Type a whole number.')).toBeOnTheScreen();
});

test('same as yesterday copies the effort and species, and no weight', async () => {
  const operation = buildOperationReply();
  addEffortDay(operation, getDateBeforeToday(1), { effortValue: 9 });
  await renderForm({ operation });

  await press(/Same as yesterday/);

  expect(screen.getByLabelText('Effort')).toHaveDisplayValue('9');
  expect(screen.getByLabelText(TROUT_WEIGHT)).toHaveDisplayValue('');
});

test('a logged day opens with its values and says that it will be replaced', async () => {
  const operation = buildOperationReply();
  addEffortDay(operation, getDateBeforeToday(0));

  await renderForm({ operation });

  expect(await screen.findByLabelText(TROUT_WEIGHT)).toHaveDisplayValue('100');
  expect(screen.getByText(/This replaces what you logged/)).toBeOnTheScreen();
});

test('a refused day is resent under its original id', async () => {
  const routes = { 'POST /effort-days': buildRefusal(422, 'Day outside operation dates') };
  const { server } = await renderForm({ routes });
  await chooseNoFishing();
  await submitDay();
  await press('Fix and resend');
  server.routes['POST /effort-days'] = acceptSubmission;

  await submitDay();

  await screen.findByText('Received by Fisheries');
  const [refusedBody, resentBody] = server.listBodies('POST /effort-days');
  expect(resentBody.id).toBe(refusedBody.id);
});

test('the automatic fix saves no draft', async () => {
  const app = await renderForm();
  await screen.findByText(/^GPS, within/);

  await app.navigate('Drafts');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('a fix from today gets a warning when the date is changed to yesterday', async () => {
  await renderForm();
  await screen.findByText(/^GPS, within/);

  await pickTime('Date', `${getDateBeforeToday(1)}T12:00:00+10:00`);

  expect(screen.getByText(/fix is from a different day/)).toBeOnTheScreen();
});

test('the review points out a fishing day with no catch', async () => {
  await renderForm();
  await typeText('Effort', '6');

  await press('Review day');

  expect(await screen.findByText(/No catch added/)).toBeOnTheScreen();
});

test('the first day of a trip can repeat the last trip of the same symbol', async () => {
  const operation = buildOperationReply({ departAt: getTimeFromNow(0) });
  const earlierOperation = buildOperationReply();
  addEffortDay(earlierOperation, getDateBeforeToday(1), { effortValue: 9 });
  await renderApp({ route: ['EffortDay'], operations: [operation, earlierOperation] });

  await press(/Same as yesterday/);

  expect(screen.getByLabelText('Effort')).toHaveDisplayValue('9');
});
