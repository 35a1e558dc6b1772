const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications always adds the push entitlement, and the app's alerts are
// local. Changes apply in reverse order, so this plugin is listed before it.
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};
