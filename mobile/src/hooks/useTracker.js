import { MS_PER_MINUTE } from '../domain/time';
import { getTrackerStatus } from '../domain/tracker';
import { useApiQuery } from './useApi';
import { useNow } from './useNow';

// React Query pauses the interval while the app is in the background.
const TRACKER_READ = { topic: 'tracker', refetchInterval: MS_PER_MINUTE };

export function useTrackerQuery(vesselId, options) {
  return useApiQuery({
    ...TRACKER_READ,
    path: `/tracker/${vesselId}`,
    isPersisted: true,
    ...options,
  });
}

/** `status` is that of `getTrackerStatus`, or `checking` while a first try may still replace it. */
export function useTracker(vessel, queryOptions) {
  const query = useTrackerQuery(vessel.id, queryOptions);
  const nowMs = useNow();
  const status = getTrackerStatus(vessel, query.data, nowMs);
  const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt;
  const isChecking = status === 'unknown' && query.isFetching && !hasFailed;
  return { query, tracker: query.data, status: isChecking ? 'checking' : status, nowMs };
}

export function useTrackerBoard() {
  return useApiQuery({ ...TRACKER_READ, path: '/officer/trackers', isPersisted: true });
}
