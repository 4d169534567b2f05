import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import StoreNotice from '@/components/billing/StoreNotice';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionFootnote } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { showErrorToast } from '@/components/ui/toast';
import { useBillingRequests } from '@/hooks/useBillingRequests';

const STORE =
	Platform.OS === 'android'
		? { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' }
		: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };

function openStoreSubscriptions() {
	openURL(STORE.url).catch(() => showErrorToast('The store could not be opened'));
}

export default function StoreAccountSection() {
	const { restorePurchases, isPurchasing, isRestoring, noticeCode } = useBillingRequests();

	return (
		<>
			{noticeCode && <StoreNotice code={noticeCode} />}
			<ListGroup>
				<ListRow
					icon="refresh-outline"
					label="Restore purchases"
					hasChevron={false}
					accessory={isRestoring && <Spinner />}
					aria-busy={isRestoring}
					disabled={isPurchasing || isRestoring}
					onPress={restorePurchases}
				/>
				<ListRow
					role="link"
					icon="storefront-outline"
					label={`Manage in ${STORE.name}`}
					accessory={<Icon name="open-outline" size={17} color="mutedForeground" />}
					onPress={openStoreSubscriptions}
				/>
			</ListGroup>
			<SectionFootnote>
				Change or cancel a subscription in {STORE.name}. Deleting the app or its data does not
				cancel it.
			</SectionFootnote>
		</>
	);
}
