const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, as reminders are local, and the
 * background fetch mode that expo-task-manager adds, as the outbox task uses background processing.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const plist = modConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
