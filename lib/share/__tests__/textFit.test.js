import { computeFittingFontSize } from '@/lib/share/textFit';

const CONSTRAINTS = {
	width: 100,
	height: 100,
	maxFontSize: 40,
	characterWidthRatio: 0.5,
	lineHeightRatio: 1,
};

describe('computeFittingFontSize', () => {
	it('returns maxFontSize for text that fits', () => {
		expect(computeFittingFontSize('aaaaa bbbbb', CONSTRAINTS)).toBe(40);
	});

	it('shrinks until the wrapped lines fit the height', () => {
		expect(computeFittingFontSize('aaaaa bbbbb ccccc', CONSTRAINTS)).toBe(33);
	});

	it('shrinks until the longest word fits the width', () => {
		expect(computeFittingFontSize('aaaaaaaaaa', CONSTRAINTS)).toBe(20);
	});

	it('shrinks until the text fits maxLineCount', () => {
		expect(computeFittingFontSize('aaaa bbbbb', { ...CONSTRAINTS, maxLineCount: 1 })).toBe(20);
	});
});
