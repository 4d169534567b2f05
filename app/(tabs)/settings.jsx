import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Logo from '@/components/Logo';
import { APPEARANCE_LABELS } from '@/components/settings/appearanceLabels';
import DeleteAllData from '@/components/settings/DeleteAllData';
import { HEALTH_STATES } from '@/components/settings/healthStates';
import NotificationSettings from '@/components/settings/NotificationSettings';
import SettingsFaultBanner from '@/components/settings/SettingsFaultBanner';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionHeading } from '@/components/ui/section';
import { TabScreen } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useGetHealthSourceStatusQuery } from '@/store/healthApi';
import { selectSettings } from '@/store/settingsSlice';

function LinkRow({ href, ...rowProps }) {
	return <ListRow onPress={() => router.push(href)} {...rowProps} />;
}

function HealthRow() {
	const { data, isError } = useGetHealthSourceStatusQuery();
	const stateLabel = data ? HEALTH_STATES[data.state].label : null;

	return (
		<LinkRow
			href="/settings/health"
			icon="heart-outline"
			label="Health data"
			value={isError ? 'Unknown' : stateLabel}
		/>
	);
}

export default function SettingsTab() {
	const isPaid = useIsPaid();
	const { appearance } = useSelector(selectSettings);

	return (
		<TabScreen title="Settings">
			<SettingsFaultBanner />
			<ListGroup>
				<HealthRow />
				<LinkRow
					href="/settings/subscription"
					icon="star-outline"
					label="Subscription"
					value={isPaid ? 'Plus' : 'Free'}
				/>
			</ListGroup>
			<NotificationSettings />
			<SectionHeading title="Your data" />
			<ListGroup>
				<LinkRow href="/settings/backup" icon="download-outline" label="Back up to a file" />
				<LinkRow href="/restore" icon="refresh-outline" label="Restore from a file" />
				<LinkRow href="/settings/export" icon="grid-outline" label="Export as a spreadsheet" />
				<LinkRow href="/privacy" icon="shield-checkmark-outline" label="Privacy" />
			</ListGroup>
			<ListGroup className="my-1">
				<LinkRow
					href="/settings/appearance"
					icon="contrast-outline"
					label="Appearance"
					value={APPEARANCE_LABELS[appearance]}
				/>
			</ListGroup>
			<DeleteAllData />
			<View className="flex-row items-center justify-center gap-1.5 pb-1 pt-3">
				<Logo size={16} />
				<Text variant="secondary">Weekdiff {Constants.expoConfig.version}</Text>
			</View>
		</TabScreen>
	);
}
