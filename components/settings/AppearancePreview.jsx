import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { THEME_COLORS } from '@/constants/theme';

const WIDTH = 72;
const HEIGHT = 64;

/** Draws the part of a miniature report that starts at `x`. */
function MiniatureReport({ scheme, x, width }) {
	const colors = THEME_COLORS[scheme];

	return (
		<Svg width={width} height={HEIGHT} viewBox={`${x} 0 ${width} ${HEIGHT}`}>
			<Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
			<Rect x={8} y={9} width={50} height={4} rx={2} fill={colors.foreground} />
			<Rect x={8} y={16} width={36} height={4} rx={2} fill={colors.foreground} />
			<Rect x={8} y={26} width={56} height={30} rx={6} fill={colors.card} />
			<Rect x={14} y={33} width={14} height={4} rx={2} fill={colors.stepsChart} />
			<Rect x={14} y={45} width={18} height={4} rx={2} fill={colors.mutedForeground} />
			<Rect x={40} y={41} width={4} height={9} rx={2} fill={colors.mutedChart} />
			<Rect x={47} y={39} width={4} height={11} rx={2} fill={colors.mutedChart} />
			<Rect x={54} y={32} width={4} height={18} rx={2} fill={colors.stepsChart} />
		</Svg>
	);
}

/** A thumbnail of `appearance`. That of `system` is half light and half dark. */
export default function AppearancePreview({ appearance }) {
	const schemes = appearance === 'system' ? ['light', 'dark'] : [appearance];
	const partWidth = WIDTH / schemes.length;

	return (
		<View aria-hidden className="flex-row overflow-hidden rounded-xl border border-border">
			{schemes.map((scheme, index) => (
				<MiniatureReport key={scheme} scheme={scheme} x={index * partWidth} width={partWidth} />
			))}
		</View>
	);
}
