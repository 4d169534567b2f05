const ANDROID_PERMISSIONS = [
	'android.permission.ACCESS_NETWORK_STATE', // Offline check before a purchase
	'android.permission.INTERNET', // Billing and diagnostics
	'android.permission.POST_NOTIFICATIONS',
	'android.permission.RECEIVE_BOOT_COMPLETED', // Scheduled notifications survive a restart
	'android.permission.VIBRATE', // Haptics
	'android.permission.WAKE_LOCK', // WorkManager, which posts scheduled notifications
	'android.permission.health.READ_EXERCISE',
	'android.permission.health.READ_HEALTH_DATA_HISTORY',
	'android.permission.health.READ_MINDFULNESS',
	'android.permission.health.READ_SLEEP',
	'android.permission.health.READ_STEPS',
];

const ANDROID_BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const IOS_ENTITLEMENTS = ['com.apple.developer.healthkit'];

const IOS_USAGE_DESCRIPTIONS = [
	'NSHealthShareUsageDescription',
	'NSHealthUpdateUsageDescription', // Required at upload, even for a read-only app
	'NSLocalNetworkUsageDescription', // expo-dev-client, which removes it from release builds
	'NSPhotoLibraryAddUsageDescription', // "Save Image" in the share sheet
];

function compareLists(label, actualValues, expectedValues) {
	const unexpectedValues = actualValues.filter((value) => !expectedValues.includes(value));
	const missingValues = expectedValues.filter((value) => !actualValues.includes(value));
	return [
		...unexpectedValues.map((value) => `Unexpected ${label}: ${value}`),
		...missingValues.map((value) => `Missing ${label}: ${value}`),
	];
}

/** Returns one message for each rule that the result of `readNativeConfig` violates. */
function findNativeConfigViolations({ android, ios }) {
	const violations = [
		...compareLists('Android permission', android.permissions, ANDROID_PERMISSIONS),
		...compareLists('cloud backup exclusion', android.cloudExclusions, ANDROID_BACKUP_DOMAINS),
		...compareLists('transfer exclusion', android.transferExclusions, ANDROID_BACKUP_DOMAINS),
		...compareLists('iOS entitlement', ios.entitlements, IOS_ENTITLEMENTS),
		...compareLists('iOS usage description', ios.usageDescriptions, IOS_USAGE_DESCRIPTIONS),
	];
	if (android.allowBackup !== 'false') {
		violations.push(`android:allowBackup is "${android.allowBackup}"; expected "false"`);
	}
	if (!android.resourcePaths.some((resourcePath) => resourcePath.includes('/ic_notification.'))) {
		violations.push('Missing Android drawable: ic_notification');
	}
	if (!ios.appDelegateSource.includes('isExcludedFromBackup = true')) {
		violations.push('AppDelegate does not set isExcludedFromBackup');
	}
	return violations;
}

module.exports = { findNativeConfigViolations };
