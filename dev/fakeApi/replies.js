export function buildReply(data, status = 200) {
  return { status, data };
}

export function buildErrorReply(status, code, message) {
  return buildReply({ code, message, fieldErrors: {} }, status);
}

export function buildPageReply(items) {
  return buildReply({ items, nextCursor: null });
}

/** Returns what an axios adapter resolves to. The app knows its API by the time header. */
export function toAxiosResponse(config, { status, data }) {
  const headers = { 'x-server-time': new Date().toISOString() };
  return { config, status, headers, data: JSON.stringify(data) };
}
