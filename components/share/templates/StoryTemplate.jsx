import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import CanvasText from '@/components/share/canvas/CanvasText';
import GradientFill from '@/components/share/canvas/GradientFill';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';
import SerifSummary from '@/components/share/canvas/SerifSummary';
import { getSubjectColor } from '@/components/share/canvas/subjectColors';
import SubjectIcon from '@/components/share/canvas/SubjectIcon';
import SvgLayer from '@/components/share/canvas/SvgLayer';
import Wordmark from '@/components/share/canvas/Wordmark';
import { SHARE_TEMPLATES, TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { gradient, surface, foreground, muted, border } = TEMPLATE_COLORS.story;
const FONT_SIZE_BY_CHANGE_COUNT = [156, 140, 116, 108];
const BODY_SIZE = { width: 904, height: 1200 };
const TILE_HEIGHT = 232;
const TILE_GAP = 24;
const FIGURE_SIZE = { width: 660, height: 110, maxLineCount: 1 };
const RING_RADII = [220, 380, 540, 700, 860];

const styles = createPixelStyles({
	// Story viewers draw their own controls over the vertical padding.
	card: { flex: 1, paddingHorizontal: 88, paddingTop: 210, paddingBottom: 190 },
	header: { flexDirection: 'row', alignItems: 'center', gap: 28 },
	version: {
		paddingHorizontal: 32,
		paddingVertical: 10,
		borderRadius: 44,
		backgroundColor: foreground,
	},
	fill: { flex: 1 },
	summary: { flex: 1, justifyContent: 'center' },
	tile: {
		height: TILE_HEIGHT,
		marginBottom: TILE_GAP,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 36,
		paddingHorizontal: 40,
		borderRadius: 48,
		borderWidth: 2,
		borderColor: border,
		backgroundColor: surface,
	},
	icon: {
		width: 124,
		height: 124,
		borderRadius: 62,
		alignItems: 'center',
		justifyContent: 'center',
	},
	figure: { marginVertical: -6 },
	footer: { alignItems: 'center', paddingTop: 32 },
});

function ChangeTile({ change: { subject, label, figure, figureCaption } }) {
	const color = getSubjectColor(subject, 'dark');

	return (
		<View style={styles.tile}>
			<View style={[styles.icon, { backgroundColor: color }]}>
				<SubjectIcon subject={subject} size={64} color={gradient.at(-1)} />
			</View>
			<View style={styles.fill}>
				<CanvasText text={label} font="semibold" size={38} color={color} />
				<CanvasText
					text={figure}
					font="figure"
					size={80}
					fit={FIGURE_SIZE}
					color={foreground}
					style={styles.figure}
				/>
				<CanvasText text={figureCaption} font="sans" size={34} color={muted} />
			</View>
		</View>
	);
}

export default function StoryTemplate({ content, dates }) {
	const { versionNumber, changes } = content;
	const tilesHeight = changes.length * (TILE_HEIGHT + TILE_GAP);

	return (
		<View style={styles.card}>
			<GradientFill colors={gradient} />
			<SvgLayer size={SHARE_TEMPLATES.story.imageSize}>
				{RING_RADII.map((radius) => (
					<Circle key={radius} cx={1040} cy={60} r={radius} fill={foreground} fillOpacity={0.025} />
				))}
			</SvgLayer>
			<View style={styles.header}>
				<View style={styles.version}>
					<CanvasText text={`v${versionNumber}`} font="mono" size={50} color={gradient.at(-1)} />
				</View>
				<CanvasText text={dates} font="sans" size={42} color={foreground} style={styles.fill} />
			</View>
			<SerifSummary
				content={content}
				size={FONT_SIZE_BY_CHANGE_COUNT[changes.length]}
				fit={{ ...BODY_SIZE, height: BODY_SIZE.height - tilesHeight }}
				color={foreground}
				remarkColor={muted}
				style={styles.summary}
			/>
			{changes.map((change) => (
				<ChangeTile key={change.subject} change={change} />
			))}
			<View style={styles.footer}>
				<Wordmark color={foreground} size={46} />
			</View>
		</View>
	);
}
