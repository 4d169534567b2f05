import { PortalHost } from '@rn-primitives/portal';
import { Stack, ThemeProvider } from 'expo-router';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { SheetCloseButton } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast';
import { FONT_SIZES } from '@/constants/theme';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { useTheme } from '@/hooks/useTheme';
import { selectIsOnboarded } from '@/store/onboardingSlice';

export const unstable_settings = { anchor: '(tabs)' };

const [HEADER_FONT_SIZE] = FONT_SIZES.header;
const HEADERLESS_OPTIONS = { headerShown: false };
const SHEET_OPTIONS = { headerShown: false, presentation: 'modal' };

// iOS presents a screen opened from a sheet as another sheet, whose header has no back button.
function getLegalScreenOptions({ navigation }) {
	const isAboveSheet = navigation.getState().routes.some((route) => route.name === 'paywall');
	return Platform.OS === 'ios' && isAboveSheet ? { headerLeft: () => <SheetCloseButton /> } : {};
}

export default function RootLayout() {
	const isOnboarded = useSelector(selectIsOnboarded);
	const navigationTheme = useNavigationTheme();
	const { colors } = useTheme();

	return (
		<ThemeProvider value={navigationTheme}>
			<Stack
				screenOptions={{
					title: '',
					headerBackButtonDisplayMode: 'minimal',
					headerShadowVisible: false,
					headerTintColor: colors.tint,
					headerTitleAlign: 'center',
					headerTitleStyle: { color: colors.foreground, fontSize: HEADER_FONT_SIZE },
				}}
			>
				<Stack.Protected guard={isOnboarded}>
					<Stack.Screen name="(tabs)" options={HEADERLESS_OPTIONS} />
					<Stack.Screen name="report/[weekId]/index" />
					<Stack.Screen name="report/[weekId]/[subject]" />
					<Stack.Screen name="compare" />
					<Stack.Screen name="moment/[momentId]" />
					<Stack.Screen name="settings/health" />
					<Stack.Screen name="settings/appearance" />
					<Stack.Screen name="settings/subscription" />
					<Stack.Screen name="settings/backup" />
					<Stack.Screen name="settings/export" />
					<Stack.Screen name="check-in" options={SHEET_OPTIONS} />
					<Stack.Screen name="note/[weekId]" options={SHEET_OPTIONS} />
					<Stack.Screen name="share/[weekId]" options={SHEET_OPTIONS} />
					<Stack.Screen name="goal-form" options={SHEET_OPTIONS} />
					<Stack.Screen name="moment-form" options={SHEET_OPTIONS} />
					<Stack.Screen name="paywall" options={SHEET_OPTIONS} />
					<Stack.Screen name="settings/reminder" options={SHEET_OPTIONS} />
				</Stack.Protected>
				<Stack.Protected guard={!isOnboarded}>
					<Stack.Screen name="welcome" options={HEADERLESS_OPTIONS} />
				</Stack.Protected>
				<Stack.Screen name="permission" />
				<Stack.Screen name="check-in-setup" />
				<Stack.Screen name="restore" />
				<Stack.Screen name="privacy" options={getLegalScreenOptions} />
				<Stack.Screen name="terms" options={getLegalScreenOptions} />
			</Stack>
			<PortalHost />
			<ToastHost />
		</ThemeProvider>
	);
}
