import { screen } from 'expo-router/testing-library';

import { MOMENT_TITLE, renderMoments } from '@/test/acceptance/momentFixtures';
import { getCard } from '@/test/cardActions';
import { enterText, pressButton, selectOption } from '@/test/interactions';

describe('moment form', () => {
	it('preselects the date of the injected clock', async () => {
		const { clock } = await renderMoments();
		clock.advanceDays(1);

		await pressButton('Add a moment');

		expect(screen.getByRole('radio', { name: 'Today, Jan 9, 2027' })).toBeChecked();
	});

	it('saves a date of another year', async () => {
		await renderMoments();
		await pressButton('Add a moment');
		await enterText('Title', MOMENT_TITLE);

		await pressButton('January 2027, choose a year');
		await selectOption('2019');
		await selectOption('Jan 31, 2019');
		await pressButton('Save');

		expect(getCard(MOMENT_TITLE).getByText('Jan 31, 2019')).toBeOnTheScreen();
	});

	it.each([
		['Give this moment a title.', '   '],
		['Use 60 characters or fewer.', '🎉'.repeat(61)],
	])('shows the error "%s"', async (message, title) => {
		await renderMoments({ url: '/moment-form' });

		await enterText('Title', title);
		await pressButton('Save');

		expect(screen.getByText(message)).toBeOnTheScreen();
	});

	it('updates the detail after an edit', async () => {
		await renderMoments({ weekOffset: -5 });
		await pressButton(MOMENT_TITLE);
		await pressButton('Edit');

		await enterText('Title', '転職 🎉');
		await selectOption('Nov 2, 2026');
		await pressButton('Save');

		expect(screen.getByRole('heading', { name: '転職 🎉' })).toBeOnTheScreen();
		expect(screen.getByText('Nov 2, 2026 · v2')).toBeOnTheScreen();
	});

	it('keeps the input after a failed save', async () => {
		const context = await renderMoments({ weekOffset: -5 });
		await pressButton(MOMENT_TITLE);
		await pressButton('Edit');
		await enterText('Title', 'Changed teams');
		context.setStorageMode('failing');

		await pressButton('Save');

		expect(
			screen.getByText('The moment could not be saved. Your text is still here.'),
		).toBeOnTheScreen();
		expect(screen.getByLabelText('Title')).toHaveDisplayValue('Changed teams');
	});

	it('asks before discarding input', async () => {
		await renderMoments();
		await pressButton('Add a moment');
		await enterText('Title', MOMENT_TITLE);

		await pressButton('Close');

		expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
	});
});
