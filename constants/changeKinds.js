/** The kinds of change item, in the order of a report's sections. `icon` is an Ionicons name. */
export const CHANGE_KINDS = {
	added: { label: 'Added', icon: 'add' },
	removed: { label: 'Removed', icon: 'remove' },
	increased: { label: 'Increased', icon: 'arrow-up' },
	decreased: { label: 'Decreased', icon: 'arrow-down' },
	changed: { label: 'Changed', icon: 'swap-horizontal' },
	missing: { label: 'Missing', icon: 'ellipse-outline' },
};
