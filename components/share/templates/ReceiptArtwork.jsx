import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { convertToPoints, createPixelStyles } from '@/components/share/canvas/pixelStyles';
import SvgLayer from '@/components/share/canvas/SvgLayer';
import { TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { background, foreground, muted } = TEMPLATE_COLORS.receipt;
const DOT_DIAMETER = 5;
const DOT_PITCH = 14;
const NOTCH_COUNT = 22;
const NOTCH_PATH = `M0 0${' l1 1 l1 -1'.repeat(NOTCH_COUNT)} Z`;
/** Alternating bar and gap widths. The barcode is decorative and encodes nothing. */
const BARCODE_WIDTHS = [2, 1, 1, 2, 3, 1, 1, 1, 2, 3, 1, 1, 4, 1, 1, 2, 2, 1, 1, 3, 3, 2, 1, 1];

const styles = createPixelStyles({
	dottedLine: { height: DOT_DIAMETER },
	edge: { position: 'absolute', left: 0, right: 0, height: 18 },
	// The overlap of one pixel hides the antialiased seam.
	top: { top: -1 },
	bottom: { bottom: -1 },
	barcode: { width: 460, height: 72, alignSelf: 'center' },
});

export function DottedLine({ style }) {
	const radius = convertToPoints(DOT_DIAMETER / 2);

	return (
		<View style={[styles.dottedLine, style]}>
			<Svg width="100%" height="100%">
				<Line
					x1={radius}
					y1={radius}
					x2="100%"
					y2={radius}
					stroke={muted}
					strokeWidth={radius * 2}
					strokeLinecap="round"
					strokeDasharray={[0.01, convertToPoints(DOT_PITCH)]}
				/>
			</Svg>
		</View>
	);
}

/** Draws notches over the `top` or `bottom` edge of its parent. */
export function SerratedEdge({ side }) {
	const transform = side === 'bottom' ? 'translate(0 1) scale(1 -1)' : undefined;

	return (
		<View style={[styles.edge, styles[side]]}>
			<SvgLayer size={{ width: NOTCH_COUNT * 2, height: 1 }}>
				<Path d={NOTCH_PATH} fill={background} transform={transform} />
			</SvgLayer>
		</View>
	);
}

export function Barcode() {
	return (
		<View style={styles.barcode}>
			<SvgLayer size={{ width: 115, height: 18 }}>
				<Path d="M0 9 H115" stroke={foreground} strokeWidth={18} strokeDasharray={BARCODE_WIDTHS} />
			</SvgLayer>
		</View>
	);
}
