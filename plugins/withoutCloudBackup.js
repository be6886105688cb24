// Keeps the financial records out of the platforms' automatic backups.
const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// expo-sqlite stores its files in Documents/SQLite. The flag is on Documents itself, so that it
// still holds after Delete all data removes that directory.
const EXCLUDE_DOCUMENTS_SWIFT = `
    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(backupValues)`;

// From Android 12, allowBackup="false" no longer stops device-to-device transfer on every phone.
const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDED_DOMAINS}</cloud-backup>
  <device-transfer>${EXCLUDED_DOMAINS}</device-transfer>
</data-extraction-rules>
`;

function excludeDocumentsOnLaunch(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: EXCLUDE_DOCUMENTS_SWIFT,
    tag: 'duemap-exclude-from-backup',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

function referenceExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

function writeExtractionRules(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, 'data_extraction_rules.xml'), EXTRACTION_RULES_XML);
  return config;
}

module.exports = function withoutCloudBackup(config) {
  const iosConfig = withAppDelegate(config, excludeDocumentsOnLaunch);
  const androidConfig = withAndroidManifest(iosConfig, referenceExtractionRules);
  return withDangerousMod(androidConfig, ['android', writeExtractionRules]);
};
