import { act, fireEvent, screen } from '@testing-library/react-native';

import { showErrorToast, showSuccessToast, ToastHost } from '@/components/ui/toast';
import { renderComponent } from '@/test/renderComponent';

describe('ToastHost', () => {
	it('replaces a toast with the next one', async () => {
		await renderComponent(<ToastHost />);

		act(() => showSuccessToast('Saved'));
		act(() => showErrorToast('Not saved'));

		expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
	});

	it.each(['press', 'pressOut'])('dismisses a toast on %s', async (eventName) => {
		await renderComponent(<ToastHost />);
		act(() => showErrorToast('Not saved'));

		fireEvent(screen.getByText('Not saved'), eventName);

		expect(screen.queryByText('Not saved')).toBeNull();
	});

	it('unmounts a toast after its duration', async () => {
		await renderComponent(<ToastHost />);

		act(() => showSuccessToast('Saved'));
		await act(() => jest.advanceTimersByTimeAsync(4000));

		expect(screen.queryByText('Saved')).toBeNull();
	});
});
