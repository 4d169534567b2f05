import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

export default function NextPageFooter({ query, pluralNoun }) {
	const { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;

	if (!hasNextPage) {
		return null;
	}
	if (isFetchNextPageError) {
		return (
			<Banner
				variant="error"
				title={`Older ${pluralNoun} did not load`}
				message="Tap to try again."
				className="mt-2.5"
				onPress={() => fetchNextPage()}
			/>
		);
	}
	return (
		<Button
			variant="text"
			label={`Show older ${pluralNoun}`}
			isLoading={isFetchingNextPage}
			className="mt-2.5"
			onPress={() => fetchNextPage()}
		/>
	);
}
