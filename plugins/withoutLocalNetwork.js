const { withInfoPlist } = require('expo/config-plugins');

/** Removes the Info.plist keys with which expo-dev-client and the project template reach Metro. */
module.exports = function withoutLocalNetwork(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSAppTransportSecurity;
    return modConfig;
  });
};
