function countLines(words, columnCount) {
	let lineCount = 1;
	let columnIndex = 0;
	for (const word of words) {
		if (word.length > columnCount) return Infinity;
		if (columnIndex + word.length > columnCount) {
			lineCount += 1;
			columnIndex = 0;
		}
		columnIndex += word.length + 1;
	}
	return lineCount;
}

/**
 * Estimates the largest font size at which `text`, wrapped at spaces, fits a box.
 *
 * The size is computed, not measured, so that a card is final on its first render.
 *
 * @param {string} text
 * @param {object} constraints - All lengths have the same unit.
 * @param {number} constraints.width
 * @param {number} constraints.height
 * @param {number} constraints.maxFontSize
 * @param {number} [constraints.maxLineCount]
 * @param {number} constraints.characterWidthRatio - Upper estimate of the mean advance, in em.
 * @param {number} constraints.lineHeightRatio
 * @returns {number} From 1 to `maxFontSize`.
 */
export function computeFittingFontSize(
	text,
	{ width, height, maxFontSize, maxLineCount = Infinity, characterWidthRatio, lineHeightRatio },
) {
	const words = text.split(' ');
	for (let fontSize = maxFontSize; fontSize > 1; fontSize -= 1) {
		const lineCount = countLines(words, Math.floor(width / (fontSize * characterWidthRatio)));
		if (lineCount <= maxLineCount && lineCount * fontSize * lineHeightRatio <= height) {
			return fontSize;
		}
	}
	return 1;
}
