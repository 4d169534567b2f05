const path = require('node:path');

// `input` is absolute because dev/ is a second Expo project root that shares these options.
module.exports = {
	input: path.join(__dirname, 'global.css'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
};
