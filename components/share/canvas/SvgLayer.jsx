import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** Stretches SVG `children`, drawn in a view box of `size`, over its parent. */
export default function SvgLayer({ size, children }) {
	return (
		<View style={StyleSheet.absoluteFill}>
			<Svg
				width="100%"
				height="100%"
				viewBox={`0 0 ${size.width} ${size.height}`}
				preserveAspectRatio="none"
			>
				{children}
			</Svg>
		</View>
	);
}
