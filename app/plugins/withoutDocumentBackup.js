import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withAppDelegate } = configPlugins;

const SWIFT_STATEMENT =
  '    try? (URL.documentsDirectory as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)';

/** Excludes the document directory from iOS backups. expo-file-system has no API for it. */
export default function withoutDocumentBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'without-document-backup',
      comment: '//',
    }).contents;
    return modConfig;
  });
}
