const path = require('node:path');

const { BORDER_RADII, FONT_FAMILIES, FONT_SIZES, THEME_COLORS } = require('./constants/theme');

const SOURCE_DIRECTORIES = ['app', 'components', 'context'];

function mapEntries(object, mapEntry) {
	return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function toKebabCase(name) {
	return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

module.exports = {
	// One pattern per directory: a pattern that starts at the root makes Tailwind watch node_modules.
	content: SOURCE_DIRECTORIES.map((name) => path.join(__dirname, name, '**/*.{js,jsx}')),
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// `font-semibold` selects a font family instead.
	corePlugins: { fontWeight: false },
	theme: {
		extend: {
			colors: mapEntries(THEME_COLORS.light, ([name]) => [
				toKebabCase(name),
				`rgb(var(--${name}) / <alpha-value>)`,
			]),
			fontFamily: FONT_FAMILIES,
			fontSize: mapEntries(FONT_SIZES, ([name, [fontSize, lineHeight]]) => [
				name,
				[`${fontSize}px`, `${lineHeight}px`],
			]),
			borderRadius: mapEntries(BORDER_RADII, ([name, radius]) => [name, `${radius}px`]),
		},
	},
};
