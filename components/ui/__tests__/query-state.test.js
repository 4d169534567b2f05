import { fireEvent, screen } from '@testing-library/react-native';

import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { renderComponent } from '@/test/renderComponent';

function renderQuery(query) {
	return renderComponent(
		<QueryState query={query} errorViews={{ locked: <Text>Locked</Text> }}>
			{(data) => <Text>Data: {String(data)}</Text>}
		</QueryState>,
	);
}

describe('QueryState', () => {
	it('renders the skeleton before the first result', async () => {
		await renderQuery({ isFetching: true });

		expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
	});

	it('keeps the content during a refetch', async () => {
		await renderQuery({ data: 12, isFetching: true });

		expect(screen.getByText('Data: 12')).toBeOnTheScreen();
	});

	it('treats null as a result', async () => {
		await renderQuery({ data: null });

		expect(screen.getByText('Data: null')).toBeOnTheScreen();
	});

	it('refetches on Try again', async () => {
		const refetch = jest.fn();
		await renderQuery({ error: { code: 'unexpected' }, refetch });

		fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

		expect(refetch).toHaveBeenCalledTimes(1);
	});

	it('replaces stale content with the view of the error code', async () => {
		await renderQuery({ data: 12, error: { code: 'locked' } });

		expect(screen.getByText('Locked')).toBeOnTheScreen();
		expect(screen.queryByText('Data: 12')).toBeNull();
	});
});
