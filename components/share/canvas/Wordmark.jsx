import { View } from 'react-native';

import Logo from '@/components/Logo';
import CanvasText from '@/components/share/canvas/CanvasText';
import { convertToPoints, createPixelStyles } from '@/components/share/canvas/pixelStyles';

const LOGO_SIZE_RATIO = 1.2;

const styles = createPixelStyles({
	wordmark: { flexDirection: 'row', alignItems: 'center', gap: 16 },
});

export default function Wordmark({ color, size = 40 }) {
	return (
		<View style={styles.wordmark}>
			<Logo size={convertToPoints(size * LOGO_SIZE_RATIO)} color={color} />
			<CanvasText text="Weekdiff" font="semibold" size={size} color={color} />
		</View>
	);
}
