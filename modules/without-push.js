// expo-widgets adds the push entitlement even when its pushes are off. This app sends and takes none.
// Config plugins run in reverse, so this one stands first in app.json.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
