// The config plugin that turns Expo's Android project into a Wear OS app.
const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Manifest, Styles } = AndroidConfig;

const withWatchManifest = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ];
    // The first location comes from the phone app.
    Manifest.addMetaDataItemToMainApplication(
      Manifest.getMainApplicationOrThrow(modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });

/** Expo's theme does not inherit from the watch's, which enables the gesture. */
const withSwipeToDismiss = (config) =>
  withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'android:windowSwipeToDismiss',
      value: 'true',
    }),
  }));

module.exports = (config) => withSwipeToDismiss(withWatchManifest(config));
