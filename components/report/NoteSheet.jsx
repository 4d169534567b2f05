import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { SectionFootnote } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useVersionDates } from '@/hooks/useVersionDates';
import { MAX_NOTE_LENGTH, noteSchema } from '@/schemas/note';
import { useSaveNoteMutation } from '@/store/notesApi';

export default function NoteSheet({ note }) {
	const dates = useVersionDates(note);
	const [saveNote] = useSaveNoteMutation();
	const { control, handleSubmit, formState } = useForm({
		resolver: standardSchemaResolver(noteSchema),
		mode: 'onChange',
		values: { text: note.text },
		resetOptions: { keepDirtyValues: true },
	});
	const discardGuard = useDiscardGuard(formState.isDirty);

	async function submitNote({ text }) {
		if (text !== note.text) {
			const { error } = await saveNote({ weekId: note.weekId, text });
			if (error) {
				showErrorToast('The note could not be saved. Your text is still here.');
				return;
			}
			showSuccessToast(text === '' ? 'Note removed' : 'Note saved');
		}
		discardGuard.closeWithoutPrompt();
	}

	return (
		<Sheet
			title={`Note on v${note.versionNumber}`}
			action={{
				label: 'Save',
				isLoading: formState.isSubmitting,
				onPress: handleSubmit(submitNote),
			}}
			discardGuard={discardGuard}
		>
			<TextField
				control={control}
				name="text"
				label={`Note for ${dates}`}
				placeholder="What would you like to remember about this week?"
				multiline
				autoFocus
				characterLimit={MAX_NOTE_LENGTH}

				className="max-h-56"
			/>
			<SectionFootnote>
				A note never affects a report and never appears on a share card.
				{note.text !== '' && ' Clear the text to remove it.'}
			</SectionFootnote>
		</Sheet>
	);
}
