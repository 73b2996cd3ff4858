/**
 * Reads and changes through the API. A read's `topic` is the live update that refetches it.
 * A read with `isPersisted` survives restarts and never expires; use it only with fixed `params`.
 */
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/client';
import { useConnection, useServices, useUserScope } from './useRuntime';

function useReadOptions({ topic, path, params = {}, isPersisted = false, ...options }) {
  const { api, sender } = useUserScope();
  return {
    queryKey: [topic, path, params],
    async queryFn({ pageParam }) {
      await sender.waitForCurrentAttempt();
      return api.get(path, { params: { ...params, cursor: pageParam }, paramsSerializer });
    },
    ...(isPersisted && { gcTime: Infinity, meta: { isPersisted } }),
    ...options,
  };
}

// FastAPI reads a list parameter as `flag=a&flag=b`.
const paramsSerializer = { indexes: null };

export function useApiQuery(read) {
  return useQuery(useReadOptions(read));
}

const NO_ITEMS = [];
const itemsByData = new WeakMap();

/** Gives every reader of a list the same array, so that what is derived from it can be shared. */
function listItems(data) {
  if (!itemsByData.has(data))
    itemsByData.set(
      data,
      data.pages.flatMap((page) => page.items),
    );
  return itemsByData.get(data);
}

/** Reads a paged list, and returns `{ query, items }`. */
export function useApiList(read) {
  const { isConnected } = useConnection();
  const query = useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Offline, the previous rows would pass for the result of a new search.
    placeholderData: isConnected ? keepPreviousData : undefined,
    ...useReadOptions(read),
  });
  return { query, items: query.data ? listItems(query.data) : NO_ITEMS };
}

/**
 * A change that needs a connection. A fisher's submission goes through the outbox instead.
 * @param {object} options
 * @param {(api: import('axios').AxiosInstance, variables: any) => Promise<any>} options.send
 * @param {string[]} [options.topics] The reads to refetch after it.
 */
export function useApiMutation({ send, topics = [], onSuccess }) {
  const { api } = useUserScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => send(api, variables),
    onSuccess(...successArguments) {
      topics.forEach((topic) => queryClient.invalidateQueries({ queryKey: [topic] }));
      return onSuccess?.(...successArguments);
    },
  });
}

/** Returns a function that downloads an API path and opens the share sheet for it. */
export function useShareDownload() {
  const { api, token } = useUserScope();
  const { files } = useServices();
  return ({ path, params, fileName, mimeType }) =>
    files.shareDownload({
      url: api.getUri({ url: path, params, paramsSerializer }),
      headers: { Authorization: `Bearer ${token}` },
      fileName,
      mimeType,
    });
}

/** Returns a function that words any error for the user. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t('common.errors.unexpected');
      return error.userMessage ?? t('common.errors.unreachable');
    },
    [t],
  );
}
