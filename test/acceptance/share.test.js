import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createOnboardedContext } from '@/test/createOnboardedContext';
import { rejectNextCall } from '@/test/faultInjection';
import { pressButton, pressCheckbox, selectOption } from '@/test/interactions';
import { flushUpdates, renderApp } from '@/test/renderApp';

const BASELINE_WEEK = { steps: 6000, sleep: 420, workouts: [30, 30], mindful: [50] };
const CHANGED_WEEK = { steps: 9600, sleep: 336, workouts: [30, 30, 30], mindful: [65] };
const TEMPLATE_LABELS = ['Dusk', 'Paper', 'Terminal', 'Receipt', 'Poster', 'Story'];
const FAILURE_MESSAGE = 'The image could not be shared. Try again.';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderShare({ url = '/share/2026-W53', plan, storageMode = 'working' } = {}) {
	const context = await createOnboardedContext({
		weeks: [...Array(5).fill(BASELINE_WEEK), CHANGED_WEEK],
		notes: [{ text: 'Private note', weekOffset: -1 }],
		moments: [{ title: 'Private moment', weekOffset: -1, dayIndex: 0 }],
		plan,
	});
	context.setStorageMode(storageMode);
	await renderApp(context, { url });
	return context;
}

const getCapturedCard = () => screen.getByTestId('share-capture', INCLUDE_HIDDEN);

describe('the card', () => {
	it('opens from a report with its summary', async () => {
		await renderShare({ url: '/report/2026-W53' });
		await pressButton('Share');

		expect(
			screen.getByRole('img', { name: /^Dusk card. You walked 3,600 more/ }),
		).toBeOnTheScreen();
	});

	it.each([
		[-80, 'Paper'],
		[80, 'Dusk'],
	])('after a swipe of %d points from the first template, is %s', async (translationX, label) => {
		await renderShare();

		act(() => fireGestureHandler(getByGestureTestId('template-swipe'), [{ translationX }]));
		await flushUpdates();

		expect(screen.getByRole('img', { name: new RegExp(`^${label} card`) })).toBeOnTheScreen();
	});

	it('starts with the three largest changes', async () => {
		await renderShare();

		expect(getCapturedCard()).toHaveTextContent(/Steps↑ 60%.*Workouts↑ 50%.*Mindfulness↑ 30%/);
	});

	it('accepts a fourth change only in place of another', async () => {
		await renderShare();
		expect(screen.getByRole('checkbox', { name: 'Sleep' })).toBeDisabled();

		await pressCheckbox('Workouts');
		await pressCheckbox('Sleep');

		expect(getCapturedCard()).toHaveTextContent(/Sleep↓ 20%/);
	});

	it('counts the changes when all are deselected', async () => {
		await renderShare();
		await pressCheckbox('Steps');
		await pressCheckbox('Workouts');
		await pressCheckbox('Mindfulness');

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
		await renderShare({ plan: 'yearly' });
		await selectOption(label);
	});

	it('omits a deselected subject, the note and the moment', async () => {
		await pressCheckbox('Steps');

		expect(getCapturedCard()).toHaveTextContent(/You did 1 more workout.*3 other things changed/);
		expect(getCapturedCard()).not.toHaveTextContent(/step|private/i);
	});

	it('ignores the font scale', () => {
		const texts = within(getCapturedCard()).getAllByText(/./, INCLUDE_HIDDEN);

		expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);
	});
});

describe('sharing', () => {
	it.each([
		['Dusk', 1350],
		['Story', 1920],
	])('captures %s from a view of 1080 × %i device pixels', async (label, height) => {
		const { viewCapture } = await renderShare({ plan: 'yearly' });
		const captureImage = jest.spyOn(viewCapture, 'captureImage');
		await selectOption(label);
		await pressButton('Share image');

		const [viewRef, imageSize] = captureImage.mock.lastCall;
		expect(imageSize).toEqual({ width: 1080, height });
		expect(viewRef.current.props).toMatchObject({
			collapsable: false,
			style: { width: 1080 / PixelRatio.get(), height: height / PixelRatio.get() },
		});
	});

	it('opens the share sheet once on a double tap', async () => {
		const { files } = await renderShare();
		const shareImageFile = jest.spyOn(files, 'shareImageFile');
		fireEvent.press(screen.getByRole('button', { name: 'Share image' }));
		await pressButton('Share image');

		expect(shareImageFile.mock.calls).toEqual([
			[{ fileName: 'weekdiff-v6-dusk.png', sourceUri: 'file:///capture.png' }],
		]);
	});

	it('shows no message when the share sheet is dismissed', async () => {
		const { files } = await renderShare();
		await pressButton('Share image');

		expect(files.getGeneratedFiles()).toHaveLength(1);
		expect(screen.queryByRole('alert')).toBeNull();
		expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
	});

	it.each([
		['viewCapture', 'captureImage'],
		['files', 'shareImageFile'],
	])('shows a message when %s.%s rejects', async (dependencyName, methodName) => {
		const context = await renderShare();
		rejectNextCall(context[dependencyName], methodName);
		await pressButton('Share image');

		expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
	});

	it('shows no message when the screen closes during a capture', async () => {
		const { viewCapture } = await renderShare();
		const captureImage = jest.spyOn(viewCapture, 'captureImage');
		let rejectCapture;
		captureImage.mockReturnValueOnce(new Promise((_, reject) => (rejectCapture = reject)));
		await pressButton('Share image');
		await pressButton('Close');
		rejectCapture(new Error('The view is unmounted'));
		await flushUpdates();

		expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
	});

	it('shares a previewed locked template after a purchase', async () => {
		const { files } = await renderShare();
		const shareImageFile = jest.spyOn(files, 'shareImageFile');
		await selectOption('Poster, locked');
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
		const context = await renderShare({ storageMode: 'failing' });
		context.setStorageMode('working');
		await pressButton('Try again');

		expect(screen.getByRole('heading', { name: 'Share version 6' })).toBeOnTheScreen();
	});
});
