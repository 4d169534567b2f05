import { parseISO } from 'date-fns/parseISO';
import { useSelector } from 'react-redux';

import LogoLabel from '@/components/LogoLabel';
import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { PLANS } from '@/constants/plans';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { getGracePeriodEnd, getSubscriptionStatus } from '@/lib/entitlement';
import { getLocalDate } from '@/lib/weeks';
import { selectEntitlement } from '@/store/entitlementSlice';

const STATUS_TEXTS = {
	free: {
		tier: 'Weekdiff Free',
		headline: 'You are on the free plan.',
		message: 'Earlier versions stay on your phone, and open when you upgrade.',
	},
	active: {
		tier: 'Weekdiff Plus',
		headline: 'Your subscription is active.',
		message: 'It renews automatically unless you cancel it in your store account.',
	},
	grace: {
		tier: 'Weekdiff Plus',
		headline: 'Your renewal is not confirmed yet.',
		message: 'The store could not be reached. Open Weekdiff while online to confirm it.',
	},
	unconfirmed: {
		tier: 'Weekdiff Free',
		headline: 'Your renewal could not be confirmed.',
		message: 'Nothing was deleted. If you are still subscribed, go online and restore.',
	},
};

export default function SubscriptionSummary() {
	const { clock } = useDependencies();
	const { formatDate, formatDateTime } = useDateFormats();
	const { plan, expiresAt, checkedAt } = useSelector(selectEntitlement);
	const status = useSelector((state) =>
		getSubscriptionStatus(selectEntitlement(state), clock.getNow()),
	);
	const { tier, headline, message } = STATUS_TEXTS[status];
	const formatLocalDate = (time) => formatDate(getLocalDate(time));

	return (
		<>
			<Card variant="tinted" className="gap-1.5">
				<LogoLabel label={tier} />
				<Text variant="headline" role="heading">
					{headline}
				</Text>
				<Text variant="secondary">{message}</Text>
			</Card>
			{status !== 'free' && (
				<ListGroup>
					<ListRow label="Plan" value={PLANS[plan].label} />
					<ListRow
						label={status === 'active' ? 'Renewal date' : 'Renewal was due'}
						value={formatLocalDate(parseISO(expiresAt))}
					/>
					{status === 'grace' && (
						<ListRow
							label="Plus stays on until"
							value={formatLocalDate(getGracePeriodEnd(expiresAt))}
						/>
					)}
					<ListRow label="Last checked" value={formatDateTime(checkedAt)} />
				</ListGroup>
			)}
		</>
	);
}
