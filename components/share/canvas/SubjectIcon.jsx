import Ionicons from '@expo/vector-icons/Ionicons';

import { convertToPoints } from '@/components/share/canvas/pixelStyles';
import { SUBJECTS } from '@/constants/subjects';

export default function SubjectIcon({ subject, size, color }) {
	return (
		<Ionicons
			name={SUBJECTS[subject].icon}
			size={convertToPoints(size)}
			color={color}
			allowFontScaling={false}
		/>
	);
}
