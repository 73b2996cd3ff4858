/**
 * Prepares the dev database and starts the development processes.
 * `--no-app` leaves Expo out. `--reset` recreates and reseeds the database, and starts nothing.
 */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import {
  LOOPBACK_HOST,
  PYTHON_PATH,
  STATE_DIRECTORY,
  buildApiCommand,
  buildPythonCommand,
  buildServerEnvironment,
} from './support/commands.cjs';
import { generateSecret, probePort } from './support/processes.cjs';

const {
  // Every interface, so that a phone on the same network reaches the API.
  API_HOST = '0.0.0.0',
  API_PORT = '8000',
  APP_PORT = '8081',
  DATABASE_URL = 'postgresql:///landfall_dev',
} = process.env;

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

function listServerProcesses(env) {
  const reloadOptions = ['--reload', '--reload-dir', 'server/landfall'];
  const commandByName = { api: buildApiCommand(API_HOST, API_PORT, ...reloadOptions) };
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
    env: { EXPO_PUBLIC_API_PORT: API_PORT },
    // Expo prints its QR code and reads keys only when it has the terminal.
    raw: true,
  };
}

const { values: options } = parseArgs({
  options: { 'no-app': { type: 'boolean' }, reset: { type: 'boolean' } },
});
if (!existsSync(PYTHON_PATH)) {
  exitWithMessage("server/.venv is missing. Install the server's packages as the README says.");
}
const env = buildServerEnvironment({ ...loadSecrets(), DATABASE_URL });

if (!options.reset) await requireFreePort('API_PORT', API_PORT, API_HOST);
if (options.reset) runPythonOrExit(env, 'devserver.database', 'drop');
runPythonOrExit(env, 'devserver.database', 'prepare');
runPythonOrExit(env, 'devserver.seed');
if (options.reset) process.exit();

const processes = listServerProcesses(env);
console.log(`API     http://localhost:${API_PORT} (reference at /docs)`);
if (!options['no-app']) {
  await requireFreePort('APP_PORT', APP_PORT, API_HOST);
  processes.push(buildExpoProcess());
  console.log(`App     http://localhost:${APP_PORT} in a browser, or scan Expo's QR code`);
}
console.log('Logins  dev/accounts.json\n');
await concurrently(processes, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
  process.exitCode = 1;
});
