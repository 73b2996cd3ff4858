/**
 * Prepares the dev database and starts the development processes.
 * `--no-app` leaves Expo out. `--reset` recreates and reseeds the database, and starts nothing.
 * `--tracker` passes the remaining arguments to the tracker simulator.
 */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import {
  LOOPBACK_HOST,
  PYTHON_PATH,
  REDIS_URL,
  STATE_DIRECTORY,
  WORKER_COMMAND,
  buildApiCommand,
  buildJobSettings,
  buildMailSinkCommand,
  buildPythonCommand,
  buildServerEnvironment,
} from './support/commands.cjs';
import { findFreePort, generateSecret, isPortOpen, probePort } from './support/processes.cjs';

const ALL_INTERFACES = '0.0.0.0';
const DEFAULT_REDIS_PORT = 6379;
// Every interface by default, so that a phone on the same network reaches the API.
const API_HOST = process.env.API_HOST ?? ALL_INTERFACES;
const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///landfall_dev';
const API_URL = `http://${API_HOST === ALL_INTERFACES ? LOOPBACK_HOST : API_HOST}:${API_PORT}`;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function loadSecrets() {
  const secretsPath = path.join(STATE_DIRECTORY, 'secrets.json');
  if (!existsSync(secretsPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    const secrets = { SECRET_KEY: generateSecret(), TRACKER_API_KEY: generateSecret() };
    writeFileSync(secretsPath, JSON.stringify(secrets), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(secretsPath, 'utf8'));
}

function runPythonOrExit(env, ...command) {
  const [executable, ...commandArguments] = buildPythonCommand(...command);
  const { status } = spawnSync(executable, commandArguments, { env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

async function requireFreePort(variableName, port, host) {
  await probePort(Number(port), host).catch((error) =>
    exitWithMessage(`Cannot listen on port ${port} (${error.code}). Set ${variableName}.`),
  );
}

function formatShellCommand(command) {
  return `exec ${command.map((word) => JSON.stringify(word)).join(' ')}`;
}

function isRedisReachable() {
  const { hostname, port } = new URL(REDIS_URL);
  return isPortOpen(Number(port || DEFAULT_REDIS_PORT), hostname);
}

async function listServerProcesses(env) {
  const reloadOptions = ['--reload', '--reload-dir', 'server/landfall'];
  const commandByName = {
    api: buildApiCommand(API_HOST, API_PORT, ...reloadOptions),
    trackers: buildPythonCommand('tracker_simulator', 'run', '--api-url', API_URL),
  };
  if (await isRedisReachable()) {
    commandByName.jobs = WORKER_COMMAND;
    commandByName.mail = buildMailSinkCommand(env.SMTP_PORT, path.join(STATE_DIRECTORY, 'mail'));
  } else {
    console.warn('Redis is not reachable, so no mail is sent. Start it, or set REDIS_URL.');
  }
  return Object.entries(commandByName).map(([name, command]) => ({
    name,
    command: formatShellCommand(command),
    env,
  }));
}

function buildExpoProcess() {
  const hostOption = API_HOST === LOOPBACK_HOST ? '--localhost' : '--lan';
  return {
    name: 'app',
    command: formatShellCommand(['expo', 'start', hostOption, '--port', APP_PORT]),
    cwd: 'dev',
    // Expo's offline mode needs no internet connection or Expo account. EXPO_OFFLINE=0 turns it off.
    env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_PUBLIC_API_PORT: API_PORT },
  };
}

function prepareDatabase(env) {
  runPythonOrExit(env, 'devserver.database', 'prepare');
  runPythonOrExit(env, 'devserver.seed');
}

async function runDevProcesses(env, includesApp) {
  await requireFreePort('API_PORT', API_PORT, API_HOST);
  if (includesApp) await requireFreePort('APP_PORT', APP_PORT, API_HOST);
  prepareDatabase(env);

  const processes = await listServerProcesses(env);
  console.log(`API     ${API_URL} (reference at /docs)`);
  if (includesApp) {
    processes.push(buildExpoProcess());
    console.log(`App     http://localhost:${APP_PORT} in a browser, or scan Expo's QR code`);
  }
  console.log('Logins  dev/accounts.json\n');
  // Expo prints its QR code and reads keys only with `raw` access to the terminal.
  await concurrently(processes, { raw: true, killOthersOn: ['success', 'failure'] }).result.catch(
    () => {
      process.exitCode = 1;
    },
  );
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'no-app': { type: 'boolean' },
    reset: { type: 'boolean' },
    tracker: { type: 'boolean' },
  },
});
if (!existsSync(PYTHON_PATH)) {
  exitWithMessage("server/.venv is missing. Install the server's packages as the README says.");
}
const env = buildServerEnvironment({
  ...loadSecrets(),
  ...buildJobSettings(DATABASE_URL, await findFreePort()),
  DATABASE_URL,
});

if (options.tracker) {
  runPythonOrExit(env, 'tracker_simulator', ...positionals);
} else if (options.reset) {
  runPythonOrExit(env, 'devserver.database', 'drop');
  prepareDatabase(env);
} else {
  await runDevProcesses(env, !options['no-app']);
}
