import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { showErrorToast } from '@/components/ui/toast';

export default function FileExportScreen({ title, intro, contents, footnote, action }) {
	async function handlePress() {
		const { error } = await action.shareFile();
		if (error) showErrorToast(action.errorMessage);
	}

	const footer = (
		<Button
			label={action.label}
			icon="share-outline"
			isLoading={action.isLoading}
			onPress={handlePress}
		/>
	);
	return (
		<StackScreen title={title} footer={footer}>
			<ScreenIntro {...intro} />
			<Banner
				icon="heart"
				title="This file contains health data"
				message="It is not encrypted, so keep it somewhere private."
			/>
			<SectionHeading title="In the file" />
			<ListGroup>
				{contents.map((row) => (
					<ListRow key={row.label} {...row} />
				))}
			</ListGroup>
			<SectionFootnote>{footnote}</SectionFootnote>
		</StackScreen>
	);
}
