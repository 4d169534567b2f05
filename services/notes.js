import { deleteNote, listNotes, upsertNotes } from '@/db/notes';
import { noteSchema } from '@/schemas/note';
import { getAccessibleVersion } from '@/services/versionAccess';

/** Returns a version with the `text` of its note, which is empty without one. */
export function getNote(context, weekId) {
	return context.database.runQueries(async (connection) => {
		const version = await getAccessibleVersion(context, connection, weekId);
		const [note] = await listNotes(connection, weekId, weekId);
		return { ...version, text: note?.text ?? '' };
	});
}

/** Replaces the note of a version. A blank `text` removes it. */
export async function saveNote(context, { weekId, text }) {
	const note = noteSchema.parse({ text });
	await context.database.runTransaction(async (connection) => {
		await getAccessibleVersion(context, connection, weekId);
		if (note.text === '') {
			await deleteNote(connection, weekId);
		} else {
			const updatedAt = context.clock.getNow().toISOString();
			await upsertNotes(connection, [{ weekId, text: note.text, updatedAt }]);
		}
	});
}
