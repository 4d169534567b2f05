import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** `color` is any CSS colour, and defaults to the tint of the theme. */
export default function Logo({ size = 24, color }) {
	const { colors } = useTheme();
	const fill = color ?? colors.tint;

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Rect x={2} y={11} width={5} height={11} rx={2.5} fill={fill} opacity={0.45} />
				<Rect x={9.5} y={11} width={5} height={11} rx={2.5} fill={fill} opacity={0.45} />
				<Rect x={17} y={11} width={5} height={11} rx={2.5} fill={fill} />
				<Rect x={17} y={2} width={5} height={7.5} rx={2.5} fill={fill} />
			</Svg>
		</View>
	);
}
