import { View } from 'react-native';

import SubjectLabel from '@/components/SubjectLabel';

/** A `SubjectLabel` with `children` at the end of its row, or below it at large text sizes. */
export default function SubjectRow({ subject, sleepBasis, children }) {
	return (
		<View className="min-h-[26px] flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1">
			<SubjectLabel subject={subject} sleepBasis={sleepBasis} />
			{children}
		</View>
	);
}
