/** A PostgreSQL and a Redis server that belong to the test run, so that it may stop them. */
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../scripts/support/commands.cjs';
import {
  findFreePort,
  runProcess,
  startServer,
  stopProcess,
  waitUntil,
} from '../../scripts/support/processes.cjs';

const NOBODY_ID = 65534;

export async function startPrivatePostgres() {
  const binDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'landfall-postgres-'));
  const port = await findFreePort();
  const options = { cwd: dataDirectory, stdio: 'ignore' };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    chownSync(dataDirectory, NOBODY_ID, NOBODY_ID);
    Object.assign(options, { uid: NOBODY_ID, gid: NOBODY_ID });
  }
  const addressOptions = ['-h', LOOPBACK_HOST, '-p', String(port)];
  let server;

  async function start() {
    const command = [`${binDirectory}/postgres`, '-D', dataDirectory, '-k', '', ...addressOptions];
    server = await startServer(command, port, options);
    await waitUntil(
      'PostgreSQL accepts connections',
      () => spawnSync(`${binDirectory}/pg_isready`, addressOptions).status === 0,
    );
  }

  const initOptions = ['--username=landfall', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  await runProcess([`${binDirectory}/initdb`, ...initOptions, dataDirectory], options);
  await start();
  return {
    url: `postgresql://landfall@${LOOPBACK_HOST}:${port}`,
    start,
    /** An immediate shutdown, with no checkpoint: the next start runs crash recovery. */
    crash: () => stopProcess(server, 'SIGQUIT'),
    async remove() {
      await stopProcess(server, 'SIGQUIT');
      rmSync(dataDirectory, { recursive: true });
    },
  };
}

export async function startPrivateRedis() {
  const port = await findFreePort();
  const command = ['redis-server', '--bind', LOOPBACK_HOST, '--port', String(port), '--save', ''];
  let server;

  async function start() {
    server = await startServer(command, port);
  }

  await start();
  return {
    url: `redis://${LOOPBACK_HOST}:${port}/0`,
    start,
    /** Nothing is saved, so the queued tasks are lost. */
    kill: () => stopProcess(server, 'SIGKILL'),
  };
}
