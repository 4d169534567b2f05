import { Controller, useForm } from 'react-hook-form';

import AreaCard from '@/components/checkIn/AreaCard';
import ClosedWeekNotice from '@/components/checkIn/ClosedWeekNotice';
import { SectionFootnote } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { AREAS } from '@/constants/subjects';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveCheckInMutation } from '@/store/checkInApi';

function showSaveError({ code }) {
	showErrorToast(
		code === 'check_in_closed'
			? 'This week can no longer be answered'
			: 'The check-in could not be saved. Your choices are still here.',
	);
}

function showSaveResult({ isClosed, savedAreas, rejectedAreas }) {
	if (!isClosed) {
		showSuccessToast('Check-in saved');
	} else if (rejectedAreas.length === 0) {
		showSuccessToast('Check-in saved. The week has closed, so its answers are locked.');
	} else if (savedAreas.length > 0) {
		showSuccessToast('New answers saved. The week has closed, so earlier ones are locked.');
	} else {
		showErrorToast('The week has closed, so earlier answers are locked.');
	}
}

export default function CheckInForm({ checkIn }) {
	const { weekId, startDate, endDate, isClosed, lockedAreas, choices: storedChoices } = checkIn;
	const { haptics } = useDependencies();
	const { formatWeekRange } = useDateFormats();
	const [saveCheckIn] = useSaveCheckInMutation();
	const { control, handleSubmit, formState } = useForm({ defaultValues: storedChoices });
	const discardGuard = useDiscardGuard(formState.isDirty);

	async function submitChoices(values) {
		const editedAreas = AREAS.filter((area) => values[area] !== formState.defaultValues[area]);
		const choices = Object.fromEntries(editedAreas.map((area) => [area, values[area]]));
		const { data: result, error } = await saveCheckIn({ weekId, choices });
		if (error) {
			showSaveError(error);
			return;
		}
		// The answers are stored even if the device cannot play haptics.
		if (result.savedAreas.length > 0) haptics.playLightImpact().catch(() => {});
		showSaveResult(result);
		discardGuard.closeWithoutPrompt();
	}

	function renderAreaCard({ field: { name: area, value, onChange } }) {
		const isLocked = lockedAreas.includes(area);
		const choice = isLocked ? storedChoices[area] : value;
		return <AreaCard area={area} choice={choice} isLocked={isLocked} onChange={onChange} />;
	}

	const saveAction = {
		label: 'Save',
		disabled: !formState.isDirty,
		isLoading: formState.isSubmitting,
		onPress: handleSubmit(submitChoices),
	};

	return (
		<Sheet
			title={formatWeekRange(startDate, endDate)}
			action={saveAction}
			discardGuard={discardGuard}
		>
			{isClosed && <ClosedWeekNotice lockedAreaCount={lockedAreas.length} />}
			{AREAS.map((area) => (
				<Controller key={area} control={control} name={area} render={renderAreaCard} />
			))}
			{!isClosed && (
				<SectionFootnote className="text-center">
					You can edit these until Sunday night.
				</SectionFootnote>
			)}
		</Sheet>
	);
}
