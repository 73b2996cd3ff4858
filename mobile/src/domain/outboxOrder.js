/** Which outbox item may be sent next. `items` are always oldest first. */
import { isWaitingToSend } from './submissions';
import { MS_PER_MINUTE, MS_PER_SECOND } from './time';

const RETRY_DELAYS_MS = [30 * MS_PER_SECOND, 2 * MS_PER_MINUTE, 10 * MS_PER_MINUTE];

/** Returns the delay after `attemptCount` unsuccessful attempts; Infinity once retry is manual. */
export function getRetryDelayMs(attemptCount) {
  return RETRY_DELAYS_MS[attemptCount - 1] ?? Infinity;
}

export function listFailedItems(items) {
  return items.filter((item) => item.state === 'failed' && !item.isArchived);
}

/** Returns the one of `failedItems` that keeps `item` from being sent, if any. */
export function findBlockingItem(item, failedItems) {
  if (!item.operationId || !isWaitingToSend(item)) return undefined;
  return failedItems.find(
    (failedItem) =>
      failedItem.operationId === item.operationId &&
      (failedItem.entityType === 'pre_trip_notice' || item.entityType === 'disposal_record'),
  );
}

/**
 * Returns the oldest sendable item of each operation, and of each type that has no operation.
 * Order matters only within those groups, so one item in backoff does not delay the others.
 */
export function listSendableItems(items) {
  const failedItems = listFailedItems(items);
  const oldestItemByGroup = new Map();
  for (const item of items) {
    const groupKey = item.operationId ?? item.entityType;
    const isSendable =
      isWaitingToSend(item) && !item.isArchived && !findBlockingItem(item, failedItems);
    if (isSendable && !oldestItemByGroup.has(groupKey)) oldestItemByGroup.set(groupKey, item);
  }
  return [...oldestItemByGroup.values()];
}
