import { sum } from 'simple-statistics';

import { formatCount } from '@/lib/textFormats';

const LABEL_GAP = 4;
const LABEL_PADDING = 6;

/** Slightly above the average advance of the character's class in the caption font. */
function estimateCharacterWidth(character) {
	if (/[ fijlrt.,']/.test(character)) return 4;
	if (/[mwMW]/.test(character)) return 11;
	if (/[a-z]/.test(character)) return 7.2;
	return character < '\u1100' ? 8.5 : 15;
}

function estimateLineWidth(words) {
	return sum([...words.join(' ')].map(estimateCharacterWidth));
}

/** With two lines, returns the width at the most balanced break between words. */
function estimateTextWidth(text, lineCount) {
	const words = text.split(' ');
	if (lineCount === 1) return estimateLineWidth(words);
	const widths = words.map((_, breakIndex) =>
		Math.max(
			estimateLineWidth(words.slice(0, breakIndex)),
			estimateLineWidth(words.slice(breakIndex)),
		),
	);
	return Math.min(...widths);
}

/** `markers` are ordered by x. The label starts above the first, unless `maxRight` prevents it. */
function createLabel(markers, maxRight, { chartWidth, fontScale, lineCount }) {
	const isMerged = markers.length > 1;
	const text = isMerged ? formatCount(markers.length, 'moment') : markers[0].title;
	const textWidth = estimateTextWidth(text, isMerged ? 1 : lineCount) * fontScale;
	const markerSpan = markers.at(-1).x - markers[0].x;
	const width = Math.min(
		Math.ceil(Math.max(textWidth, markerSpan)) + 2 * LABEL_PADDING,
		chartWidth,
	);
	const left = Math.min(Math.max(0, markers[0].x - LABEL_PADDING), maxRight - width);
	return { text, left, width, markers };
}

function coversMarkers({ left, width, markers }) {
	return left >= 0 && left + width >= markers.at(-1).x + LABEL_PADDING / 2;
}

/** Positions labels from right to left, merging one that has no room into its right neighbour. */
function positionLabels(markers, options) {
	const labels = [];
	const getMaxRight = () => (labels.length > 0 ? labels[0].left - LABEL_GAP : options.chartWidth);

	for (const marker of [...markers].reverse()) {
		let label = createLabel([marker], getMaxRight(), options);
		while (labels.length > 0 && !coversMarkers(label)) {
			const mergedMarkers = [...label.markers, ...labels.shift().markers];
			label = createLabel(mergedMarkers, getMaxRight(), options);
		}
		labels.unshift(label);
	}
	return { labels, lineCount: options.lineCount };
}

/**
 * Lays out the labels of moment markers in one row. Each label lies inside the chart, above its
 * markers and clear of the others. Titles wrap when that shows more of them, and labels that
 * still do not fit merge into a count.
 *
 * @param {Array<{title: string, x: number}>} markers - Ordered by x.
 * @param {{chartWidth: number, fontScale: number}} dimensions
 * @returns {{lineCount: 1|2, labels: Array<{text: string, left: number, width: number}>}}
 */
export function layOutMomentLabels(markers, dimensions) {
	const oneLineLayout = positionLabels(markers, { ...dimensions, lineCount: 1 });
	const twoLineLayout = positionLabels(markers, { ...dimensions, lineCount: 2 });
	const isTruncated = oneLineLayout.labels.some(({ width }) => width === dimensions.chartWidth);
	const hasFewerLabels = oneLineLayout.labels.length < twoLineLayout.labels.length;
	return isTruncated || hasFewerLabels ? twoLineLayout : oneLineLayout;
}
