import { useState } from 'react';
import { useTheme } from '../theme';
import { useConnection } from './useRuntime';

/** Returns the props of a RefreshControl that spins until `onRefresh` settles. */
export function useRefreshControlProps(onRefresh) {
  const { colors } = useTheme();
  const { isConnected } = useConnection();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    // With no network a refetch waits for one, which can take days.
    refreshing: isRefreshing && isConnected,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
    async onRefresh() {
      setIsRefreshing(true);
      await onRefresh();
      setIsRefreshing(false);
    },
  };
}
