const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const METHODS = `  override fun onNewIntent(intent: android.content.Intent) {
    convertHealthRationaleToLink(intent)
    super.onNewIntent(intent)
  }

  private fun convertHealthRationaleToLink(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("sinew://privacy")
    }
  }`;

const INSERTIONS = [
  { tag: 'health-rationale-methods', anchor: /class MainActivity/, offset: 1, newSrc: METHODS },
  {
    tag: 'health-rationale-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    convertHealthRationaleToLink(intent)',
  },
];

/**
 * Health Connect opens the main activity to show the privacy policy, with an intent that has no URL
 * and that React Native therefore ignores. This turns it into a link that `Linking` reports.
 */
module.exports = function withHealthRationale(config) {
  return withMainActivity(config, modConfig => {
    modConfig.modResults.contents = INSERTIONS.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents,
      modConfig.modResults.contents,
    );
    return modConfig;
  });
};
