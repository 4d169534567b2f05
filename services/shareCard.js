import { SHARE_TEMPLATES } from '@/constants/shareTemplates';
import { AppError } from '@/lib/errors';
import { requirePaidTier } from '@/services/paidTier';
import { getAccessibleVersion } from '@/services/versionAccess';

/**
 * Captures the card in `viewRef` and opens the share sheet. A cancelled share resolves.
 * Throws the error `locked` or `not_found` before anything is captured.
 */
export async function shareCard(context, { weekId, templateId, viewRef }) {
	const template = SHARE_TEMPLATES[templateId];
	if (!template) throw new AppError('not_found', `templateId ${templateId} has no template`);
	const { versionNumber } = await context.database.runQueries((connection) =>
		getAccessibleVersion(context, connection, weekId),
	);
	if (template.isPaid) requirePaidTier(context, 'templates');

	await context.files.shareImageFile({
		fileName: `weekdiff-v${versionNumber}-${templateId}.png`,
		sourceUri: await context.viewCapture.captureImage(viewRef, template.imageSize),
	});
}
