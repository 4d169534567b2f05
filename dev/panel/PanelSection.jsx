import { StyleSheet, Text, View } from 'react-native';
import { PANEL_COLORS } from '@/dev/panel/panelColors';

export default function PanelSection({ title, role = 'group', children }) {
	return (
		<View style={styles.section}>
			<Text style={styles.title}>{title}</Text>
			<View role={role} aria-label={title} style={styles.chips}>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 8 },
	title: { fontSize: 13, fontWeight: '600', color: PANEL_COLORS.mutedText },
	chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
