const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, IOSConfig, XML } = require('expo/config-plugins');

const { runExecutable } = require('./runCheck');

function readText(filePath) {
	return fs.readFileSync(filePath, 'utf8');
}

function runAutolinking(command) {
	const parameters = [command, '--platform', 'android', '--json'];
	return JSON.parse(runExecutable('expo-modules-autolinking', parameters));
}

function listAndroidLibraryDirectories() {
	const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
	const otherProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
		({ platforms }) => platforms.android,
	);
	return [...expoProjects, ...otherProjects].map(({ sourceDir }) => sourceDir);
}

/** Returns the XML of a library's release manifests, including those of the archives it bundles. */
function readLibraryManifests(libraryDirectory) {
	return fs.readdirSync(libraryDirectory, { recursive: true }).flatMap((relativePath) => {
		const filePath = path.join(libraryDirectory, relativePath);
		if (/^src\/(main|release)\/AndroidManifest\w*\.xml$/.test(relativePath)) {
			return [readText(filePath)];
		}
		if (/^libs\/.*\.aar$/.test(relativePath)) {
			return [execFileSync('unzip', ['-p', filePath, 'AndroidManifest.xml'], { encoding: 'utf8' })];
		}
		return [];
	});
}

/** Returns the permissions that remain after the manifest merger applies `tools:node="remove"`. */
function mergePermissions(manifests) {
	const declarations = manifests
		.flatMap((manifest) => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
		.flatMap((elements) => elements ?? [])
		.map(({ $ }) => ({ name: $['android:name'], isRemoval: $['tools:node'] === 'remove' }));
	const permissions = new Set(declarations.map(({ name }) => name));
	declarations.filter(({ isRemoval }) => isRemoval).forEach(({ name }) => permissions.delete(name));
	return [...permissions].sort();
}

async function readExcludedDomains(resourceDirectory, rulesReference, sectionName) {
	if (!rulesReference) return [];
	const rulesPath = path.join(resourceDirectory, `${rulesReference.replace('@', '')}.xml`);
	const rules = (await XML.parseXMLAsync(readText(rulesPath)))['data-extraction-rules'];
	const exclusions = rules[sectionName]?.[0].exclude ?? [];
	return exclusions.filter(({ $ }) => $.path === '.').map(({ $ }) => $.domain);
}

async function readAndroidConfig(projectRoot) {
	const manifestTexts = [
		readText(await AndroidConfig.Paths.getAndroidManifestAsync(projectRoot)),
		...listAndroidLibraryDirectories().flatMap(readLibraryManifests),
	];
	const documents = await Promise.all(manifestTexts.map((text) => XML.parseXMLAsync(text)));
	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(documents[0]).$;
	const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
	const rulesReference = application['android:dataExtractionRules'];

	return {
		permissions: mergePermissions(documents.map(({ manifest }) => manifest)),
		allowBackup: application['android:allowBackup'],
		cloudExclusions: await readExcludedDomains(resourceDirectory, rulesReference, 'cloud-backup'),
		transferExclusions: await readExcludedDomains(
			resourceDirectory,
			rulesReference,
			'device-transfer',
		),
		resourcePaths: fs.readdirSync(resourceDirectory, { recursive: true }),
	};
}

async function readPlistKeys(plistPath) {
	const { plist } = await XML.parseXMLAsync(readText(plistPath));
	return plist.dict[0].key ?? [];
}

async function readIosConfig(projectRoot) {
	const infoKeys = await readPlistKeys(IOSConfig.Paths.getInfoPlistPath(projectRoot));
	return {
		entitlements: await readPlistKeys(IOSConfig.Entitlements.getEntitlementsPath(projectRoot)),
		usageDescriptions: infoKeys.filter((key) => key.endsWith('UsageDescription')),
		appDelegateSource: IOSConfig.Paths.getAppDelegate(projectRoot).contents,
	};
}

/** Reads the permissions and backup settings of the native projects under `projectRoot`. */
async function readNativeConfig(projectRoot) {
	return { android: await readAndroidConfig(projectRoot), ios: await readIosConfig(projectRoot) };
}

module.exports = { readNativeConfig };
