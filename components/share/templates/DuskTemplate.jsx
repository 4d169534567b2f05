import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import CanvasText from '@/components/share/canvas/CanvasText';
import GradientFill from '@/components/share/canvas/GradientFill';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';
import SerifSummary from '@/components/share/canvas/SerifSummary';
import SubjectIcon from '@/components/share/canvas/SubjectIcon';
import SvgLayer from '@/components/share/canvas/SvgLayer';
import Wordmark from '@/components/share/canvas/Wordmark';
import { SHARE_TEMPLATES, TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { gradient, foreground, muted, border, accent } = TEMPLATE_COLORS.dusk;
const FONT_SIZE_BY_CHANGE_COUNT = [128, 120, 106, 100];
const BODY_SIZE = { width: 920, height: 900 };
const ROW_HEIGHT = 136;
const HALO_RADII = [520, 410, 300];

const styles = createPixelStyles({
	card: { flex: 1, padding: 80 },
	header: { flexDirection: 'row', alignItems: 'center', gap: 32 },
	dates: { flex: 1, textAlign: 'right' },
	summary: { flex: 1, paddingTop: 52 },
	row: {
		height: ROW_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 26,
		borderTopWidth: 3,
		borderColor: border,
	},
	label: { flex: 1 },
	footer: { paddingTop: 36 },
});

function Sunset() {
	return (
		<SvgLayer size={SHARE_TEMPLATES.dusk.imageSize}>
			{HALO_RADII.map((radius) => (
				<Circle key={radius} cx={860} cy={1350} r={radius} fill={accent} fillOpacity={0.14} />
			))}
			<Circle cx={860} cy={1350} r={190} fill={accent} />
		</SvgLayer>
	);
}

function RuledChange({ change: { subject, label, shortText } }) {
	return (
		<View style={styles.row}>
			<SubjectIcon subject={subject} size={54} color={foreground} />
			<CanvasText text={label} font="sans" size={48} color={foreground} style={styles.label} />
			<CanvasText text={shortText} font="semibold" size={48} color={foreground} />
		</View>
	);
}

export default function DuskTemplate({ content, dates }) {
	const { versionNumber, changes } = content;

	return (
		<View style={styles.card}>
			<GradientFill colors={gradient} />
			{changes.length === 0 && <Sunset />}
			<View style={styles.header}>
				<CanvasText text={`v${versionNumber}`} font="mono" size={68} color={foreground} />
				<CanvasText text={dates} font="sans" size={40} color={muted} style={styles.dates} />
			</View>
			<SerifSummary
				content={content}
				size={FONT_SIZE_BY_CHANGE_COUNT[changes.length]}
				fit={{ ...BODY_SIZE, height: BODY_SIZE.height - changes.length * ROW_HEIGHT }}
				color={foreground}
				remarkColor={muted}
				style={styles.summary}
			/>
			{changes.map((change) => (
				<RuledChange key={change.subject} change={change} />
			))}
			<View style={styles.footer}>
				<Wordmark color={foreground} />
			</View>
		</View>
	);
}
