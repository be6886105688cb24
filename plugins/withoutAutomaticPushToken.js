// By default FCM registers an Android phone with Google at the first launch. With this plugin it
// does so only when the app requests a token, after the user has opted in to server alerts.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function disableAutoInit(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(config.modResults);
  addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
  return config;
}

module.exports = function withoutAutomaticPushToken(config) {
  return withAndroidManifest(config, disableAutoInit);
};
