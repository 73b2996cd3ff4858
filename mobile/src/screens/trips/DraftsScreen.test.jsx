import { screen } from '@testing-library/react-native';
import { buildOperationReply } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';

/** Leaves a log day part-way, restarts the app and opens Drafts. */
async function renderWithDraft() {
  const app = await renderApp({ route: ['EffortDay'], operations: [buildOperationReply()] });
  await typeText('Effort', '12');
  await app.restart();
  await app.navigate('Drafts');
  return app;
}

test('a draft is resumed with what was typed', async () => {
  await renderWithDraft();

  await press(/^Log a day/);

  expect(await screen.findByLabelText('Effort')).toHaveDisplayValue('12');
});

test('a deleted draft stays deleted after a restart', async () => {
  const app = await renderWithDraft();

  await press(/^Delete draft: Log a day/);
  await press('Delete draft');

  await app.restart();
  await app.navigate('Drafts');
  expect(await screen.findByRole('heading', { name: 'No drafts' })).toBeOnTheScreen();
});

test('cancelling the deletion keeps the draft', async () => {
  await renderWithDraft();

  await press(/^Delete draft: Log a day/);
  await press('Cancel');

  expect(screen.getByRole('button', { name: /^Log a day/ })).toBeOnTheScreen();
});
