import { sum } from 'simple-statistics';

import { formatCount } from '@/lib/textFormats';

const LABEL_GAP = 4;
const LABEL_PADDING = 8;
const MAX_LABEL_WIDTH_RATIO = 0.7;

/** Slightly above the average advance of the character's class in the caption font. */
function estimateCharacterWidth(character) {
	if (/[ fijlrt.,']/.test(character)) return 4;
	if (/[mwMW]/.test(character)) return 11;
	if (/[a-z]/.test(character)) return 7.2;
	return character < '\u1100' ? 8.5 : 15;
}

/** `markers` are ordered by x. The label starts above the first, unless `maxRight` prevents it. */
function createLabel(markers, maxRight, { chartWidth, fontScale }) {
	const text = markers.length === 1 ? markers[0].title : formatCount(markers.length, 'moment');
	const textWidth = sum([...text].map(estimateCharacterWidth)) * fontScale;
	const markerSpan = markers.at(-1).x - markers[0].x;
	const contentWidth = Math.max(
		Math.min(textWidth, chartWidth * MAX_LABEL_WIDTH_RATIO),
		markerSpan,
	);
	const width = Math.min(Math.ceil(contentWidth) + 2 * LABEL_PADDING, chartWidth);
	const left = Math.min(Math.max(0, markers[0].x - LABEL_PADDING), maxRight - width);
	return { text, left, width, markers };
}

function coversMarkers({ left, width, markers }) {
	return left >= 0 && left + width >= markers.at(-1).x + LABEL_PADDING / 2;
}

/**
 * Lays out the labels of moment markers in one row. Each label lies inside the chart, above its
 * markers and clear of the others. Labels that cannot all fit merge into a count.
 *
 * @param {Array<{title: string, x: number}>} markers - Ordered by x.
 * @param {{chartWidth: number, fontScale: number}} dimensions
 * @returns {Array<{text: string, left: number, width: number, markers: object[]}>} Ordered by x.
 */
export function layOutMomentLabels(markers, dimensions) {
	const labels = [];
	const getMaxRight = () =>
		labels.length > 0 ? labels[0].left - LABEL_GAP : dimensions.chartWidth;

	for (const marker of [...markers].reverse()) {
		let label = createLabel([marker], getMaxRight(), dimensions);
		while (labels.length > 0 && !coversMarkers(label)) {
			const mergedMarkers = [...label.markers, ...labels.shift().markers];
			label = createLabel(mergedMarkers, getMaxRight(), dimensions);
		}
		labels.unshift(label);
	}
	return labels;
}
