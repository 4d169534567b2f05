import fc from 'fast-check';

import { layOutMomentLabels } from '@/lib/patterns/momentLabels';

const DIMENSIONS = { chartWidth: 256, fontScale: 1.3 };

const markersArbitrary = fc
	.array(
		fc.record({
			title: fc.fullUnicodeString({ minLength: 1, maxLength: 60, size: 'max' }),
			x: fc.integer({ min: 10, max: 220 }),
		}),
	)
	.map((markers) => markers.sort((first, second) => first.x - second.x));

function listLabelTexts(positions) {
	const markers = positions.map((x) => ({ title: 'New job', x }));
	return layOutMomentLabels(markers, DIMENSIONS).labels.map(({ text }) => text);
}

function assertForAnyMarkers(assertLabels) {
	fc.assert(
		fc.property(markersArbitrary, (markers) => {
			assertLabels(layOutMomentLabels(markers, DIMENSIONS).labels, markers);
		}),
	);
}

describe('layOutMomentLabels', () => {
	it('keeps titles that fit', () => {
		expect(listLabelTexts([20, 200])).toEqual(['New job', 'New job']);
	});

	it('merges moments of the same week into a count', () => {
		expect(listLabelTexts([100, 100])).toEqual(['2 moments']);
	});

	it('wraps a title that is wider than the chart', () => {
		const markers = [{ title: 'Moved into the little house by the river with everyone', x: 100 }];

		expect(layOutMomentLabels(markers, DIMENSIONS).lineCount).toBe(2);
	});

	it('labels every marker once', () => {
		assertForAnyMarkers((labels, markers) => {
			expect(labels.flatMap((label) => label.markers)).toEqual(markers);
		});
	});

	it('keeps labels inside the chart without overlap', () => {
		assertForAnyMarkers((labels) => {
			const edges = [
				0,
				...labels.flatMap(({ left, width }) => [left, left + width]),
				DIMENSIONS.chartWidth,
			];
			expect(edges).toEqual([...edges].sort((first, second) => first - second));
		});
	});

	it('positions every label above its markers', () => {
		assertForAnyMarkers((labels) => {
			const uncoveredMarkers = labels.flatMap(({ left, width, markers }) =>
				markers.filter(({ x }) => x < left || x > left + width),
			);
			expect(uncoveredMarkers).toEqual([]);
		});
	});
});
