import { formatList } from '@/lib/textFormats';

const REMAINDERS_BY_STEP = {
	databaseFiles: 'traces of it in storage',
	notifications: 'scheduled notifications',
	generatedFiles: 'temporary copies of shared files',
	settings: 'your settings',
};

/**
 * Describes an incomplete deletion.
 *
 * @param {string[]} remainingSteps - The steps of `deleteAllData` that failed or did not start.
 * @returns {{title: string, message: string}}
 */
export function describeDeletionFailure(remainingSteps) {
	if (remainingSteps.includes('tables')) {
		return {
			title: 'Nothing was deleted',
			message:
				'Your data could not be deleted and is still on this phone. Freeing up some storage space may help.',
		};
	}
	const remainders = formatList(remainingSteps.map((step) => REMAINDERS_BY_STEP[step]));
	return {
		title: 'Some data is left',
		message: `Your history was deleted. Still on this phone: ${remainders}.`,
	};
}
