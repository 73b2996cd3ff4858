import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isInternetReachable` is not used: Android's check can fail on a slow satellite link that works.
export const network = {
  async getIsConnected() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected !== false;
  },

  /** Calls `listener` on every change, also from one network to another. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
