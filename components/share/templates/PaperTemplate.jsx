import { View } from 'react-native';

import CanvasText from '@/components/share/canvas/CanvasText';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';
import SerifSummary from '@/components/share/canvas/SerifSummary';
import { getSubjectColor } from '@/components/share/canvas/subjectColors';
import SubjectIcon from '@/components/share/canvas/SubjectIcon';
import Wordmark from '@/components/share/canvas/Wordmark';
import { TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { background, foreground, muted, border } = TEMPLATE_COLORS.paper;
const FONT_SIZE_BY_CHANGE_COUNT = [116, 96, 84, 76];
const BODY_SIZE = { width: 904, height: 770 };
const ENTRY_HEIGHT = 156;

const styles = createPixelStyles({
	card: {
		flex: 1,
		paddingHorizontal: 88,
		paddingTop: 76,
		paddingBottom: 52,
		backgroundColor: background,
	},
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingBottom: 26,
	},
	doubleRule: { height: 15, borderTopWidth: 7, borderBottomWidth: 2, borderColor: foreground },
	title: { marginTop: 48, marginBottom: -14 },
	summary: { flex: 1, justifyContent: 'center' },
	entry: {
		height: ENTRY_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 32,
		borderTopWidth: 3,
		borderColor: border,
	},
	entryText: { flex: 1, gap: 6 },
	closingRule: { marginBottom: 36, borderTopWidth: 3, borderColor: border },
});

function ReleaseEntry({ change: { subject, label, kindLabel, longText } }) {
	const color = getSubjectColor(subject, 'light');

	return (
		<View style={styles.entry}>
			<View style={styles.entryText}>
				<CanvasText text={`${label} · ${kindLabel}`} font="overline" size={28} color={color} />
				<CanvasText text={longText} font="sans" size={38} color={foreground} />
			</View>
			<SubjectIcon subject={subject} size={60} color={color} />
		</View>
	);
}

export default function PaperTemplate({ content, dates }) {
	const { versionNumber, changes } = content;

	return (
		<View style={styles.card}>
			<View style={styles.header}>
				<Wordmark color={foreground} />
				<CanvasText text="Release notes" font="overline" size={28} color={muted} />
			</View>
			<View style={styles.doubleRule} />
			<CanvasText
				text={`Version ${versionNumber}`}
				font="serif"
				size={148}
				color={foreground}
				style={styles.title}
			/>
			<CanvasText text={dates} font="sans" size={38} color={muted} />
			<SerifSummary
				content={content}
				size={FONT_SIZE_BY_CHANGE_COUNT[changes.length]}
				fit={{ ...BODY_SIZE, height: BODY_SIZE.height - changes.length * ENTRY_HEIGHT }}
				color={foreground}
				remarkColor={muted}
				style={styles.summary}
			/>
			{changes.map((change) => (
				<ReleaseEntry key={change.subject} change={change} />
			))}
			{changes.length === 0 && <View style={styles.closingRule} />}
		</View>
	);
}
