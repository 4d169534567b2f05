import { View } from 'react-native';

import CanvasText from '@/components/share/canvas/CanvasText';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';
import SerifSummary from '@/components/share/canvas/SerifSummary';
import { getPosterBackground } from '@/components/share/canvas/subjectColors';
import SubjectIcon from '@/components/share/canvas/SubjectIcon';
import Wordmark from '@/components/share/canvas/Wordmark';
import { TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { foreground } = TEMPLATE_COLORS.poster;
const FIGURE_SIZE = { width: 936, height: 500, maxLineCount: 1 };
const SUMMARY_SIZE = { width: 936, height: 230 };

const styles = createPixelStyles({
	card: { flex: 1, padding: 72 },
	header: { flexDirection: 'row', alignItems: 'center', gap: 40 },
	version: { flex: 1, textAlign: 'right' },
	hero: { flex: 1, justifyContent: 'center' },
	subject: { flexDirection: 'row', alignItems: 'center', gap: 20 },
	// The margin keeps a figure of wide glyphs on one line.
	figure: { marginRight: -72 },
	columns: { flexDirection: 'row', gap: 40, marginTop: 44 },
	column: { flex: 1, paddingTop: 22, borderTopWidth: 6, borderColor: foreground },
});

function Figure({ text }) {
	return (
		<CanvasText
			text={text}
			font="figure"
			size={390}
			fit={FIGURE_SIZE}
			color={foreground}
			style={styles.figure}
		/>
	);
}

function LeadingChange({ change: { subject, label, figure, figureCaption } }) {
	return (
		<>
			<View style={styles.subject}>
				<SubjectIcon subject={subject} size={68} color={foreground} />
				<CanvasText text={label} font="semibold" size={64} color={foreground} />
			</View>
			<Figure text={figure} />
			<CanvasText text={figureCaption} font="semibold" size={44} color={foreground} />
		</>
	);
}

export default function PosterTemplate({ content, dates }) {
	const [leadingChange, ...otherChanges] = content.changes;
	const version = `v${content.versionNumber}`;

	return (
		<View style={[styles.card, { backgroundColor: getPosterBackground(content.changes) }]}>
			<View style={styles.header}>
				<Wordmark color={foreground} />
				<CanvasText
					text={leadingChange ? `${version} · ${dates}` : dates}
					font="sans"
					size={34}
					color={foreground}
					style={styles.version}
				/>
			</View>
			<View style={styles.hero}>
				{leadingChange ? <LeadingChange change={leadingChange} /> : <Figure text={version} />}
			</View>
			<SerifSummary
				content={content}
				size={leadingChange ? 60 : 92}
				fit={SUMMARY_SIZE}
				color={foreground}
			/>
			{otherChanges.length > 0 && (
				<View style={styles.columns}>
					{otherChanges.map(({ subject, label, shortText }) => (
						<View key={subject} style={styles.column}>
							<CanvasText text={label} font="sans" size={36} color={foreground} />
							<CanvasText text={shortText} font="semibold" size={50} color={foreground} />
						</View>
					))}
				</View>
			)}
		</View>
	);
}
