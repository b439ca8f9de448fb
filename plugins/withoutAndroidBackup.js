const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRules(modConfig) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    modConfig.modRequest.projectRoot,
  );
  const fileName = `${RESOURCE_NAME}.xml`;
  await fs.cp(require.resolve(`./${fileName}`), path.join(resourceDirectory, 'xml', fileName));
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
};
