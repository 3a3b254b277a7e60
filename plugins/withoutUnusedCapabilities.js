const {withEntitlementsPlist, withInfoPlist, withPlugins} = require('expo/config-plugins')

// expo-notifications always adds the push entitlement, but all notifications are local.
const withoutPush = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment']

    return mod
  })

// expo-task-manager always adds the 'fetch' mode, but the morning check is a 'processing' task.
const withoutBackgroundFetch = config =>
  withInfoPlist(config, mod => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(mode => mode !== 'fetch')

    return mod
  })

// Mods run in reverse order, so list this plugin first.
module.exports = config => withPlugins(config, [withoutPush, withoutBackgroundFetch])
