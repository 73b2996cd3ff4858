import { jest } from '@jest/globals';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../mobile/src/domain/time';
import { waitUntil } from '../../scripts/support/processes.cjs';
import { createAccount } from '../../scripts/support/testBackend.cjs';
import { createFaultyAdapter } from './faultyAdapter';
import { Phone } from './phone';
import { createRandom } from './random';
import { readServerState, reconcilePhone } from './reconciliation';
import { generateTrip } from './trips';

const INVALID_PROBABILITY = 0.03;
const MAX_CLOCK_ERROR_MS = 26 * MS_PER_HOUR;
const RETRY_WAIT_MS = 31 * MS_PER_SECOND;

/**
 * Lodges random trips on one phone until it has saved `submissionCount` submissions, then sends
 * what is left. Needs Jest's fake timers, with `Date` left real.
 *
 * The device clock starts wrong. With `hasClockJumps` it also jumps during the run, which can make
 * a submission invalid: a landing can seem to come before its departure.
 */
export async function simulatePhone({ backend, seed, submissionCount, hasClockJumps, countEvent }) {
  const random = createRandom(seed);
  const account = await createAccount(backend, 'fisher');
  const stateBefore = await readServerState(backend.apiUrl, account);
  const phone = new Phone(backend.apiUrl, account, createFaultyAdapter(random, countEvent));

  const drawClockErrorMs = () => random.drawInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
  let clockErrorMs = drawClockErrorMs();
  const dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => +new Date() + clockErrorMs);

  async function fireRetryTimers() {
    clockErrorMs += RETRY_WAIT_MS;
    jest.advanceTimersByTime(RETRY_WAIT_MS);
  }

  const events = [
    ['restart', 0.08, () => phone.launch()],
    ['signalChange', 0.12, () => phone.toggleConnection()],
    ['clockJump', hasClockJumps ? 0.03 : 0, () => (clockErrorMs = drawClockErrorMs())],
    ['retryTimer', hasClockJumps ? 0.1 : 0, fireRetryTimers],
  ];
  const tripOptions = {
    random,
    vesselId: account.vessels.find((vessel) => vessel.isPrimary).id,
    getNowMs: phone.getNowMs,
    invalidProbability: INVALID_PROBABILITY,
  };

  await phone.launch();
  while (phone.submissions.length < submissionCount) {
    for (const submission of generateTrip(tripOptions)) {
      await phone.submit(submission);
      // Without this wait, the next event or submission comes while the request is in flight.
      if (random.drawBoolean(0.6)) await phone.waitUntilIdle();
      for (const [name, probability, runEvent] of events) {
        if (!random.drawBoolean(probability)) continue;
        countEvent(name);
        await runEvent();
      }
    }
  }
  await waitUntil('the outbox is sent', () => phone.sendOutbox());
  // What follows is then read from storage, and not from the memory of the last launch.
  await phone.launch();
  await phone.waitUntilIdle();
  phone.kill();
  dateSpy.mockRestore();

  const stateAfter = await readServerState(backend.apiUrl, account);
  const invalidIds = phone.submissions.filter((item) => item.isInvalid).map(({ id }) => id);
  return { ...reconcilePhone(phone, stateBefore, stateAfter), invalidIds, hasClockJumps };
}
