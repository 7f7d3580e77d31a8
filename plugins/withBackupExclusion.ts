import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** The first statement of `didFinishLaunchingWithOptions`, before any JavaScript runs. */
const ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

function createSwiftSource(directoryNames: string[]): string {
  return `    for directoryName in ${JSON.stringify(directoryNames)} {
      var directory = URL.documentsDirectory.appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Excluding %@ from backups failed: %@", directoryName, error.localizedDescription)
      }
    }`;
}

/**
 * Excludes subdirectories of Documents from iCloud backups, for which expo-file-system has no API.
 * File operations can reset the flag, so it is set at every launch.
 */
const withBackupExclusion: ConfigPlugin<{ directoryNames: string[] }> = (
  config,
  { directoryNames },
) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'leeway-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: createSwiftSource(directoryNames),
      anchor: ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackupExclusion;
