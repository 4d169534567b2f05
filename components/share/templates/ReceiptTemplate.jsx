import { View } from 'react-native';

import CanvasText from '@/components/share/canvas/CanvasText';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';
import Wordmark from '@/components/share/canvas/Wordmark';
import { Barcode, DottedLine, SerratedEdge } from '@/components/share/templates/ReceiptArtwork';
import { TEMPLATE_COLORS } from '@/constants/shareTemplates';

const { background, surface, foreground, muted } = TEMPLATE_COLORS.receipt;
const SUMMARY_SIZE = { width: 656, height: 250 };

const styles = createPixelStyles({
	card: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: background },
	slip: {
		width: 768,
		minHeight: 1060,
		paddingHorizontal: 56,
		paddingVertical: 76,
		gap: 32,
		backgroundColor: surface,
	},
	header: { alignItems: 'center', gap: 6 },
	version: { marginTop: 12 },
	centered: { textAlign: 'center' },
	summary: { flexGrow: 1, justifyContent: 'center', gap: 14 },
	items: { gap: 14 },
	item: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
	leader: { flex: 1, marginBottom: 12 },
	total: { paddingTop: 24, borderTopWidth: 4, borderColor: foreground },
});

function LineItem({ label, value, color = foreground }) {
	return (
		<View style={styles.item}>
			<CanvasText text={label.toUpperCase()} font="mono" size={34} color={color} />
			<DottedLine style={styles.leader} />
			<CanvasText text={value} font="mono" size={34} color={color} />
		</View>
	);
}

export default function ReceiptTemplate({ content, dates }) {
	const { versionNumber, summary, remark, changes, totalChangeCount } = content;
	const omittedCount = totalChangeCount - changes.length;

	return (
		<View style={styles.card}>
			<View style={styles.slip}>
				<SerratedEdge side="top" />
				<View style={styles.header}>
					<Wordmark color={foreground} size={60} />
					<CanvasText
						text={`VERSION ${versionNumber}`}
						font="mono"
						size={34}
						color={foreground}
						style={styles.version}
					/>
					<CanvasText text={dates} font="mono" size={28} color={muted} style={styles.centered} />
				</View>
				<DottedLine />
				<View style={styles.summary}>
					<CanvasText
						text={summary}
						font="mono"
						size={60}
						fit={SUMMARY_SIZE}
						color={foreground}
						style={styles.centered}
					/>
					{remark && (
						<CanvasText text={remark} font="mono" size={28} color={muted} style={styles.centered} />
					)}
				</View>
				<DottedLine />
				{changes.length > 0 && (
					<>
						<View style={styles.items}>
							{changes.map(({ subject, label, shortText }) => (
								<LineItem key={subject} label={label} value={shortText} />
							))}
							{omittedCount > 0 && (
								<LineItem label="Other" value={String(omittedCount)} color={muted} />
							)}
						</View>
						<View style={styles.total}>
							<LineItem
								label={versionNumber === 1 ? 'Total recorded' : 'Total changes'}
								value={String(totalChangeCount)}
							/>
						</View>
					</>
				)}
				<Barcode />
				<SerratedEdge side="bottom" />
			</View>
		</View>
	);
}
