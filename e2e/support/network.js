/** Returns the switch of the phone's signal. Its state survives a reload. */
export function createNetworkSwitch(context) {
  return {
    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),
  };
}
