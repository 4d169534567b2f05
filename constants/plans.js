/** Subscription plans, in display order. The first that the store offers is preselected. */
export const PLANS = {
	yearly: { label: 'Yearly', period: 'year' },
	monthly: { label: 'Monthly', period: 'month' },
};

/** Features of the paid tier. `headline` and `description` open the Paywall that each leads to. */
export const PAID_FEATURES = [
	{
		id: 'history',
		icon: 'layers-outline',
		label: 'Your full history',
		headline: 'See every version of you.',
		description: 'Plus keeps every version open, back to your first.',
	},
	{
		id: 'compare',
		icon: 'git-compare-outline',
		label: 'Compare any two versions',
		headline: 'Put any two weeks side by side.',
		description: 'Compare is part of Plus.',
	},
	{
		id: 'patterns',
		icon: 'analytics-outline',
		label: 'Long-term patterns',
		headline: 'See what changes over months.',
		description: 'Patterns are part of Plus. Each needs 12 weeks of data.',
	},
	{
		id: 'goals',
		icon: 'compass-outline',
		label: 'Unlimited goals',
		headline: 'Follow more than one goal.',
		description: 'Free includes one goal. Plus has no limit.',
	},
	{
		id: 'templates',
		icon: 'images-outline',
		label: 'All share templates',
		headline: 'Share your week in any style.',
		description: 'This template is part of Plus.',
	},
];
