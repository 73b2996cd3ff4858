import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

/**
 * Any network is worth an attempt. On Android, `isConnected` is false for a transport that the
 * module does not know, and `isInternetReachable` can be false on a slow link that works.
 */
function hasNetwork({ type }) {
  return type !== NetworkStateType.NONE;
}

export const network = {
  getIsConnected: async () => hasNetwork(await getNetworkStateAsync()),

  /** Calls `listener` on every change, also from one network to another. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)));
    return () => subscription.remove();
  },
};
