/** The real server on a temporary database and free loopback ports. */
const { randomUUID } = require('node:crypto');
const {
  LOOPBACK_HOST,
  buildApiCommand,
  buildPythonCommand,
  buildServerEnvironment,
  buildUvicornCommand,
} = require('./commands.cjs');
const {
  findFreePort,
  generateSecret,
  runProcess,
  startServer,
  stopProcess,
} = require('./processes.cjs');

function buildTemporaryDatabaseUrl(serverUrl) {
  const url = new URL(serverUrl);
  url.pathname = `/landfall_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

/**
 * Returns `{ apiUrl, scenarioUrl, settings, apiProcess, stop }`. The database holds only reference
 * data. `settings` are the server's environment variables.
 */
async function startTestBackend({
  postgresUrl = process.env.DATABASE_URL ?? 'postgresql://',
  apiOptions = [],
} = {}) {
  const settings = {
    DATABASE_URL: buildTemporaryDatabaseUrl(postgresUrl),
    DATABASE_POOL_SIZE: '3',
    SECRET_KEY: generateSecret(),
    TRACKER_API_KEY: generateSecret(),
  };
  const options = { env: buildServerEnvironment(settings) };
  const children = [];

  async function stop() {
    await Promise.all(children.map((child) => stopProcess(child)));
    await runProcess(buildPythonCommand('devserver.database', 'drop'), options);
  }

  async function startHttpServer(buildCommand) {
    const port = await findFreePort();
    const child = await startServer(buildCommand(port), port, options);
    children.push(child);
    return { child, url: `http://${LOOPBACK_HOST}:${port}` };
  }

  try {
    await runProcess(buildPythonCommand('devserver.database', 'prepare'), options);
    const [api, scenarioApi] = await Promise.all([
      startHttpServer((port) => buildApiCommand(LOOPBACK_HOST, port, ...apiOptions)),
      startHttpServer((port) =>
        buildUvicornCommand('devserver.scenario_api:app', LOOPBACK_HOST, port),
      ),
    ]);
    return { apiUrl: api.url, scenarioUrl: scenarioApi.url, settings, apiProcess: api.child, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function requestScenario(backend, method, path) {
  const response = await fetch(backend.scenarioUrl + path, {
    method,
    headers: { Connection: 'close' },
  });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}. See the log above.`);
  return response.json();
}

/** Creates a new user in the state of `accountKey`, a key of dev/accounts.json. */
function createAccount(backend, accountKey) {
  return requestScenario(backend, 'POST', `/accounts/${accountKey}`);
}

/** Seeds the dev fleet if it is absent, and returns the content of dev/accounts.json. */
function seedFleet(backend) {
  return requestScenario(backend, 'POST', '/fleet');
}

module.exports = { createAccount, requestScenario, seedFleet, startTestBackend };
