import { screen } from '@testing-library/react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { renderComponent } from '@/test/renderComponent';

describe('ProgressBar', () => {
	it('exposes its progress as a percentage', async () => {
		await renderComponent(<ProgressBar label="Reading" progress={0.25} />);

		expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
	});
});
