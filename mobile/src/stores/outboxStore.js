import { createStore } from 'zustand';
import { getRetryDelayMs } from '../domain/outboxOrder';
import { isReceived } from '../domain/submissions';
import { toMs } from '../domain/time';

/**
 * @typedef {object} OutboxItem
 * @property {string} id
 * @property {number} sequence The order of sending.
 * @property {string} entityType
 * @property {string | null} operationId
 * @property {string} submittedAt
 * @property {object} content
 * @property {'queued' | 'sending' | 'received' | 'failed'} state `sending` is never stored.
 * @property {{ routeName: string, params: object, values: object }} [form] Reopens its form.
 * @property {string} [error] The server's reason for a refusal.
 * @property {boolean} [isArchived]
 * @property {number} [attemptCount] Never stored: a restart begins a new retry schedule.
 * @property {number} [retryAtMs] In device time, and never stored.
 */

function compareBySequence(first, second) {
  return first.sequence - second.sequence;
}

function removeRetryState({ attemptCount, retryAtMs, ...item }) {
  return item;
}

/** Loads the outbox of `userId`. Its `items` are oldest first. */
export async function openOutboxStore(records, userId, reportError) {
  const keyPrefix = `outbox/${userId}/`;
  const storedItems = (await records.readAll(keyPrefix)).sort(compareBySequence);
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;

  return createStore((set, get) => {
    const findItem = (id) => get().items.find((item) => item.id === id);

    function showItems(changedItems) {
      const changedIds = new Set(changedItems.map((item) => item.id));
      const otherItems = get().items.filter((item) => !changedIds.has(item.id));
      set({ items: [...otherItems, ...changedItems].sort(compareBySequence) });
    }

    function storeItems(items) {
      return records.write(
        Object.fromEntries(items.map((item) => [keyPrefix + item.id, removeRetryState(item)])),
      );
    }

    /** If the write fails, the item is sent again after a restart and gets the same reply. */
    async function recordOutcome(item) {
      await storeItems([item]).catch(reportError);
      showItems([item]);
    }

    return {
      items: storedItems,

      /** Rejects, with nothing queued, if the write fails. A resent item keeps its sequence. */
      async enqueue(submissions) {
        const items = submissions.map((submission) => ({
          ...submission,
          state: 'queued',
          sequence: findItem(submission.id)?.sequence ?? ++lastSequence,
        }));
        await storeItems(items);
        showItems(items);
      },

      markSending: (id) => showItems([{ ...findItem(id), state: 'sending' }]),

      markForRetry(id) {
        const item = findItem(id);
        const attemptCount = (item.attemptCount ?? 0) + 1;
        const retryAtMs = Date.now() + getRetryDelayMs(attemptCount);
        showItems([{ ...item, state: 'queued', attemptCount, retryAtMs }]);
      },

      markReceived(id, receipt) {
        const { form, ...item } = findItem(id);
        return recordOutcome({ ...item, ...receipt });
      },

      markFailed: (id, error) => recordOutcome({ ...findItem(id), state: 'failed', error }),

      resetRetries() {
        const waitingItems = get().items.filter((item) => item.attemptCount > 0);
        if (waitingItems.length > 0) showItems(waitingItems.map(removeRetryState));
      },

      /** Archives the failed item `id`; a pre-trip notice together with its operation's items. */
      async archive(id) {
        const items = get()
          .items.filter((item) => item.id === id || item.operationId === id)
          .map((item) => ({ ...item, isArchived: true }));
        await storeItems(items);
        showItems(items);
      },

      async pruneReceivedBefore(cutoffMs) {
        const isPrunable = (item) => isReceived(item) && toMs(item.receivedAt) < cutoffMs;
        const prunableItems = get().items.filter(isPrunable);
        if (prunableItems.length === 0) return;
        set({ items: get().items.filter((item) => !isPrunable(item)) });
        await records.remove(prunableItems.map((item) => keyPrefix + item.id)).catch(reportError);
      },
    };
  });
}
