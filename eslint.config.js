const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const VIEW_LAYER = ['./app', './components', './context', './hooks', './AppRoot.jsx'];
const TOOLING = ['./dev', './test'];
const INJECTED = ['./adapters', ...TOOLING];

/** Each zone names the directories (`from`) that `target` must not import. */
const IMPORT_ZONES = [
	{ target: VIEW_LAYER, from: ['./services', './db', ...INJECTED] },
	{ target: './store', from: [...VIEW_LAYER, './db', ...INJECTED] },
	{ target: './services', from: [...VIEW_LAYER, './store', ...INJECTED] },
	{ target: './db', from: [...VIEW_LAYER, './store', './services', ...INJECTED] },
	{
		target: ['./lib', './constants', './schemas'],
		from: [...VIEW_LAYER, './store', './services', './db', ...INJECTED],
	},
	{ target: './adapters', from: [...VIEW_LAYER, './store', './services', './db', ...TOOLING] },
	{ target: './index.js', from: TOOLING },
];

const BUILT_INS_ABSENT_FROM_HERMES = [
	{ property: 'toSorted' },
	{ property: 'toReversed' },
	{ property: 'toSpliced' },
	{ property: 'formatRange' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'Promise', property: 'withResolvers' },
	{ object: 'Intl', property: 'ListFormat' },
	{ object: 'Intl', property: 'PluralRules' },
	{ object: 'Intl', property: 'RelativeTimeFormat' },
	{ object: 'Intl', property: 'Segmenter' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes may not implement it.' }));

/** Metro bundles a whole entry point, so these would add hundreds of kilobytes of bytecode. */
const OVERSIZED_ENTRY_POINTS = [
	{ name: 'zod', message: 'Import zod/v3.' },
	{ name: '@hookform/resolvers/zod', message: 'Import @hookform/resolvers/standard-schema.' },
	{ name: 'date-fns', message: 'Import date-fns/<function>.' },
	{ name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
];

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const NODE_FILES = ['*.config.js', 'dev/**', 'plugins/**'];

module.exports = defineConfig([
	{ ignores: ['android/', 'ios/', 'dist/', 'coverage/', '**/.expo/'] },
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
		rules: {
			eqeqeq: 'error',
			'import/named': 'error',
			'no-nested-ternary': 'error',
			'prefer-const': 'error',
		},
	},
	{
		ignores: [...TEST_FILES, ...NODE_FILES],
		rules: {
			'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
			'no-console': 'error',
			'no-restricted-imports': ['error', { paths: OVERSIZED_ENTRY_POINTS }],
			'no-restricted-properties': ['error', ...BUILT_INS_ABSENT_FROM_HERMES],
		},
	},
	{
		files: ['lib/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{ paths: OVERSIZED_ENTRY_POINTS, patterns: ['react*', 'expo*'] },
			],
		},
	},
	{ files: NODE_FILES, languageOptions: { globals: globals.node } },
	{ files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
