import { screen } from 'expo-router/testing-library';

import { listNotes } from '@/db/notes';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { enterText, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks } from '@/test/usualWeeks';

const ADD_LABEL = 'Add a note to this version';
const FIELD_LABEL = 'Note for Dec 28 – Jan 3';

async function openNoteSheet(existingText) {
	const notes = existingText ? [{ text: existingText, weekOffset: -1 }] : [];
	const context = await createOnboardedContext({ weeks: listUsualWeeks(2), notes });
	await renderApp(context, { url: '/report/2026-W53' });
	await pressButton(existingText ? /Edit note/ : ADD_LABEL);
	return context;
}

async function saveText(text) {
	await enterText(FIELD_LABEL, text);
	await pressButton('Save');
}

function listStoredNotes({ database }) {
	return database.runQueries((connection) => listNotes(connection, '2026-W01', '2027-W01'));
}

describe('note sheet', () => {
	it('shows a saved note on its report', async () => {
		await openNoteSheet();

		await saveText('Had a cold.');

		expect(screen).toHavePathname('/report/2026-W53');
		expect(screen.getByText('Had a cold.')).toBeOnTheScreen();
	});

	it('opens with the saved text', async () => {
		await openNoteSheet('Had a cold.');
		await saveText('Had the flu.');

		await pressButton(/Edit note/);

		expect(screen.getByDisplayValue('Had the flu.')).toBeOnTheScreen();
	});

	it('replaces the note with the trimmed text', async () => {
		const context = await openNoteSheet('Had a cold.');

		await saveText('  Had the flu.\n');

		expect(await listStoredNotes(context)).toMatchObject([{ text: 'Had the flu.' }]);
	});

	it('removes the note when its text is cleared', async () => {
		await openNoteSheet('Had a cold.');

		await saveText(' ');

		expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
	});

	it('accepts 500 characters, counting an emoji once', async () => {
		const context = await openNoteSheet();

		await saveText('🙂'.repeat(500));

		expect(await listStoredNotes(context)).toHaveLength(1);
	});

	it('rejects 501 characters', async () => {
		const context = await openNoteSheet();

		await saveText('a'.repeat(501));

		expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
		expect(await listStoredNotes(context)).toEqual([]);
	});

	it('keeps the text when the save fails', async () => {
		const context = await openNoteSheet();
		context.setStorageMode('failing');

		await saveText('Had a cold.');

		expect(screen.getByText(/^The note could not be saved/)).toBeOnTheScreen();
		expect(screen.getByDisplayValue('Had a cold.')).toBeOnTheScreen();
	});

	it('asks before discarding typed text', async () => {
		await openNoteSheet();
		await enterText(FIELD_LABEL, 'Had a cold.');

		await pressButton('Close');

		expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
	});

	it.each([
		['2026-W49', 'This version is locked'],
		['2020-W01', 'This version does not exist'],
	])('opens a deep link to %s with the title %p', async (weekId, expectedTitle) => {
		const context = await createOnboardedContext({ weeks: listUsualWeeks(8) });

		await renderApp(context, { url: `/note/${weekId}` });

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
	});
});
