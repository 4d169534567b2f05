import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import CalendarPicker from '@/components/calendar/CalendarPicker';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { FieldError, TextField } from '@/components/ui/text-field';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useDependencies } from '@/hooks/useDependencies';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getLocalDate } from '@/lib/weeks';
import { MAX_TITLE_LENGTH, momentSchema } from '@/schemas/moment';
import { useSaveMomentMutation } from '@/store/momentsApi';

function DateField({ control, today }) {
	const { field, fieldState } = useController({ control, name: 'date' });

	function selectDate(date) {
		Keyboard.dismiss();
		field.onChange(date);
	}

	return (
		<>
			<SectionHeading title="Date" className="mt-0" />
			<FieldError message={fieldState.error?.message} />
			<CalendarPicker value={field.value} today={today} onChange={selectDate} />
		</>
	);
}

/** Edits `moment`, or adds a moment without one. */
export default function MomentFormSheet({ title, moment }) {
	const { clock } = useDependencies();
	const today = getLocalDate(clock.getNow());
	const { control, formState, handleSubmit } = useForm({
		resolver: standardSchemaResolver(momentSchema),
		defaultValues: { title: moment?.title ?? '', date: moment?.date ?? today },
	});
	const discardGuard = useDiscardGuard(formState.isDirty);
	const [saveMoment] = useSaveMomentMutation();

	async function submitMoment(values) {
		const { error } = await saveMoment({ id: moment?.id, ...values });
		if (error) {
			showErrorToast('The moment could not be saved. Your text is still here.');
			return;
		}
		showSuccessToast('Moment saved');
		discardGuard.closeWithoutPrompt();
	}

	const saveAction = {
		label: 'Save',
		isLoading: formState.isSubmitting,
		onPress: handleSubmit(submitMoment),
	};
	return (
		<Sheet title={title} action={saveAction} discardGuard={discardGuard}>
			<TextField
				control={control}
				name="title"
				label="Title"
				placeholder="What happened?"
				returnKeyType="done"
				autoFocus={!moment}
				characterLimit={MAX_TITLE_LENGTH}
			/>
			<DateField control={control} today={today} />
			<SectionFootnote>
				Weekdiff compares the 4 weeks before this moment with the 4 weeks after, starting with its
				own week.
			</SectionFootnote>
		</Sheet>
	);
}
