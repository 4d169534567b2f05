import { StyleSheet, Text, TouchableOpacity } from 'react-native';
import { PANEL_COLORS } from '@/dev/panel/panelColors';

export default function PanelChip({ label, role = 'button', isChecked, ...props }) {
	return (
		<TouchableOpacity
			role={role}
			aria-checked={isChecked}
			hitSlop={4}
			style={[styles.chip, isChecked && styles.checkedChip]}
			{...props}
		>
			<Text style={styles.label}>{label}</Text>
		</TouchableOpacity>
	);
}

const styles = StyleSheet.create({
	chip: {
		minHeight: 36,
		justifyContent: 'center',
		paddingHorizontal: 12,
		borderRadius: 10,
		backgroundColor: PANEL_COLORS.chip,
	},
	checkedChip: { backgroundColor: PANEL_COLORS.selectedChip },
	label: { fontSize: 14, fontWeight: '500', color: PANEL_COLORS.text },
});
