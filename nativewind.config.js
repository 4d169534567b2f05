const path = require('node:path');

// The paths are absolute because dev/ is a second Expo project root that shares these options.
module.exports = {
	input: path.join(__dirname, 'global.css'),
	configPath: path.join(__dirname, 'tailwind.config.js'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
};
