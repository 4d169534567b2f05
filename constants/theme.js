/**
 * Every colour of the interface, by colour scheme.
 *
 * Each key is also a Tailwind colour in kebab case: `mutedForeground` gives
 * `text-muted-foreground`. A subject has a text colour (`sleep`) and a chart colour (`sleepChart`).
 */
export const THEME_COLORS = {
	light: {
		background: '#FFFFFF',
		card: '#F2F2F7',
		border: '#DEDEE4',
		foreground: '#0A0A0A',
		mutedForeground: '#64646B',
		primary: '#0A66D6',
		primaryForeground: '#FFFFFF',
		tint: '#0A66D6',
		tintSurface: '#E2EDFC',
		destructive: '#C8281E',
		destructiveSurface: '#FCEBEA',
		mutedChart: '#B9B9BF',
		sleep: '#5147D6',
		sleepChart: '#6A5CF5',
		steps: '#AD4E00',
		stepsChart: '#E7640C',
		workouts: '#18763A',
		workoutsChart: '#1E9E4A',
		mindfulness: '#08726D',
		mindfulnessChart: '#0B9891',
		work: '#0B63BE',
		workChart: '#1683F0',
		family: '#BE2460',
		familyChart: '#EB3F80',
		money: '#826200',
		moneyChart: '#B08200',
		learning: '#8433C9',
		learningChart: '#A551F0',
	},
	dark: {
		background: '#1C1C1E',
		card: '#2C2C2E',
		border: '#3A3A3C',
		foreground: '#FFFFFF',
		mutedForeground: '#A5A5AC',
		primary: '#0A6FE0',
		primaryForeground: '#FFFFFF',
		tint: '#5AAEFF',
		tintSurface: '#242F3B',
		destructive: '#FF7A70',
		destructiveSurface: '#3D2829',
		mutedChart: '#5C5C60',
		sleep: '#A9A4FF',
		sleepChart: '#A9A4FF',
		steps: '#FFA24D',
		stepsChart: '#FFA24D',
		workouts: '#6FDC8C',
		workoutsChart: '#6FDC8C',
		mindfulness: '#5FD9D2',
		mindfulnessChart: '#5FD9D2',
		work: '#6DB8FF',
		workChart: '#6DB8FF',
		family: '#FF8FB3',
		familyChart: '#FF8FB3',
		money: '#F2D05C',
		moneyChart: '#F2D05C',
		learning: '#D59CFF',
		learningChart: '#D59CFF',
	},
};

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
	sans: 'Inter_400Regular',
	semibold: 'Inter_600SemiBold',
	serif: 'Newsreader_500Medium',
	mono: 'GeistMono_600SemiBold',
};

/** Font size and line height in points. Each key is a Tailwind size, such as `text-body`. */
export const FONT_SIZES = {
	display: [34, 40],
	summary: [28, 33],
	headline: [24, 29],
	'card-title': [21, 25],
	'tab-title': [32, 38],
	'hero-number': [44, 52],
	number: [28, 36],
	title: [18, 24],
	header: [17, 22],
	body: [16, 22],
	label: [15, 20],
	secondary: [14, 20],
	caption: [12, 17],
};

/** Corner radii in points. Each key is a Tailwind radius, such as `rounded-card`. */
export const BORDER_RADII = { card: 16, button: 14 };

export const FLOATING_SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' };

export const ANIMATION_DURATION_MS = 200;

/** Largest font scale of text in a bar of fixed height. */
export const MAX_HEADER_FONT_SCALE = 1.3;
