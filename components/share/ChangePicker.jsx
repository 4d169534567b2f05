import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { MAX_CARD_CHANGE_COUNT } from '@/lib/share/cardContent';
import { getSubjectLabel } from '@/lib/subjectFormats';

function getFootnote(changeCount, isFull) {
	if (changeCount === 0) return 'This week has no changes to list, so the card shows its summary.';
	if (isFull && changeCount > MAX_CARD_CHANGE_COUNT) {
		return `A card holds up to ${MAX_CARD_CHANGE_COUNT} changes. Turn one off to choose another.`;
	}
	return 'A change you turn off is counted, but not named.';
}

export default function ChangePicker({ changes, selectedSubjects, disabled, onChange }) {
	const isFull = selectedSubjects.length === MAX_CARD_CHANGE_COUNT;

	function renderChip({ subject, sleepBasis }) {
		const isSelected = selectedSubjects.includes(subject);
		const otherSubjects = selectedSubjects.filter((other) => other !== subject);
		return (
			<Chip
				key={subject}
				label={getSubjectLabel(subject, sleepBasis)}
				isSelected={isSelected}
				disabled={disabled || (isFull && !isSelected)}
				onPress={() => onChange(isSelected ? otherSubjects : [...otherSubjects, subject])}
			/>
		);
	}

	return (
		<>
			<SectionHeading title="On the card" />
			{changes.length > 0 && (
				<View className="flex-row flex-wrap gap-2">{changes.map(renderChip)}</View>
			)}
			<SectionFootnote>{getFootnote(changes.length, isFull)}</SectionFootnote>
		</>
	);
}
