import { useQueryClient } from '@tanstack/react-query';
import { findNextToReview } from '../domain/inbox';
import { useApiList, useApiMutation, useApiQuery } from './useApi';

const TOPIC = 'submissions';
const PATH = '/officer/submissions';

/**
 * The unfiltered list is persisted. Rows of the previous `params` are not kept while a filter
 * loads, because they could be selected and acknowledged as its result.
 */
export function useInbox(params, options) {
  const isPersisted = Object.keys(params).length === 0;
  return useApiList({
    topic: TOPIC,
    path: PATH,
    params,
    isPersisted,
    placeholderData: undefined,
    ...options,
  });
}

export function useInboxCounts() {
  return useApiQuery({ topic: TOPIC, path: `${PATH}/counts`, isPersisted: true });
}

/** Returns the newest cached inbox row with `submissionId`, and when it was read. */
function findCachedRow(queryClient, submissionId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [TOPIC, PATH] })
    .flatMap(({ state: { data, dataUpdatedAt } }) =>
      (data?.pages ?? []).flatMap((page) => page.items).map((row) => ({ row, dataUpdatedAt })),
    )
    .filter(({ row }) => row.id === submissionId)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

/** Starts from the inbox row, which lacks only the versions and the trip, so it opens offline. */
export function useOfficerSubmission(submissionId) {
  const cached = findCachedRow(useQueryClient(), submissionId);
  return useApiQuery({
    topic: TOPIC,
    path: `${PATH}/${submissionId}`,
    initialData: cached && { ...cached.row, versions: [], operation: null },
    initialDataUpdatedAt: cached?.dataUpdatedAt,
    staleTime: 0,
  });
}

/** Returns undefined without `inboxParams`, as for a submission not opened from the inbox. */
export function useNextToReview(submission, inboxParams) {
  const { items } = useInbox(inboxParams ?? {}, { enabled: false });
  return inboxParams && findNextToReview(items, submission);
}

/** Takes `{ submissionIds }`, and resolves to the `acknowledgedIds` among them. */
export function useBulkAcknowledgement() {
  return useApiMutation({
    send: (api, body) => api.post(`${PATH}/acknowledge`, body),
    topics: [TOPIC],
  });
}

/** `action` is `acknowledge`, or `query`, which takes `{ note }`. */
export function useReviewAction(submissionId, action) {
  return useApiMutation({
    send: (api, body) => api.post(`${PATH}/${submissionId}/${action}`, body),
    topics: [TOPIC],
  });
}
