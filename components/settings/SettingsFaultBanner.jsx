import { useSelector } from 'react-redux';

import { Banner } from '@/components/ui/banner';
import { selectSettingsFault } from '@/store/persistenceSlice';

const COPY_BY_FAULT = {
	unreadable: {
		title: 'Some settings could not be read',
		message: 'Defaults are shown in their place for now. Your history is not affected.',
	},
	unsaved: {
		title: 'Your latest changes are not saved',
		message: 'They last until you close Weekdiff. Saving is tried again with your next change.',
	},
};

export default function SettingsFaultBanner() {
	const fault = useSelector(selectSettingsFault);
	return fault === null ? null : <Banner variant="error" {...COPY_BY_FAULT[fault]} />;
}
