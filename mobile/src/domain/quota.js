/** Quota balances as the phone knows them: the last synced ones, plus its own later notices. */
import { sumExactly } from './numbers';
import { countsTowardsQuota, isReceived, isWaitingToSend } from './submissions';
import { toBrisbaneDate, toMs } from './time';

export function coversDate(unit, calendarDate) {
  return unit.startsOn <= calendarDate && calendarDate <= unit.endsOn;
}

/** Returns the weight of `notice` that counts towards `unit`. */
export function getNoticeWeightInUnit(notice, unit, findSpecies) {
  const { kind, landedAt, lines } = notice.content;
  const countedOn = toBrisbaneDate(kind === 'weight' ? landedAt : notice.submittedAt);
  if (!coversDate(unit, countedOn)) return 0;
  const unitLines = lines.filter(
    (line) => findSpecies(line.species)?.quotaCategory === unit.category,
  );
  return sumExactly(unitLines.map((line) => line.weightKg));
}

/** Returns by how much `notice` changes the unit's reported weight. A correction can lower it. */
export function getReportedChange(notice, unit, { findSpecies, findSubmission }) {
  const supersededNotice = findSubmission(notice.content.supersedesId);
  return sumExactly([
    getNoticeWeightInUnit(notice, unit, findSpecies),
    supersededNotice ? -getNoticeWeightInUnit(supersededNotice, unit, findSpecies) : 0,
  ]);
}

/** A notice whose reply was lost is still queued, although the balances already count it. */
function isCountedByServer(notice, { recentNoticeIds, lastNoticeReceivedAt }) {
  if (recentNoticeIds.includes(notice.id)) return true;
  if (!isReceived(notice) || !lastNoticeReceivedAt) return false;
  return toMs(notice.receivedAt) <= toMs(lastNoticeReceivedAt);
}

/** Returns the weight and retained notices of `outboxItems` that `quotaReply` does not count. */
export function listUncountedNotices(quotaReply, outboxItems) {
  return outboxItems.filter(
    (item) => countsTowardsQuota(item) && !item.isArchived && !isCountedByServer(item, quotaReply),
  );
}

/**
 * Returns `unit` with `uncountedNotices` applied: received ones in `reportedKg`, and unsent ones
 * apart in `waitingKg`.
 */
export function applyNoticesToUnit(unit, uncountedNotices, lookups) {
  const sumChanges = (notices) =>
    sumExactly(notices.map((notice) => getReportedChange(notice, unit, lookups)));
  const reportedKg = sumExactly([unit.reportedKg, sumChanges(uncountedNotices.filter(isReceived))]);
  return {
    ...unit,
    reportedKg,
    availableKg: sumExactly([unit.allocationKg, -reportedKg]),
    waitingKg: sumChanges(uncountedNotices.filter(isWaitingToSend)),
  };
}
