import { useWindowDimensions, View } from 'react-native';

import BeforeAfterBars from '@/components/charts/BeforeAfterBars';
import { describeWeeklyValues } from '@/lib/beforeAfter';

const MIN_TEXT_WIDTH = 120;

/** Shows `children` beside the weekly bars, or above them at large text sizes. */
export default function BeforeAfterRow({ beforeAfter, children }) {
	const { fontScale } = useWindowDimensions();
	const { subject, before, after } = beforeAfter;

	return (
		<View className="flex-row flex-wrap items-end gap-2">
			<View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
				{children}
			</View>
			<BeforeAfterBars
				subject={subject}
				before={before.values}
				after={after.values}
				summary={describeWeeklyValues(beforeAfter)}
			/>
		</View>
	);
}
