import { listSendableItems } from '../../domain/outboxOrder';

/**
 * Sends outbox items one at a time, oldest first.
 * @param {object} dependencies
 * @param {import('zustand').StoreApi} dependencies.outboxStore
 * @param {(item: object) => Promise<object>} dependencies.postItem Resolves to the receipt.
 * @param {() => boolean} dependencies.getIsConnected
 * @param {(items: object[]) => void} dependencies.onReceived Runs after each run that sent any.
 */
export function createSender({ outboxStore, postItem, getIsConnected, onReceived }) {
  const { markSending, markReceived, markFailed, markForRetry, resetRetries } =
    outboxStore.getState();
  let currentRun = null;
  let currentAttempt = null;
  let retryTimer;
  let isStopped = false;

  function listCandidates() {
    return isStopped || !getIsConnected() ? [] : listSendableItems(outboxStore.getState().items);
  }

  function findDueItem() {
    return listCandidates().find((item) => (item.retryAtMs ?? 0) <= Date.now());
  }

  /** Resolves to whether `item` was received. */
  async function attemptItem(item) {
    markSending(item.id);
    try {
      await markReceived(item.id, await postItem(item));
      return true;
    } catch (error) {
      if (error.isRefusal) {
        await markFailed(item.id, error.userMessage);
      } else {
        markForRetry(item.id);
      }
      return false;
    }
  }

  function scheduleRetry() {
    const retryAtMs = Math.min(...listCandidates().map((item) => item.retryAtMs ?? 0));
    if (retryAtMs !== Infinity) retryTimer = setTimeout(sendDueItems, retryAtMs - Date.now());
  }

  async function runUntilIdle() {
    const receivedItems = [];
    for (let item = findDueItem(); item; item = findDueItem()) {
      currentAttempt = attemptItem(item);
      if (await currentAttempt) receivedItems.push(item);
    }
    if (receivedItems.length > 0) onReceived(receivedItems);
  }

  function sendDueItems() {
    clearTimeout(retryTimer);
    currentRun ??= runUntilIdle().finally(() => {
      currentRun = null;
      scheduleRetry();
    });
    return currentRun;
  }

  return {
    /** Makes every queued item due, with a new retry schedule. Resolves when the sender is idle. */
    restart() {
      resetRetries();
      return sendDueItems();
    },

    /** Lets a read wait for a notice, so that the notice gets a weak signal to itself. */
    waitForCurrentAttempt: () => currentAttempt,

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
