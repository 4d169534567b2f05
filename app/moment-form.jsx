import { useLocalSearchParams } from 'expo-router';

import MomentFormSheet from '@/components/moments/MomentFormSheet';
import MomentQueryState from '@/components/moments/MomentQueryState';
import { Sheet } from '@/components/ui/sheet';
import { useGetMomentQuery } from '@/store/momentsApi';

export default function MomentFormScreen() {
	const { momentId } = useLocalSearchParams();
	const isNew = momentId === undefined;
	const query = useGetMomentQuery(momentId, { skip: isNew });
	const title = isNew ? 'New moment' : 'Edit moment';

	// `data` outlasts a failed refetch, so an error never unmounts a form with input.
	if (isNew || query.data) return <MomentFormSheet title={title} moment={query.data} />;
	return (
		<Sheet title={title}>
			<MomentQueryState query={query} />
		</Sheet>
	);
}
