import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_RETURN_PATTERN = /return super\.application\(application, didFinishLaunchingWith/;

const BACKUP_EXCLUSION_SWIFT = `    do {
      var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the documents directory from backup: %@", error.localizedDescription)
    }`;

/**
 * Keeps route files and tiles out of iCloud backups, by marking the documents directory at every
 * launch. AsyncStorage marks its own directory.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws if a new template no longer matches `anchor`.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: LAUNCH_RETURN_PATTERN,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackupExclusion;
