const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes the iOS capabilities that library plugins add unconditionally: push notifications and
 * Live Activities (expo-widgets) and the "fetch" background mode (expo-task-manager).
 * Mods run in reverse order of registration, so app.json must list this plugin before theirs.
 */
module.exports = function withoutUnusedCapabilities(config) {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    delete infoPlist.NSSupportsLiveActivities;
    delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
