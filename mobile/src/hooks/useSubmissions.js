import memoizeOne from 'memoize-one';
import { compareNewestFirst, mergeSubmissions } from '../domain/submissions';
import { useApiList } from './useApi';
import { useOutboxItems } from './useRuntime';

const SUBMISSIONS_READ = { topic: 'submissions', path: '/me/submissions', isPersisted: true };

const listSubmissions = memoizeOne((recentItems, queriedItems, outboxItems) => {
  const serverSubmissions = mergeSubmissions(recentItems, queriedItems);
  return mergeSubmissions(serverSubmissions, [...outboxItems].reverse()).sort(compareNewestFirst);
});

/** The fisher's received submissions and outbox items, newest first. */
export function useSubmissions() {
  const { query, items: recentItems } = useApiList(SUBMISSIONS_READ);
  // Read apart, so that a query about an old submission is never beyond the loaded pages.
  const { items: queriedItems } = useApiList({ ...SUBMISSIONS_READ, params: { state: 'queried' } });
  const outboxItems = useOutboxItems();
  return { query, submissions: listSubmissions(recentItems, queriedItems, outboxItems) };
}
