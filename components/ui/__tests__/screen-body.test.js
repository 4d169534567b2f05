import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { renderComponent } from '@/test/renderComponent';

async function renderWithFontScale(fontScale) {
	Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
	await renderComponent(<ScreenBody footer={<Text>Continue</Text>} />);
}

function queryScrollingFooter() {
	return within(screen.UNSAFE_getByType(ScrollView)).queryByText('Continue');
}

describe('ScreenBody', () => {
	it('pins the footer at the default text size', async () => {
		await renderWithFontScale(1);

		expect(screen.getByText('Continue')).toBeOnTheScreen();
		expect(queryScrollingFooter()).toBeNull();
	});

	it('scrolls the footer with the content at twice the text size', async () => {
		await renderWithFontScale(2);

		expect(queryScrollingFooter()).toBeOnTheScreen();
	});
});
