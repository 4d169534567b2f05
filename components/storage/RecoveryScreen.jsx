import { PortalHost } from '@rn-primitives/portal';
import { View } from 'react-native';

import LogoLabel from '@/components/LogoLabel';
import EraseDatabaseButton from '@/components/storage/EraseDatabaseButton';
import OpenAppStoreButton from '@/components/storage/OpenAppStoreButton';
import { Button } from '@/components/ui/button';
import { HeaderlessScreen } from '@/components/ui/headerless-screen';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SectionHeading } from '@/components/ui/section';
import { ToastHost } from '@/components/ui/toast';

const RESTART_STEP = { icon: 'power-outline', label: 'Restart your phone' };
const FREE_SPACE_STEP = { icon: 'server-outline', label: 'Free up some storage space' };
const START_OVER_STEP = {
	icon: 'document-outline',
	label: 'Restore a backup file',
	description: 'As a last resort, erase and start over, then restore it.',
};

const COPY_BY_ERROR_CODE = {
	database_unopenable: {
		title: 'Your history could not be opened',
		message: 'Weekdiff never erases or replaces it unless you choose to.',
		steps: [RESTART_STEP, FREE_SPACE_STEP, START_OVER_STEP],
	},
	database_too_new: {
		title: 'Update Weekdiff to open your history',
		message: 'It was saved by a newer version of the app, and has been left as it is.',
		steps: [
			{ icon: 'arrow-up-circle-outline', label: 'Install the latest Weekdiff' },
			START_OVER_STEP,
		],
	},
	timeout: {
		title: 'Your history is slow to open',
		message: 'Weekdiff is still waiting for this phone’s storage.',
		steps: [RESTART_STEP, FREE_SPACE_STEP],
	},
};

/** Renders instead of the routes, so it has its own hosts for dialogs and toasts. */
export default function RecoveryScreen({ errorCode, isRetrying, onRetry }) {
	const copy = COPY_BY_ERROR_CODE[errorCode] ?? COPY_BY_ERROR_CODE.database_unopenable;
	const isUpdateRequired = errorCode === 'database_too_new';
	// After a timeout the database may be intact, and its queue is still blocked.
	const isErasable = errorCode !== 'timeout';

	const footer = (
		<View className="gap-2">
			{isUpdateRequired && <OpenAppStoreButton />}
			<Button
				variant={isUpdateRequired ? 'secondary' : 'primary'}
				label="Try again"
				isLoading={isRetrying}
				onPress={() => onRetry()}
			/>
			{isErasable && <EraseDatabaseButton disabled={isRetrying} onErased={onRetry} />}
		</View>
	);

	return (
		<>
			<HeaderlessScreen footer={footer} contentClassName="pt-6">
				<LogoLabel label="Weekdiff" />
				<ScreenIntro title={copy.title} message={copy.message} />
				<SectionHeading title="What can help" />
				<ListGroup>
					{copy.steps.map((step) => (
						<ListRow key={step.label} {...step} />
					))}
				</ListGroup>
			</HeaderlessScreen>
			<PortalHost />
			<ToastHost />
		</>
	);
}
