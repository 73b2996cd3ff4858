import { useApiList, useApiMutation, useApiQuery } from './useApi';

const TOPIC = 'submissions';
const PATH = '/officer/submissions';

/** Rows of the previous `params` are not kept, because offline they would pass for the result. */
export function useInbox(params) {
  return useApiList({ topic: TOPIC, path: PATH, params, placeholderData: undefined });
}

export function useInboxCounts() {
  return useApiQuery({ topic: TOPIC, path: `${PATH}/counts` });
}

export function useOfficerSubmission(submissionId) {
  return useApiQuery({ topic: TOPIC, path: `${PATH}/${submissionId}` });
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
