import { View } from 'react-native';

import CanvasText from '@/components/share/canvas/CanvasText';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';
import { getSubjectColor } from '@/components/share/canvas/subjectColors';
import Wordmark from '@/components/share/canvas/Wordmark';
import { TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { background, surface, foreground, muted, border, accent } = TEMPLATE_COLORS.terminal;
const FONT_SIZE_BY_CHANGE_COUNT = [92, 80, 72, 68];
const BODY_SIZE = { width: 936, height: 790 };
const HUNK_HEIGHT = 164;
const HUNK_ALPHA_HEX = '1F';

const styles = createPixelStyles({
	card: { flex: 1, backgroundColor: background },
	titleBar: {
		height: 120,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingHorizontal: 72,
		backgroundColor: surface,
	},
	windowControls: { flexDirection: 'row', gap: 18 },
	windowControl: { width: 30, height: 30, borderRadius: 15, backgroundColor: border },
	command: { paddingHorizontal: 72, paddingTop: 56, gap: 8 },
	summary: { flex: 1, justifyContent: 'center', paddingHorizontal: 72, gap: 14 },
	hunk: {
		height: HUNK_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 32,
		paddingHorizontal: 72,
		borderTopWidth: 6,
		borderColor: background,
	},
	hunkText: { flex: 1 },
	hunkTitle: { flexDirection: 'row', justifyContent: 'space-between' },
	prompt: {
		height: 150,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 24,
		paddingHorizontal: 72,
	},
	cursor: { width: 26, height: 48, backgroundColor: accent },
});

function formatCommand(versionNumber) {
	return versionNumber === 1
		? '$ weekdiff init v1'
		: `$ weekdiff v${versionNumber - 1}..v${versionNumber}`;
}

function Hunk({ change: { subject, sign, label, kindLabel, shortText, longText } }) {
	const color = getSubjectColor(subject, 'dark');
	const comment = longText === shortText ? kindLabel : longText;

	return (
		<View style={[styles.hunk, { backgroundColor: `${color}${HUNK_ALPHA_HEX}` }]}>
			<CanvasText text={sign} font="mono" size={72} color={color} />
			<View style={styles.hunkText}>
				<View style={styles.hunkTitle}>
					<CanvasText text={label.toLowerCase()} font="mono" size={44} color={color} />
					<CanvasText text={shortText.toLowerCase()} font="mono" size={44} color={color} />
				</View>
				<CanvasText text={comment.toLowerCase()} font="mono" size={32} color={muted} />
			</View>
		</View>
	);
}

export default function TerminalTemplate({ content, dates }) {
	const { versionNumber, summary, remark, changes } = content;

	return (
		<View style={styles.card}>
			<View style={styles.titleBar}>
				<View style={styles.windowControls}>
					<View style={styles.windowControl} />
					<View style={styles.windowControl} />
					<View style={styles.windowControl} />
				</View>
				<Wordmark color={foreground} size={36} />
			</View>
			<View style={styles.command}>
				<CanvasText text={formatCommand(versionNumber)} font="mono" size={44} color={accent} />
				<CanvasText text={`@@ ${dates} @@`} font="mono" size={34} color={muted} />
			</View>
			<View style={styles.summary}>
				<CanvasText
					text={summary}
					font="mono"
					size={FONT_SIZE_BY_CHANGE_COUNT[changes.length]}
					fit={{ ...BODY_SIZE, height: BODY_SIZE.height - changes.length * HUNK_HEIGHT }}
					color={foreground}
				/>
				{remark && <CanvasText text={`# ${remark}`} font="mono" size={34} color={muted} />}
			</View>
			{changes.map((change) => (
				<Hunk key={change.subject} change={change} />
			))}
			<View style={styles.prompt}>
				<CanvasText text="$" font="mono" size={44} color={accent} />
				<View style={styles.cursor} />
			</View>
		</View>
	);
}
