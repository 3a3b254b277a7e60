const {withMainActivity} = require('expo/config-plugins')

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {'

const WITH_LINK = `private fun linkToPrivacy(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("lullwake://privacy")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacy(intent)
    super.onNewIntent(intent)
  }

  ${ON_CREATE}
    linkToPrivacy(intent)`

// Health Connect opens the privacy page with an intent action that JavaScript cannot read. Rewrite it as a deep link.
module.exports = config =>
  withMainActivity(config, mod => {
    const {contents} = mod.modResults

    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has no onCreate to add the privacy link to')
    if (!contents.includes('linkToPrivacy')) mod.modResults.contents = contents.replace(ON_CREATE, WITH_LINK)

    return mod
  })
