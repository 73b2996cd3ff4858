/** Quota balances as the phone knows them: the last synced ones, plus its own later notices. */
import { sumExactly } from './numbers';
import { countsTowardsQuota, isReceived, isWaitingToSend, sumLineWeights } from './submissions';
import { toBrisbaneDate, toMs } from './time';

export function coversDate(unit, calendarDate) {
  return unit.startsOn <= calendarDate && calendarDate <= unit.endsOn;
}

/** Returns the date that decides the season. A retained notice keeps that of its first version. */
export function getCountedDate(notice, findSubmission) {
  const { kind, landedAt, supersedesId } = notice.content;
  if (kind === 'weight') return toBrisbaneDate(landedAt);
  const supersededNotice = findSubmission(supersedesId);
  return supersededNotice
    ? getCountedDate(supersededNotice, findSubmission)
    : toBrisbaneDate(notice.submittedAt);
}

/** Returns the weight of `notice` that counts towards `unit`. */
export function getWeightInUnit(notice, unit, { findSpecies, findSubmission }) {
  if (!coversDate(unit, getCountedDate(notice, findSubmission))) return 0;
  return sumLineWeights(
    notice.content.lines.filter(
      (line) => findSpecies(line.species)?.quotaCategory === unit.category,
    ),
  );
}

/** Returns by how much `notice` changes the unit's reported weight. A correction can lower it. */
export function getReportedChange(notice, unit, lookups) {
  const supersededNotice = lookups.findSubmission(notice.content.supersedesId);
  return sumExactly([
    getWeightInUnit(notice, unit, lookups),
    supersededNotice ? -getWeightInUnit(supersededNotice, unit, lookups) : 0,
  ]);
}

/** Whether `species` needs quota when it is taken in `fishery`. */
export function isQuotaSpecies(species, fishery, { findSpecies, findQuotaCategory }) {
  const category = findQuotaCategory(findSpecies(species)?.quotaCategory);
  return category?.fisheries.includes(fishery) ?? false;
}

/** Splits `units` by where their seasons lie relative to `nowMs`. */
export function groupUnitsBySeason(units, nowMs) {
  const today = toBrisbaneDate(nowMs);
  return {
    current: units.filter((unit) => coversDate(unit, today)),
    upcoming: units.filter((unit) => unit.startsOn > today),
    earlier: units.filter((unit) => unit.endsOn < today),
  };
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
