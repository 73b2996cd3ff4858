import { getCountedDate, getWeightInUnit } from '../domain/quota';
import { useApiQuery } from './useApi';
import { useQuota } from './useQuota';

/** A quota unit and its notices, newest first. Those not in the last sync have no `balanceKg`. */
export function useQuotaHistory(unitId) {
  const { units, uncountedNotices, lookups } = useQuota();
  const query = useApiQuery({
    topic: 'quota',
    path: `/me/quota/${unitId}/notices`,
    isPersisted: true,
  });
  const unit = units.find(({ id }) => id === unitId);
  const syncedEntries = query.data?.items ?? [];
  if (!unit) return { query, unit, syncedEntries, entries: [] };

  const syncedIds = new Set(syncedEntries.map((entry) => entry.submissionId));
  const localEntries = uncountedNotices
    .filter((notice) => !syncedIds.has(notice.id))
    .map((notice) => ({
      submissionId: notice.id,
      state: notice.state,
      kind: notice.content.kind,
      countedOn: getCountedDate(notice, lookups.findSubmission),
      weightKg: getWeightInUnit(notice, unit, lookups),
    }))
    .filter((entry) => entry.weightKg > 0)
    .reverse();
  return { query, unit, syncedEntries, entries: [...localEntries, ...syncedEntries] };
}
