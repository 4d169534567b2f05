import { format } from 'date-fns/format';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import ModeSections from '@/dev/panel/ModeSections';
import PanelChip from '@/dev/panel/PanelChip';
import { PANEL_COLORS } from '@/dev/panel/panelColors';
import PanelSection from '@/dev/panel/PanelSection';
import { SCENARIOS } from '@/dev/scenarios/scenarios';
import { getWeekId } from '@/lib/weeks';

export default function DevPanel({ environment, onRelaunch, onClose }) {
	const { clock, notifications } = environment.dependencies;

	function emitTap(target) {
		onClose();
		notifications.emitTap({ target, weekId: getWeekId(clock.getNow()) });
	}

	return (
		<View style={[StyleSheet.absoluteFill, styles.backdrop]} testID="dev-panel">
			<Pressable accessible={false} onPress={onClose} style={styles.dismissArea} />
			<View style={styles.sheet}>
				<View style={styles.header}>
					<View style={styles.headerText}>
						<Text role="heading" style={styles.title}>
							Developer panel
						</Text>
						<Text style={styles.time}>
							{format(clock.getNow(), "EEE d MMM yyyy, HH:mm · 'W'II")}
						</Text>
					</View>
					<PanelChip label="Close" onPress={onClose} />
				</View>
				<ScrollView contentContainerStyle={styles.sections}>
					<PanelSection title="App">
						<PanelChip label="Advance one week" onPress={() => onRelaunch({ advanceWeeks: 1 })} />
						<PanelChip label="Relaunch" onPress={() => onRelaunch({})} />
					</PanelSection>
					<PanelSection title="Load a scenario (erases the dev data)">
						{Object.entries(SCENARIOS).map(([scenario, { label }]) => (
							<PanelChip key={scenario} label={label} onPress={() => onRelaunch({ scenario })} />
						))}
					</PanelSection>
					<PanelSection title={`Notifications (${notifications.getSchedule().length} scheduled)`}>
						<PanelChip label="Tap report" onPress={() => emitTap('report')} />
						<PanelChip label="Tap reminder" onPress={() => emitTap('check_in')} />
					</PanelSection>
					<ModeSections environment={environment} />
				</ScrollView>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	backdrop: { backgroundColor: PANEL_COLORS.backdrop },
	dismissArea: { flex: 1 },
	sheet: {
		maxHeight: '85%',
		borderTopLeftRadius: 20,
		borderTopRightRadius: 20,
		backgroundColor: PANEL_COLORS.background,
	},
	header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
	headerText: { flex: 1, gap: 2 },
	title: { fontSize: 18, fontWeight: '600', color: PANEL_COLORS.text },
	time: { fontSize: 13, color: PANEL_COLORS.mutedText },
	// The bottom padding exceeds the home indicator and Android's three-button navigation bar.
	sections: { gap: 18, paddingHorizontal: 16, paddingBottom: 64 },
});
