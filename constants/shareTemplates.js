const POST_SIZE = { width: 1080, height: 1350 };
const STORY_SIZE = { width: 1080, height: 1920 };

/** The share templates, in picker order. `imageSize` is in pixels. */
export const SHARE_TEMPLATES = {
	dusk: { label: 'Dusk', isPaid: false, imageSize: POST_SIZE },
	paper: { label: 'Paper', isPaid: false, imageSize: POST_SIZE },
	terminal: { label: 'Terminal', isPaid: true, imageSize: POST_SIZE },
	receipt: { label: 'Receipt', isPaid: true, imageSize: POST_SIZE },
	poster: { label: 'Poster', isPaid: true, imageSize: POST_SIZE },
	story: { label: 'Story', isPaid: true, imageSize: STORY_SIZE },
};

export const DEFAULT_TEMPLATE_ID = 'dusk';

/** The colours of each template, which are the same in both colour schemes. */
export const TEMPLATE_COLORS = {
	dusk: {
		gradient: ['#1D2B7A', '#4D2B96', '#B8466A'],
		foreground: '#FFFFFF',
		muted: '#E2DCF5',
		border: '#FFFFFF38',
		accent: '#FFB48A',
	},
	paper: {
		background: '#F6F1E4',
		foreground: '#221E17',
		muted: '#6B6353',
		border: '#D8D0BC',
	},
	terminal: {
		background: '#0B1411',
		surface: '#16231E',
		foreground: '#E9F5EE',
		muted: '#86A094',
		border: '#34493F',
		accent: '#7CE3A8',
	},
	receipt: {
		background: '#D9D9DE',
		surface: '#FFFEFB',
		foreground: '#1B1B1D',
		muted: '#6A6A70',
	},
	poster: {
		background: '#BFD9FF',
		foreground: '#14110F',
	},
	story: {
		gradient: ['#0B7672', '#0B4A5E', '#0A2145'],
		surface: '#04142659',
		foreground: '#FFFFFF',
		muted: '#D3EBEC',
		border: '#FFFFFF24',
	},
};
