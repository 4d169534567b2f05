import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const WIDTH = 330;
const HEIGHT = 44;

/** Each path is two lines of word-length segments. */
const LINE_PATHS = [
	'M11 11h20m15 0h42m15 0h30m15 0h24m15 0h48m15 0h8m15 0h44 M11 33h52m15 0h18m15 0h38m15 0h34',
	'M11 11h46m15 0h38m15 0h54m15 0h16m15 0h34m15 0h22 M11 33h24m15 0h50m15 0h20',
	'M11 11h22m15 0h28m15 0h10m15 0h56m15 0h26m15 0h14m15 0h58 M11 33h36m15 0h26m15 0h44m15 0h60',
];

// Translucent strokes of increasing width add up to a soft edge. Unlike an SVG blur filter, they
// need no offscreen bitmap, and every platform draws them alike.
const STROKE_WIDTHS = [4, 6, 8, 10, 12, 14, 16, 18, 21];
const STROKE_OPACITY = 0.035;

/** A placeholder that resembles blurred text. Any integer `seed` selects one of its shapes. */
export default function BlurredLines({ seed }) {
	const { colors } = useTheme();

	return (
		<View aria-hidden className="pointer-events-none -mx-1.5">
			<Svg
				width="100%"
				height={HEIGHT}
				viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
				preserveAspectRatio="none"
			>
				{STROKE_WIDTHS.map((strokeWidth) => (
					<Path
						key={strokeWidth}
						d={LINE_PATHS[seed % LINE_PATHS.length]}
						fill="none"
						stroke={colors.mutedForeground}
						strokeLinecap="round"
						strokeOpacity={STROKE_OPACITY}
						strokeWidth={strokeWidth}
					/>
				))}
			</Svg>
		</View>
	);
}
