const UNIT_TEST_DIRECTORIES = '{constants,db,dev,lib,plugins,schemas,services,store}';
const PHONE_TEST_DIRECTORIES = '{adapters,components,context,hooks,test/acceptance}';

/** Prefixes of the packages that publish untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
	'react-native',
	'@react-native',
	'expo',
	'@expo',
	'standard-navigation',
	'@rn-primitives',
	'@notifee',
	'immer',
	'react-redux',
	'@reduxjs/toolkit',
];

const moduleNameMapper = {
	'\\.css$': '<rootDir>/test/emptyModule.js',
	'^@/(.*)$': '<rootDir>/$1',
};

function createPhoneProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: [`<rootDir>/${PHONE_TEST_DIRECTORIES}/**/*.test.js`],
		resolver: 'react-native-worklets/jest/resolver.js',
		transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
		setupFilesAfterEnv: ['<rootDir>/test/setup.js', '<rootDir>/test/setupPhone.js'],
		moduleNameMapper,
	};
}

module.exports = {
	watchman: false,
	testTimeout: 120_000,
	// Each test file's React Native modules stay in memory, so workers are restarted.
	workerIdleMemoryLimit: '1GB',
	projects: [
		{
			displayName: 'unit',
			testMatch: [`<rootDir>/${UNIT_TEST_DIRECTORIES}/**/*.test.js`],
			setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
			moduleNameMapper,
		},
		createPhoneProject('ios'),
		createPhoneProject('android'),
	],
};
