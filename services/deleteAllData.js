import { AppError } from '@/lib/errors';
import { cancelSync } from '@/services/sync/syncHealthData';

/**
 * Each stage maps a step name to its action, and starts only when the previous stage succeeded.
 * `settings` is last, because it removes the onboarding flag that keeps the retry reachable.
 */
const DELETION_STAGES = [
	{ tables: ({ database }) => database.eraseContents() },
	{
		databaseFiles: ({ database }) => database.compactFiles(),
		notifications: ({ notifications }) => notifications.cancelAll(),
		generatedFiles: ({ files }) => files.deleteGeneratedFiles(),
	},
	{ settings: ({ removePersistedUserState }) => removePersistedUserState() },
];

/** Runs every step of `stage`, and returns the names of those that failed. */
async function runStage(context, stage) {
	const failedSteps = [];
	for (const [stepName, runStep] of Object.entries(stage)) {
		try {
			await runStep(context);
		} catch (error) {
			context.diagnostics.reportCrash(error);
			failedSteps.push(stepName);
		}
	}
	return failedSteps;
}

/**
 * Deletes everything that the app stores, except the cached entitlement. Every step is idempotent.
 *
 * Rejects with the code `deletion_incomplete`, whose `details.remainingSteps` names the steps that
 * failed or did not start.
 */
export async function deleteAllData(context) {
	cancelSync(context);
	for (const [stageIndex, stage] of DELETION_STAGES.entries()) {
		const failedSteps = await runStage(context, stage);
		if (failedSteps.length > 0) {
			const laterSteps = DELETION_STAGES.slice(stageIndex + 1).flatMap(Object.keys);
			throw new AppError('deletion_incomplete', `Failed steps: ${failedSteps.join(', ')}`, {
				remainingSteps: [...failedSteps, ...laterSteps],
			});
		}
	}
}

/**
 * Deletes the same data when the database does not open. The file goes last, so after a rejection
 * the history is still on the device.
 */
export async function eraseUnopenedDatabase(context) {
	await context.notifications.cancelAll();
	await context.files.deleteGeneratedFiles();
	await context.removePersistedUserState();
	await context.database.deleteFile();
}
