import memoizeOne from 'memoize-one';
import { applyNoticesToUnit, listUncountedNotices } from '../domain/quota';
import { useApiQuery } from './useApi';
import { useOperations } from './useOperations';
import { useReference } from './useReference';
import { useOutboxItems } from './useRuntime';

const getBalances = memoizeOne((quotaReply, outboxItems, operations, findSpecies) => {
  const submissions = operations.flatMap((operation) => operation.submissions);
  const submissionsById = new Map(submissions.map((submission) => [submission.id, submission]));
  const lookups = { findSpecies, findSubmission: (id) => submissionsById.get(id) };
  const uncountedNotices = quotaReply ? listUncountedNotices(quotaReply, outboxItems) : [];
  const units = quotaReply?.items.map((unit) =>
    applyNoticesToUnit(unit, uncountedNotices, lookups),
  );
  return { units: units ?? [], uncountedNotices, lookups };
});

/** The licence's quota `units` of every season, each with its unsent weight in `waitingKg`. */
export function useQuota() {
  const query = useApiQuery({ topic: 'quota', path: '/me/quota', isPersisted: true });
  const outboxItems = useOutboxItems();
  const { operations } = useOperations();
  const { findSpecies } = useReference();
  return { query, ...getBalances(query.data, outboxItems, operations, findSpecies) };
}
