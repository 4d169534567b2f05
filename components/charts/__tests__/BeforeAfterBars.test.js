import { screen } from '@testing-library/react-native';

import BeforeAfterBars from '@/components/charts/BeforeAfterBars';
import { renderComponent } from '@/test/renderComponent';

function renderBars(before, after, subject = 'steps') {
	return renderComponent(
		<BeforeAfterBars subject={subject} before={before} after={after} summary="Values by week" />,
	);
}

function getBarHeights() {
	return screen.getAllByTestId('bar').map((bar) => bar.props.style.height);
}

describe('BeforeAfterBars', () => {
	it('scales bars from zero', async () => {
		await renderBars([4000], [8000]);

		expect(getBarHeights()).toEqual([22, 44]);
	});

	it('scales answers to the whole five-point scale', async () => {
		await renderBars([1], [1], 'work');

		expect(getBarHeights()).toEqual([8.8, 8.8]);
	});

	it('draws null as missing and zero as a line', async () => {
		await renderBars([null], [0]);

		expect(screen.getAllByTestId('missing-bar')).toHaveLength(1);
		expect(getBarHeights()).toEqual([2]);
	});
});
