const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions[^{]*-> Bool \{\n/;

// The attribute is set on the directory, so it also covers the WAL file and a recreated database.
const EXCLUSION_CODE = `    // Health data must not be stored in iCloud backups.
    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }

`;

function addBackupExclusion(appDelegateSource) {
	if (appDelegateSource.includes(EXCLUSION_CODE)) return appDelegateSource;
	if (!LAUNCH_METHOD_PATTERN.test(appDelegateSource)) {
		throw new Error('AppDelegate has no Swift application(_:didFinishLaunchingWithOptions:).');
	}
	return appDelegateSource.replace(
		LAUNCH_METHOD_PATTERN,
		(signature) => signature + EXCLUSION_CODE,
	);
}

/** Excludes expo-sqlite's directory from backups at every launch, before JavaScript starts. */
module.exports = function withIosBackupExclusion(config) {
	return withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
		return modConfig;
	});
};
