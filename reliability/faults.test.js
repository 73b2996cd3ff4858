import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { runProcess, waitUntil } from '../scripts/support/processes.cjs';
import { startTestBackend } from '../scripts/support/testBackend.cjs';
import { startTestJobs } from '../scripts/support/testJobs.cjs';
import { declareDeliveryTests } from './support/deliveryTests';
import { runUnderLoad } from './support/load';
import { startPrivatePostgres, startPrivateRedis } from './support/privateServers';

const API_WORKER_COUNT = 2;
const OUTAGE_MS = 5000;
const MAIL_TIMEOUT_MS = 90_000;

let postgres, redis, backend, jobs;

function listApiWorkerIds() {
  const pgrepArguments = ['-P', String(backend.apiProcess.pid), '-f', 'spawn_main'];
  return execFileSync('pgrep', pgrepArguments, { encoding: 'utf8' }).trim().split('\n').map(Number);
}

async function killApiWorkers() {
  for (const workerId of listApiWorkerIds()) {
    process.kill(workerId, 'SIGKILL');
    await sleep(OUTAGE_MS);
  }
}

async function runOutage(stop, start) {
  await stop();
  await sleep(OUTAGE_MS);
  await start();
}

/** The locked table keeps the mail job running, so that the worker holds prefetched tasks. */
async function killRedisUnderBusyWorker() {
  const statement = `LOCK queued_mails IN EXCLUSIVE MODE; SELECT pg_sleep(${OUTAGE_MS / 1000})`;
  await Promise.all([
    runProcess(['psql', backend.settings.DATABASE_URL, '--command', statement]),
    sleep(OUTAGE_MS - 1000).then(() => runOutage(redis.kill, redis.start)),
  ]);
}

async function startServers() {
  postgres = await startPrivatePostgres();
  redis = await startPrivateRedis();
  const apiOptions = ['--workers', API_WORKER_COUNT];
  backend = await startTestBackend({ postgresUrl: postgres.url, apiOptions });
  jobs = await startTestJobs(backend, redis.url);
}

async function stopServers() {
  await jobs?.stop();
  await backend?.stop();
  await redis?.kill();
  await postgres?.remove();
}

describe.each([
  ['each API worker is killed in turn', killApiWorkers, ['none']],
  ['PostgreSQL crashes', () => runOutage(postgres.crash, postgres.start), ['503']],
  ['Redis is killed', killRedisUnderBusyWorker, []],
  ['the mail server stops', () => runOutage(jobs.stopMailSink, jobs.startMailSink), []],
])('when %s under load', (faultName, injectFault, allowedFailureStatuses) => {
  let results, countByStatus;

  beforeAll(async () => {
    await startServers();
    ({ results, countByStatus } = await runUnderLoad(backend, injectFault));
    const savedCount = results.flatMap((result) => result.savedIds).length;
    process.stdout.write(`${JSON.stringify({ faultName, savedCount, countByStatus })}\n`);
  });

  afterAll(stopServers);

  declareDeliveryTests(() => results);

  test('no submission is refused', () => {
    expect(results.flatMap((result) => result.failedItems)).toEqual([]);
  });

  test(`requests succeed or get one of [${allowedFailureStatuses}]`, () => {
    const failureStatuses = Object.keys(countByStatus).filter((status) => !status.startsWith('2'));

    expect(allowedFailureStatuses).toEqual(expect.arrayContaining(failureStatuses));
  });

  test('the buyer of every disposal record gets its mail', async () => {
    const receiptNumbers = results
      .flatMap((result) => result.receivedItems)
      .filter((item) => item.entityType === 'disposal_record')
      .map((item) => item.receiptNo);

    async function findAllMails() {
      const mails = (await jobs.listMails()).filter(({ subject }) =>
        receiptNumbers.some((receiptNo) => subject.includes(receiptNo)),
      );
      return new Set(mails.map(({ subject }) => subject)).size === receiptNumbers.length && mails;
    }

    const mails = await waitUntil('every mail arrives', findAllMails, MAIL_TIMEOUT_MS);
    const counts = { faultName, recordCount: receiptNumbers.length, mailCount: mails.length };
    process.stdout.write(`${JSON.stringify(counts)}\n`);
    expect(mails.length).toBeGreaterThanOrEqual(Math.max(receiptNumbers.length, 1));
  });
});
