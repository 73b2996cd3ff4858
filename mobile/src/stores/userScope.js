import { createApiClient } from '../services/api/client';
import { openQueryCache } from '../services/api/queryCache';
import { postSubmission } from '../services/outbox/postSubmission';
import { createSender } from '../services/outbox/sender';
import { UNSENT_REMINDER_GROUP } from '../services/reminders';
import { openDraftStore } from './draftStore';
import { openOutboxStore } from './outboxStore';

const TOPICS_CHANGED_BY_SUBMISSIONS = ['submissions', 'quota', 'tracker'];

/** An app that is killed between queueing a form and deleting its draft leaves both behind. */
async function deleteSubmittedDrafts(draftStore, outboxStore) {
  const { drafts, deleteDraft } = draftStore.getState();
  const { items } = outboxStore.getState();
  for (const draft of drafts) {
    const isSubmitted = items.some((item) => item.id === draft.id && item.state !== 'failed');
    if (isSubmitted) await deleteDraft(draft.id);
  }
}

/**
 * Opens everything that belongs to one signed-in user. The sender is bound to this user's token,
 * so it can never send their items as someone else.
 */
export async function openUserScope(dependencies, { user, token, onUnauthorized }) {
  const { services, records, clock, reminders, connectionStore, reportError } = dependencies;
  const api = createApiClient({ services, clock, token, onUnauthorized });
  const [outboxStore, draftStore, queryCache] = await Promise.all([
    openOutboxStore(records, user.id, reportError),
    openDraftStore(records, user.id),
    openQueryCache(services.storage, user.id, reportError),
  ]);
  await deleteSubmittedDrafts(draftStore, outboxStore);
  const { queryClient } = queryCache;

  const sender = createSender({
    outboxStore,
    postItem: (item) => postSubmission(api, item),
    getIsConnected: () => connectionStore.getState().isConnected,
    onReceived(items) {
      // Cancelled here, because the background task sends with no screen mounted.
      items.forEach((item) => reminders.cancel(UNSENT_REMINDER_GROUP, item.id));
      for (const topic of TOPICS_CHANGED_BY_SUBMISSIONS) {
        queryClient.invalidateQueries({ queryKey: [topic] });
      }
    },
  });

  return {
    user,
    token,
    api,
    outboxStore,
    draftStore,
    queryClient,
    sender,
    onUnauthorized,
    close() {
      sender.stop();
      queryCache.close();
    },
  };
}
