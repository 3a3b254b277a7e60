const {withEntitlementsPlist} = require('expo/config-plugins')

// expo-notifications always adds the push entitlement, but all notifications are local. Mods run in reverse order, so
// list this plugin first.
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment']

    return mod
  })
