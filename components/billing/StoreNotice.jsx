import { Banner } from '@/components/ui/banner';

const NOTICES = {
	store_unreachable: {
		variant: 'error',
		icon: 'cloud-offline-outline',
		message: "Can't reach the store, try again when online",
	},
	store_unavailable: {
		variant: 'plain',
		icon: 'storefront-outline',
		message: 'The store is not available in this app right now. Everything free keeps working.',
	},
	purchase_refused: {
		variant: 'error',
		message: 'The store declined the purchase. Check the payment method in your store account.',
	},
	purchase_cancelled: { variant: 'plain', message: 'Purchase cancelled. Nothing has changed.' },
	no_subscription: {
		variant: 'plain',
		message: 'No active subscription was found for this store account.',
	},
};

const DEFAULT_NOTICE = {
	variant: 'error',
	message: 'The store did not answer. Try again in a moment.',
};

export default function StoreNotice({ code, className }) {
	return <Banner {...(NOTICES[code] ?? DEFAULT_NOTICE)} isAnnounced className={className} />;
}
