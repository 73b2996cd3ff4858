import { useEffect } from 'react';
import { subscribeToLiveUpdates } from '../services/api/liveUpdates';
import { useConnection, useRuntime, useUserScope } from './useRuntime';

// A burst of changes within this time causes one refetch.
const REFETCH_DELAY_MS = 300;

/** Refetches reads when the server says that they changed, and after every reconnection. */
export function useLiveUpdates() {
  const { services, connectionStore } = useRuntime();
  const { token, queryClient, onUnauthorized } = useUserScope();
  const { isConnected } = useConnection();

  useEffect(() => {
    if (!isConnected) return undefined;
    const changedTopics = new Set();
    let refetchTimer = null;

    function refetchChangedTopics() {
      changedTopics.forEach((topic) => queryClient.invalidateQueries({ queryKey: [topic] }));
      changedTopics.clear();
      refetchTimer = null;
    }

    const unsubscribe = subscribeToLiveUpdates({
      services,
      token,
      onUnauthorized,
      onConnected() {
        connectionStore.setState({ isLive: true });
        queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      },
      onDisconnected: () => connectionStore.setState({ isLive: false }),
      onTopics(topics) {
        topics.forEach((topic) => changedTopics.add(topic));
        refetchTimer ??= setTimeout(refetchChangedTopics, REFETCH_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(refetchTimer);
      unsubscribe();
    };
  }, [services, connectionStore, token, queryClient, onUnauthorized, isConnected]);
}
