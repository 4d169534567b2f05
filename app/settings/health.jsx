import { router } from 'expo-router';

import ReconnectSteps from '@/components/health/ReconnectSteps';
import { HEALTH_STATES } from '@/components/settings/healthStates';
import HealthStatusCard from '@/components/settings/HealthStatusCard';
import HealthTypeList from '@/components/settings/HealthTypeList';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeading } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { useGetHealthSourceDetailsQuery } from '@/store/healthApi';

function HealthDetails({ state, lastSuccessAt, types }) {
	const isConnected = state === 'connected';

	return (
		<>
			<HealthStatusCard state={state} lastSuccessAt={lastSuccessAt} />
			{!isConnected && <ConnectButton state={state} variant="primary" />}
			<SectionHeading title="Latest data" />
			<HealthTypeList types={types} />
			{/* The platform lists Weekdiff in its settings only after the first request. */}
			{state !== 'not_asked' && (
				<>
					<SectionHeading title={isConnected ? 'If something is missing' : 'If access is off'} />
					<ReconnectSteps />
				</>
			)}
			{isConnected && <ConnectButton state={state} variant="text" />}
		</>
	);
}

function ConnectButton({ state, variant }) {
	return (
		<Button
			variant={variant}
			label={HEALTH_STATES[state].actionLabel}
			onPress={() => router.push('/permission')}
		/>
	);
}

export default function HealthSettingsScreen() {
	const query = useGetHealthSourceDetailsQuery();

	return (
		<StackScreen title="Health data">
			<QueryState query={query} errorTitle="The health status could not be loaded">
				{(details) => <HealthDetails {...details} />}
			</QueryState>
		</StackScreen>
	);
}
