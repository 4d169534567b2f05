import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SUBJECTS } from '@/constants/subjects';
import { useTheme } from '@/hooks/useTheme';
import { getSubjectLabel } from '@/lib/subjectFormats';

export default function SubjectLabel({
	subject,
	sleepBasis,
	label = getSubjectLabel(subject, sleepBasis),
}) {
	const { getSubjectColors } = useTheme();
	const { icon, color } = SUBJECTS[subject];

	return (
		<View className="shrink flex-row items-center gap-1.5">
			<Icon name={icon} size={17} color={color} />
			<Text variant="label" className="shrink" style={{ color: getSubjectColors(subject).text }}>
				{label}
			</Text>
		</View>
	);
}
