const path = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidResource = require('./withAndroidResource');

/** Adds extraction rules: since Android 12, `allowBackup: false` does not stop device transfers. */
module.exports = function withAndroidBackupExclusion(config) {
	const configWithRules = withAndroidResource(config, {
		sourcePath: path.join(__dirname, 'data_extraction_rules.xml'),
		resourcePath: 'xml/data_extraction_rules.xml',
	});

	return withAndroidManifest(configWithRules, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
		return modConfig;
	});
};
