import * as SplashScreen from 'expo-splash-screen';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { PANEL_COLORS } from '@/dev/panel/panelColors';

export default function LaunchStatus({ error }) {
	return (
		<View style={styles.screen}>
			{error ? (
				// The app, which otherwise hides the splash screen, is not mounted after an error.
				<Text onLayout={() => SplashScreen.hide()} style={styles.error} testID="dev-launch-error">
					{error.message}
				</Text>
			) : (
				<ActivityIndicator aria-label="Preparing the launch" color={PANEL_COLORS.mutedText} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: {
		flex: 1,
		justifyContent: 'center',
		padding: 24,
		backgroundColor: PANEL_COLORS.background,
	},
	error: { fontSize: 15, lineHeight: 22, color: PANEL_COLORS.errorText },
});
