import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { settingsSchema } from '@/schemas/settings';
import { selectSettings } from '@/store/settingsSlice';

const reminderSchema = settingsSchema.pick({
	reminderDay: true,
	reminderTime: true,
	reminderNotify: true,
});

/** Returns a react-hook-form form over the stored reminder settings. */
export function useReminderForm() {
	const { reminderDay, reminderTime, reminderNotify } = useSelector(selectSettings);
	return useForm({
		defaultValues: { reminderDay, reminderTime, reminderNotify },
		resolver: standardSchemaResolver(reminderSchema),
	});
}
