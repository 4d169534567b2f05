import { router, useLocalSearchParams } from 'expo-router';

import MomentDetail from '@/components/moments/MomentDetail';
import MomentQueryState from '@/components/moments/MomentQueryState';
import { StackScreen } from '@/components/ui/stack-screen';
import { useGetMomentQuery } from '@/store/momentsApi';

export default function MomentScreen() {
	const { momentId } = useLocalSearchParams();
	const query = useGetMomentQuery(momentId);
	const editAction = {
		label: 'Edit',
		onPress: () => router.push({ pathname: '/moment-form', params: { momentId } }),
	};

	return (
		<StackScreen title="Moment" actions={query.isSuccess ? [editAction] : []}>
			<MomentQueryState query={query}>
				{(moment) => <MomentDetail moment={moment} />}
			</MomentQueryState>
		</StackScreen>
	);
}
