const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, since the app only schedules local
 * notifications. Mods run in the reverse order of their plugins, so list this one before it.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
