import { screen } from '@testing-library/react-native';

import BeforeAfterBars from '@/components/charts/BeforeAfterBars';
import { renderComponent } from '@/test/renderComponent';

function renderBars(before, after) {
	return renderComponent(
		<BeforeAfterBars subject="steps" before={before} after={after} summary="Steps by week" />,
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

	it('draws null as missing and zero as a line', async () => {
		await renderBars([null], [0]);

		expect(screen.getAllByTestId('missing-bar')).toHaveLength(1);
		expect(getBarHeights()).toEqual([2]);
	});
});
