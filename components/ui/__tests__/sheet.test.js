import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';

import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showSuccessToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createTestDependencies } from '@/test/createTestDependencies';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

const SHEET_URL = '/moment-form';

function GuardedSheet() {
	const { control, formState } = useForm({ defaultValues: { title: '' } });
	const discardGuard = useDiscardGuard(formState.isDirty);

	function saveForm() {
		showSuccessToast('Saved');
		discardGuard.closeWithoutPrompt();
	}

	return (
		<Sheet title="Form" action={{ label: 'Save', onPress: saveForm }} discardGuard={discardGuard}>
			<TextField control={control} name="title" label="Title" />
		</Sheet>
	);
}

async function renderAt(url) {
	const dependencies = createTestDependencies();
	await markOnboarded(dependencies);
	await renderApp(dependencies, { url, routeOverrides: { 'moment-form': GuardedSheet } });
}

async function openSheet() {
	await renderAt('/moments');
	act(() => router.push(SHEET_URL));
	await flushUpdates();
}

async function openEditedSheet() {
	await openSheet();
	fireEvent.changeText(screen.getByLabelText('Title'), 'New job');
	await flushUpdates();
}

async function pressButton(name) {
	fireEvent.press(screen.getByRole('button', { name }));
	await flushUpdates();
}

describe('Sheet', () => {
	it('closes to the previous screen without unsaved input', async () => {
		await openSheet();

		await pressButton('Close');

		expect(screen).toHavePathname('/moments');
	});

	it('closes to the Changelog after a deep link', async () => {
		await renderAt(SHEET_URL);

		await pressButton('Close');

		expect(screen).toHavePathname('/');
	});

	it('closes to the Changelog when it is the only route', async () => {
		await renderAt('/moments');
		act(() => router.replace(SHEET_URL));
		await flushUpdates();

		await pressButton('Close');

		expect(screen).toHavePathname('/');
	});

	it('prompts on Close with unsaved input', async () => {
		await openEditedSheet();

		await pressButton('Close');

		expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
	});

	it('prompts on back navigation with unsaved input', async () => {
		await openEditedSheet();

		act(() => router.back());
		await flushUpdates();

		expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
	});

	it('keeps the input after Keep editing', async () => {
		await openEditedSheet();

		await pressButton('Close');
		await pressButton('Keep editing');

		expect(screen.queryByText('Discard changes?')).toBeNull();
		expect(screen.getByLabelText('Title')).toHaveDisplayValue('New job');
	});

	it('closes after Discard', async () => {
		await openEditedSheet();

		await pressButton('Close');
		await pressButton('Discard');

		expect(screen).toHavePathname('/moments');
	});

	it('closes without a prompt after a save', async () => {
		await openEditedSheet();

		await pressButton('Save');

		expect(screen).toHavePathname('/moments');
	});

	it('leaves its toast visible after it closes', async () => {
		await openEditedSheet();

		await pressButton('Save');

		expect(screen.getByText('Saved')).toBeOnTheScreen();
	});
});
