const { expo } = require('../app.json');

// This root only serves JavaScript. Icons and native plugins have paths relative to the repository
// root, and apply when the native projects are generated there.
module.exports = {
	...expo,
	icon: undefined,
	ios: { bundleIdentifier: expo.ios.bundleIdentifier },
	android: { package: expo.android.package },
	plugins: ['expo-router'],
};
