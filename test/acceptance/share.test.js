import { fireEvent, screen, within } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';

import { seedMoments, seedNotes } from '@/dev/scenarios/seedData';
import { pressButton, pressElement } from '@/test/interactions';
import { flushUpdates, renderApp } from '@/test/renderApp';
import { createInstall } from '@/test/reportHelpers';

const USUAL_WEEK = { steps: 6000, sleep: 420, workouts: [30, 30], mindful: [50] };
const CHANGED_WEEK = { steps: 9600, sleep: 336, workouts: [30, 30, 30], mindful: [65] };
const TEMPLATE_LABELS = ['Dusk', 'Paper', 'Terminal', 'Receipt', 'Poster', 'Story'];
const FAILURE_MESSAGE = 'The image could not be shared. Try again.';
const HIDDEN = { includeHiddenElements: true };

async function renderShare({ url = '/share/2026-W53', isPaid, storageMode = 'working' } = {}) {
	const weeks = [...Array(5).fill(USUAL_WEEK), CHANGED_WEEK];
	const { dependencies, context, storage } = await createInstall({ weeks, isPaid });
	await seedNotes(context, [{ text: 'Private note', weekOffset: -1 }]);
	await seedMoments(context, [{ title: 'Private moment', weekOffset: -1, dayIndex: 0 }]);
	const captureImage = jest.spyOn(dependencies.viewCapture, 'captureImage');
	const shareImageFile = jest.spyOn(dependencies.files, 'shareImageFile');
	storage.setMode(storageMode);
	await renderApp(dependencies, { url });
	return { captureImage, shareImageFile, storage };
}

const getChip = (name) => screen.getByRole('checkbox', { name });
const toggleChange = (name) => pressElement(getChip(name));
const selectTemplate = (name) => pressElement(screen.getByRole('radio', { name }));
const getCapturedCard = () => screen.getByTestId('share-capture', HIDDEN);

describe('the card', () => {
	it('opens from a report with its summary', async () => {
		await renderShare({ url: '/report/2026-W53' });
		await pressButton('Share');

		expect(
			screen.getByRole('img', { name: /^Dusk card. You walked 3,600 more/ }),
		).toBeOnTheScreen();
	});

	it('starts with the three largest changes', async () => {
		await renderShare();

		expect(getCapturedCard()).toHaveTextContent(/Steps↑ 60%.*Workouts↑ 50%.*Mindfulness↑ 30%/);
	});

	it('accepts a fourth change only in place of another', async () => {
		await renderShare();
		expect(getChip('Sleep')).toBeDisabled();

		await toggleChange('Workouts');
		await toggleChange('Sleep');

		expect(getCapturedCard()).toHaveTextContent(/Sleep↓ 20%/);
	});

	it('counts the changes when all are deselected', async () => {
		await renderShare();
		await toggleChange('Steps');
		await toggleChange('Workouts');
		await toggleChange('Mindfulness');

		expect(getCapturedCard()).toHaveTextContent(/4 things changed this week\./);
	});

	it('offers no changes in a quiet week', async () => {
		await renderShare({ url: '/share/2026-W52' });

		expect(getCapturedCard()).toHaveTextContent(/Nothing notable changed this week\./);
		expect(screen.queryByRole('checkbox')).toBeNull();
	});
});

describe.each(TEMPLATE_LABELS)('the template %s', (label) => {
	beforeEach(async () => {
		await renderShare({ isPaid: true });
		await selectTemplate(label);
	});

	it('omits a deselected subject, the note and the moment', async () => {
		await toggleChange('Steps');

		expect(getCapturedCard()).toHaveTextContent(/You did 1 more workout.*3 other things changed/);
		expect(getCapturedCard()).not.toHaveTextContent(/step|private/i);
	});

	it('ignores the font scale', () => {
		const texts = within(getCapturedCard()).getAllByText(/./, HIDDEN);

		expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);
	});
});

describe('sharing', () => {
	it.each([
		['Dusk', 1350],
		['Story', 1920],
	])('captures %s from a view of 1080 × %i device pixels', async (label, height) => {
		const { captureImage } = await renderShare({ isPaid: true });
		await selectTemplate(label);
		await pressButton('Share image');

		const [viewRef, imageSize] = captureImage.mock.lastCall;
		expect(imageSize).toEqual({ width: 1080, height });
		expect(viewRef.current.props).toMatchObject({
			collapsable: false,
			style: { width: 1080 / PixelRatio.get(), height: height / PixelRatio.get() },
		});
	});

	it('opens the share sheet once on a double tap', async () => {
		const { shareImageFile } = await renderShare();
		fireEvent.press(screen.getByRole('button', { name: 'Share image' }));
		await pressButton('Share image');

		expect(shareImageFile.mock.calls).toEqual([
			[{ fileName: 'weekdiff-v6-dusk.png', sourceUri: 'file:///capture.png' }],
		]);
	});

	it('shows no message when the share sheet is dismissed', async () => {
		await renderShare();
		await pressButton('Share image');

		expect(screen.queryByRole('alert')).toBeNull();
		expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
	});

	it.each(['captureImage', 'shareImageFile'])('shows a message when %s rejects', async (name) => {
		const spies = await renderShare();
		spies[name].mockRejectedValueOnce(new Error('Injected failure'));
		await pressButton('Share image');

		expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
	});

	it('shows no message when the screen closes during a capture', async () => {
		const { captureImage } = await renderShare();
		let rejectCapture;
		captureImage.mockReturnValueOnce(new Promise((_, reject) => (rejectCapture = reject)));
		await pressButton('Share image');
		await pressButton('Close');
		rejectCapture(new Error('The view is unmounted'));
		await flushUpdates();

		expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
	});

	it('shares a previewed locked template after a purchase', async () => {
		const { shareImageFile } = await renderShare();
		await selectTemplate('Poster, locked');
		expect(screen.getByRole('img', { name: /^Poster card/ })).toBeOnTheScreen();

		await pressButton('Unlock all templates');
		await pressButton('Purchase');
		await pressButton('Share image');

		expect(shareImageFile.mock.lastCall[0].fileName).toBe('weekdiff-v6-poster.png');
	});
});

describe('an unavailable version', () => {
	it.each([
		['/share/2026-W49', 'This version is locked'],
		['/share/unknown', 'This version does not exist'],
	])('shows no card at %s', async (url, expectedTitle) => {
		await renderShare({ url });

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Share image' })).toBeNull();
	});

	it('loads on a retry after a failed read', async () => {
		const { storage } = await renderShare({ storageMode: 'failing' });
		storage.setMode('working');
		await pressButton('Try again');

		expect(screen.getByRole('heading', { name: 'Share version 6' })).toBeOnTheScreen();
	});
});
