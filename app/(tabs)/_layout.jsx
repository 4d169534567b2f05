import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TAB_BAR_HEIGHT = 56;

const TABS = [
	{ name: 'index', title: 'Changelog', icon: 'layers' },
	{ name: 'goals', title: 'Goals', icon: 'compass' },
	{ name: 'moments', title: 'Moments', icon: 'flag' },
	{ name: 'patterns', title: 'Patterns', icon: 'analytics' },
	{ name: 'settings', title: 'Settings', icon: 'settings' },
];

function TabIcon({ icon, isFocused }) {
	return (
		<Icon
			name={isFocused ? icon : `${icon}-outline`}
			color={isFocused ? 'tint' : 'mutedForeground'}
			size={24}
		/>
	);
}

export default function TabsLayout() {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();

	return (
		<Tabs
			screenOptions={{
				headerShown: false,
				// The bar has a fixed height, and five scaled labels do not fit its width.
				tabBarAllowFontScaling: false,
				tabBarInactiveTintColor: colors.mutedForeground,
				tabBarLabelPosition: 'below-icon',
				tabBarLabelStyle: { fontFamily: FONT_FAMILIES.sans, fontSize: 10.5, lineHeight: 14 },
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			{TABS.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarButtonTestID: `tab-${title}`,
						tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
					}}
				/>
			))}
		</Tabs>
	);
}
