/** The panel renders outside the app's providers, and looks the same in both themes. */
export const PANEL_COLORS = {
	backdrop: 'rgba(0, 0, 0, 0.5)',
	background: '#121214',
	chip: '#2C2C2E',
	selectedChip: '#0A6FE0',
	handle: 'rgba(128, 128, 136, 0.55)',
	text: '#FFFFFF',
	mutedText: '#A5A5AC',
	errorText: '#FF7A70',
};
