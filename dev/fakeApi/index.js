/** A small stand-in for the server, which keeps its records in memory until the app reloads. */
import accounts from '../accounts.json';
import { authorityRoutes } from './authorityRoutes';
import { lookupRoutes } from './lookupRoutes';
import { USERS, createState, getAuthorities } from './records';
import { buildErrorReply, buildReply, toAxiosResponse } from './replies';
import { submissionRoutes } from './submissionRoutes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const LOGIN_ROUTE = 'POST /auth/login';

/** A user's token is their id. */
function logIn({ body }) {
  const user = USERS.find(({ email }) => email === body.email);
  const isPasswordCorrect = Object.values(accounts).some(
    ({ email, password }) => email === body.email && password === body.password,
  );
  if (!user || !isPasswordCorrect) {
    return buildErrorReply(401, 'invalid_credentials', 'That email or password is not right.');
  }
  return buildReply({ ...getAuthorities(user), token: user.id, user });
}

/** Keyed by method and path, with `{id}` for a UUID. */
export const HANDLER_BY_ROUTE = {
  [LOGIN_ROUTE]: logIn,
  ...authorityRoutes,
  ...lookupRoutes,
  ...submissionRoutes,
};

function handleRequest(state, { method, url, headers, data }) {
  const route = `${method.toUpperCase()} ${url.replace(UUID_PATTERN, '{id}')}`;
  const user = USERS.find(({ id }) => headers.Authorization === `Bearer ${id}`);
  if (!user && route !== LOGIN_ROUTE) {
    return buildErrorReply(401, 'signed_out', 'You are signed out.');
  }
  if (!HANDLER_BY_ROUTE[route]) {
    return buildErrorReply(404, 'not_found', `The in-memory API does not implement ${route}.`);
  }
  const pathId = url.match(UUID_PATTERN)?.[0];
  return HANDLER_BY_ROUTE[route]({ state, user, pathId, body: data && JSON.parse(data) });
}

/** Returns an axios adapter. */
export function createFakeApiAdapter() {
  const state = createState();
  return async (config) => toAxiosResponse(config, handleRequest(state, config));
}
