import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../../scripts/support/processes.cjs';
import { createAccount } from '../../scripts/support/testBackend.cjs';
import { sendOverHttp } from './faultyAdapter';
import { Phone } from './phone';
import { createRandom } from './random';
import { readServerState, reconcilePhone } from './reconciliation';
import { generateTrip } from './trips';

const PHONE_COUNT = 6;
const PAUSE_BETWEEN_SUBMISSIONS_MS = 100;
const LOAD_AROUND_FAULT_MS = 3000;

/**
 * Runs `injectFault` while several phones lodge trips. Returns each phone's reconciliation, and the
 * number of replies by status; a request with no reply counts as `none`.
 */
export async function runUnderLoad(backend, injectFault) {
  const countByStatus = {};
  let isLoadRunning = true;

  function countStatus(status) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }

  function sendAndCount(config) {
    const request = sendOverHttp(config);
    request.then(
      ({ status }) => countStatus(status),
      () => countStatus('none'),
    );
    return request;
  }

  async function preparePhone() {
    const account = await createAccount(backend, 'fisher');
    const phone = new Phone(backend.apiUrl, account, sendAndCount);
    await phone.launch();
    return { phone, stateBefore: await readServerState(backend.apiUrl, account) };
  }

  async function lodgeTrips({ phone, stateBefore }, index) {
    const vesselId = phone.account.vessels.find((vessel) => vessel.isPrimary).id;
    const tripOptions = { random: createRandom(index), vesselId, getNowMs: phone.getNowMs };
    while (isLoadRunning) {
      for (const submission of generateTrip(tripOptions)) {
        await phone.submit(submission);
        await phone.waitUntilIdle();
        await sleep(PAUSE_BETWEEN_SUBMISSIONS_MS);
      }
    }
    await waitUntil('the outbox is sent', () => phone.sendOutbox());
    phone.kill();
    return reconcilePhone(phone, stateBefore, await readServerState(backend.apiUrl, phone.account));
  }

  async function injectFaultMidLoad() {
    try {
      await sleep(LOAD_AROUND_FAULT_MS);
      await injectFault();
      await sleep(LOAD_AROUND_FAULT_MS);
    } finally {
      isLoadRunning = false;
    }
  }

  const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, preparePhone));
  const [results] = await Promise.all([Promise.all(phones.map(lodgeTrips)), injectFaultMidLoad()]);
  return { results, countByStatus };
}
