const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies `sourcePath`, relative to the project root, to `resourcePath` under Android's `res/`. */
module.exports = function withAndroidResource(config, { sourcePath, resourcePath }) {
	return withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const { projectRoot, platformProjectRoot } = modConfig.modRequest;
			await fs.cp(
				path.resolve(projectRoot, sourcePath),
				path.join(platformProjectRoot, 'app/src/main/res', resourcePath),
			);
			return modConfig;
		},
	]);
};
