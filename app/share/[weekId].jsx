import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import VersionQueryState from '@/components/report/VersionQueryState';
import ChangePicker from '@/components/share/ChangePicker';
import SharePreview from '@/components/share/SharePreview';
import ShareSkeleton from '@/components/share/ShareSkeleton';
import TemplatePicker from '@/components/share/TemplatePicker';
import TemplateSwipeArea from '@/components/share/TemplateSwipeArea';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { DEFAULT_TEMPLATE_ID, SHARE_TEMPLATES } from '@/constants/shareTemplates';
import { useCardSharing } from '@/hooks/useCardSharing';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useVersionDates } from '@/hooks/useVersionDates';
import { rankChanges } from '@/lib/changeItems';
import { getPaywallRoute } from '@/lib/paywallRoute';
import { createCardContent } from '@/lib/share/cardContent';
import { useGetReportQuery } from '@/store/reportsApi';

function CardEditor({ report, templateId, captureRef, isSharing, onSelectTemplate }) {
	const [selectedSubjects, setSelectedSubjects] = useState(null);
	const dates = useVersionDates(report);
	const isPaid = useIsPaid();
	const content = createCardContent(report, selectedSubjects);

	return (
		<>
			<TemplateSwipeArea selectedId={templateId} disabled={isSharing} onSelect={onSelectTemplate}>
				<SharePreview
					templateId={templateId}
					content={content}
					dates={dates}
					captureRef={captureRef}
				/>
			</TemplateSwipeArea>
			<TemplatePicker
				selectedId={templateId}
				changes={content.changes}
				isPaid={isPaid}
				disabled={isSharing}
				onSelect={onSelectTemplate}
			/>
			<ChangePicker
				changes={rankChanges(report.findings)}
				selectedSubjects={content.changes.map(({ subject }) => subject)}
				disabled={isSharing}
				onChange={setSelectedSubjects}
			/>
		</>
	);
}

function ShareButton({ templateId, isSharing, onShare }) {
	const isPaid = useIsPaid();

	if (SHARE_TEMPLATES[templateId].isPaid && !isPaid) {
		return (
			<Button
				label="Unlock all templates"
				icon="lock-closed"
				onPress={() => router.navigate(getPaywallRoute('templates'))}
			/>
		);
	}
	return <Button label="Share image" isLoading={isSharing} onPress={onShare} />;
}

export default function ShareScreen() {
	const { weekId } = useLocalSearchParams();
	const query = useGetReportQuery(weekId);
	const [templateId, setTemplateId] = useState(DEFAULT_TEMPLATE_ID);
	const { captureRef, shareImage, isSharing } = useCardSharing(weekId, templateId);
	const visibleReport = query.error ? undefined : query.data;

	return (
		<Sheet
			title={visibleReport ? `Share version ${visibleReport.versionNumber}` : 'Share'}
			footer={
				visibleReport && (
					<ShareButton templateId={templateId} isSharing={isSharing} onShare={shareImage} />
				)
			}
		>
			<VersionQueryState
				query={query}
				skeleton={<ShareSkeleton />}
				errorTitle="This card could not be loaded"
			>
				{(report) => (
					<CardEditor
						report={report}
						templateId={templateId}
						captureRef={captureRef}
						isSharing={isSharing}
						onSelectTemplate={setTemplateId}
					/>
				)}
			</VersionQueryState>
		</Sheet>
	);
}
