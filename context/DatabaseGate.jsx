import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import RecoveryScreen from '@/components/storage/RecoveryScreen';
import { showErrorToast } from '@/components/ui/toast';
import FontGate from '@/context/FontGate';
import { prepareDatabase } from '@/store/storageApi';

/**
 * Renders `children` once the database is open, or the recovery screen if it does not open.
 * The splash screen stays until then, because `FontGate` is what hides it.
 */
export default function DatabaseGate({ children }) {
	const dispatch = useDispatch();
	// Local state, because a reset of the query cache must not unmount the routes.
	const [result, setResult] = useState(null);
	const [isRetrying, setIsRetrying] = useState(false);

	useEffect(() => {
		dispatch(prepareDatabase()).then(setResult);
	}, [dispatch]);

	async function handleRetry() {
		setIsRetrying(true);
		const nextResult = await dispatch(prepareDatabase());
		setResult(nextResult);
		setIsRetrying(false);
		if (nextResult.error) {
			showErrorToast('It still could not be opened');
		}
	}

	if (result === null) {
		return null;
	}
	return (
		<FontGate>
			{result.error ? (
				<RecoveryScreen
					errorCode={result.error.code}
					isRetrying={isRetrying}
					onRetry={handleRetry}
				/>
			) : (
				children
			)}
		</FontGate>
	);
}
