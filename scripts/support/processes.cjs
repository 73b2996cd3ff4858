/** Child processes and ports. */
const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');
const { LOOPBACK_HOST, ROOT_DIRECTORY } = require('./commands.cjs');

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 120_000;

function generateSecret() {
  return randomBytes(32).toString('hex');
}

/** Binds `port` and releases it. Returns the bound port; rejects if it is in use. */
async function probePort(port, host = LOOPBACK_HOST) {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0);
}

async function isPortOpen(port, host = LOOPBACK_HOST) {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Polls `getResult` until it returns a truthy value, and returns that value. */
async function waitUntil(description, getResult, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
}

function startProcess([executable, ...commandArguments], options) {
  return spawn(executable, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}

function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Runs `command` to its end. Rejects if its exit code is not 0. */
async function runProcess(command, options) {
  const [exitCode] = await once(startProcess(command, options), 'exit');
  if (exitCode !== 0) throw new Error(`"${command.join(' ')}" exited with code ${exitCode}.`);
}

/** Starts `command`, and returns its child process once it listens on the loopback `port`. */
async function startServer(command, port, options) {
  const child = startProcess(command, options);
  await once(child, 'spawn');
  await waitUntil(`port ${port} is open`, () => {
    if (hasExited(child)) throw new Error(`"${command.join(' ')}" exited during start-up.`);
    return isPortOpen(port);
  });
  return child;
}

async function stopProcess(child, signal = 'SIGTERM') {
  if (hasExited(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

module.exports = {
  findFreePort,
  generateSecret,
  isPortOpen,
  probePort,
  runProcess,
  startProcess,
  startServer,
  stopProcess,
  waitUntil,
};
