import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';

const { label, getStoreUrl } = Platform.select({
	android: {
		label: 'Open Google Play',
		getStoreUrl: () => `market://details?id=${Constants.expoConfig.android.package}`,
	},
	default: { label: 'Open the App Store', getStoreUrl: () => 'itms-apps://apps.apple.com' },
});

async function openAppStore() {
	try {
		await Linking.openURL(getStoreUrl());
	} catch {
		showErrorToast('The store could not be opened from here');
	}
}

export default function OpenAppStoreButton() {
	return <Button label={label} onPress={openAppStore} />;
}
