const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android makes no cloud backup of an app past 25 MB, so photos go only from phone to phone.
// All that is not named stays out, and with it SecureStore, which no other phone could decrypt.
const RECORDS = '<include domain="file" path="SQLite/" />';
const FILES = '<include domain="file" path="files/" />';
const FILES_IN_TRANSFER =
  '<include domain="file" path="files/" requireFlags="deviceToDeviceTransfer" />';

const element = (name, ...children) => [
  `<${name}>`,
  ...children.flat().map((line) => `  ${line}`),
  `</${name}>`,
];

const RESOURCES = {
  // Android 8 and older know no `requireFlags`.
  'xml/backup_rules.xml': element('full-backup-content', RECORDS),
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': element('full-backup-content', RECORDS, FILES_IN_TRANSFER),
  // Android 12 and newer.
  'xml/data_extraction_rules.xml': element(
    'data-extraction-rules',
    element('cloud-backup', RECORDS),
    element('device-transfer', RECORDS, FILES),
  ),
};

async function writeResources(config) {
  for (const [name, lines] of Object.entries(RESOURCES)) {
    const file = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res', name);
    await fs.mkdir(path.dirname(file), { recursive: true });
    await fs.writeFile(file, ['<?xml version="1.0" encoding="utf-8"?>', ...lines, ''].join('\n'));
  }
  return config;
}

function nameResources(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

/** Puts the logbook in Android's own backup and its phone-to-phone transfer. */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameResources), ['android', writeResources]);
