/** Drives a runtime's outbox with no screens. */

export function getUserScope(runtime) {
  return runtime.sessionStore.getState().userScope;
}

export function listItems(runtime) {
  return getUserScope(runtime).outboxStore.getState().items;
}

export function listStates(runtime) {
  return listItems(runtime).map((item) => item.state);
}

export function buildItem(id, entityType = 'quota_notice', operationId = 'trip-1') {
  return { id, entityType, operationId, submittedAt: '2027-03-10T00:00:00.000Z', content: {} };
}

/** Queues `items` as a form does, and resolves when the sender is idle. */
export async function submitItems(runtime, ...items) {
  const { outboxStore, sender } = getUserScope(runtime);
  await outboxStore.getState().enqueue(items);
  await sender.restart();
}

export function listSentIds(server) {
  return server.requests.filter(({ body }) => body?.id).map(({ body }) => body.id);
}
