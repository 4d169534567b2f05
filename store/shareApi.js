import { shareCard } from '@/services/shareCard';
import { api, createServiceQuery } from '@/store/api';

const shareApi = api.injectEndpoints({
	endpoints: (build) => ({
		shareCard: build.mutation({ queryFn: createServiceQuery(shareCard) }),
	}),
});

export const { useShareCardMutation } = shareApi;
