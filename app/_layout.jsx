import { PortalHost } from '@rn-primitives/portal';
import { Stack, ThemeProvider } from 'expo-router';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import AppLifecycle from '@/components/AppLifecycle';
import NotificationScheduler from '@/components/notifications/NotificationScheduler';
import { HeaderTitle } from '@/components/ui/header-title';
import { SheetCloseButton } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast';
import { FONT_SIZES } from '@/constants/theme';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { useTheme } from '@/hooks/useTheme';
import { selectIsOnboarded } from '@/store/onboardingSlice';

export { default as ErrorBoundary } from '@/components/RootErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

const [HEADER_FONT_SIZE] = FONT_SIZES.header;
const HEADERLESS_OPTIONS = { headerShown: false };
const SHEET_OPTIONS = { headerShown: false, presentation: 'modal' };
const SHEET_ROUTES = [
	'check-in',
	'note/[weekId]',
	'share/[weekId]',
	'goal-form',
	'moment-form',
	'paywall',
	'settings/reminder',
];

// iOS presents a screen opened from a sheet as another sheet, whose header has no back button.
function getCloseButtonOptions({ navigation, route }) {
	if (Platform.OS !== 'ios' || SHEET_ROUTES.includes(route.name)) return {};
	const { routes } = navigation.getState();
	const routeIndex = routes.findIndex(({ key }) => key === route.key);
	const isAboveSheet = routes.some(
		({ name }, index) => index < routeIndex && SHEET_ROUTES.includes(name),
	);
	return isAboveSheet ? { headerLeft: () => <SheetCloseButton /> } : {};
}

// On Android, the default centred title has no font scale limit and overlaps the header buttons.
function renderHeaderTitle({ children }) {
	return <HeaderTitle numberOfLines={1}>{children}</HeaderTitle>;
}

export default function RootLayout() {
	const isOnboarded = useSelector(selectIsOnboarded);
	const navigationTheme = useNavigationTheme();
	const { colors } = useTheme();

	return (
		<ThemeProvider value={navigationTheme}>
			<Stack
				screenOptions={(screenProps) => ({
					title: '',
					headerBackButtonDisplayMode: 'minimal',
					headerShadowVisible: false,
					headerTintColor: colors.tint,
					headerTitle: Platform.select({ android: renderHeaderTitle }),
					headerTitleAlign: 'center',
					headerTitleStyle: { color: colors.foreground, fontSize: HEADER_FONT_SIZE },
					...getCloseButtonOptions(screenProps),
				})}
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
					{SHEET_ROUTES.map((name) => (
						<Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
					))}
				</Stack.Protected>
				<Stack.Protected guard={!isOnboarded}>
					<Stack.Screen name="welcome" options={HEADERLESS_OPTIONS} />
				</Stack.Protected>
				<Stack.Screen name="permission" />
				<Stack.Screen name="check-in-setup" />
				<Stack.Screen name="restore" />
				<Stack.Screen name="privacy" />
				<Stack.Screen name="terms" />
			</Stack>
			<PortalHost />
			<ToastHost />
			<NotificationScheduler />
			{isOnboarded && <AppLifecycle />}
		</ThemeProvider>
	);
}
