import { StyleSheet, View } from 'react-native';
import AppRoot from '@/AppRoot';
import { useDevLaunch } from '@/dev/environment/useDevLaunch';
import DevOverlay from '@/dev/panel/DevOverlay';
import LaunchStatus from '@/dev/panel/LaunchStatus';

export default function DevRoot() {
	const { status, environment, error, relaunchApp } = useDevLaunch();

	if (status === 'preparing') {
		return <LaunchStatus />;
	}
	return (
		<View style={styles.root} testID="dev-root">
			{status === 'ready' ? (
				<AppRoot dependencies={environment.dependencies} />
			) : (
				<LaunchStatus error={error} />
			)}
			<DevOverlay environment={environment} onRelaunch={relaunchApp} />
		</View>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
});
