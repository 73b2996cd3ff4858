import bundledReference from '../src/config/bundledReference.json';
import { createRuntime } from '../src/stores/runtime';
import {
  buildAuthorities,
  buildPage,
  buildQuotaReply,
  buildQuotaUnit,
  buildReceipt,
  FISHER,
} from './builders';
import { createFakeServices } from './fakeServices';
import { createStubServer } from './stubServer';

const SUBMISSION_PATHS = [
  '/pre-trip-notices',
  '/quota-notices',
  '/amending-notices',
  '/effort-days',
  '/disposal-records',
  '/manual-position-reports',
  '/tep-reports',
  '/query-replies',
];

const startedRuntimes = [];
afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

export function acceptSubmission({ body }) {
  return buildReceipt(body.id);
}

function buildDefaultRoutes({ authorities, operations, units }) {
  const listSubmissions = (state) =>
    operations
      .flatMap((operation) => operation.submissions)
      .filter((submission) => !state || submission.state === state);
  return {
    'GET /reference': { ...bundledReference, contactPhone: '07 5550 0100' },
    'GET /me/authorities': authorities,
    'GET /me/operations': () => JSON.parse(JSON.stringify(buildPage(operations))),
    'GET /me/submissions': ({ params }) => buildPage(listSubmissions(params.state).reverse()),
    'GET /me/quota': buildQuotaReply(units),
    'GET /receivers': buildPage([]),
    'POST /auth/logout': null,
    ...Object.fromEntries(SUBMISSION_PATHS.map((path) => [`POST ${path}`, acceptSubmission])),
  };
}

/** Starts a runtime on `services`. A second call with the same services is an app restart. */
export async function startRuntime(services) {
  const runtime = createRuntime(services);
  startedRuntimes.push(runtime);
  await runtime.start();
  return runtime;
}

export function buildLoginReply(user, authorities = buildAuthorities()) {
  return { ...authorities, user, token: `token-of-${user.id}` };
}

/** Returns a runtime on fake services and a stub server, with `user` signed in unless it is null. */
export async function createTestRuntime({
  user = FISHER,
  authorities = buildAuthorities(),
  operations = [],
  units = [buildQuotaUnit()],
  routes = {},
  prepareServices,
} = {}) {
  const server = createStubServer({
    ...buildDefaultRoutes({ authorities, operations, units }),
    ...routes,
  });
  const services = createFakeServices(server.adapter);
  prepareServices?.(services);
  const runtime = await startRuntime(services);
  if (user) await runtime.sessionStore.getState().startSession(buildLoginReply(user, authorities));
  return { runtime, services, server };
}
