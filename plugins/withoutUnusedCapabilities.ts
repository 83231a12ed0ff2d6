import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** expo-notifications adds the push entitlement; local notifications do not need it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager adds background fetch; a location task does not need it. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** Removes the iOS capabilities that library plugins add unconditionally. */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));

export default withoutUnusedCapabilities;
