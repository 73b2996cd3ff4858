/** Operations in the states that screen tests start from. */
import { toBrisbaneDate } from '../src/domain/time';
import {
  addSubmission,
  buildOperationReply,
  buildWeightContent,
  CORAL_TROUT,
  getTimeFromNow,
} from './builders';
import { press } from './renderApp';

/** An active trip with 238 kg of coral trout in its log, expected in `landingInMinutes`. */
export function buildLoggedTrip({ landingInMinutes = 180 } = {}) {
  const operation = buildOperationReply({ expectedLandAt: getTimeFromNow(landingInMinutes) });
  addSubmission(operation, 'effort_day', {
    date: toBrisbaneDate(operation.departAt),
    catch: [{ species: CORAL_TROUT, weightKg: 238 }],
  });
  return operation;
}

/** A landed trip, and its received weight notice for `weightKg` of coral trout. */
export function buildWeighedTrip(weightKg, noticeFields) {
  const operation = buildLoggedTrip();
  const notice = addSubmission(
    operation,
    'quota_notice',
    buildWeightContent(weightKg),
    noticeFields,
  );
  return { operation, notice };
}

export async function submitNotice() {
  await press('Review notice');
  await press('Submit notice');
}
