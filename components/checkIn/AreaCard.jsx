import { Pressable, View } from 'react-native';

import AnswerScale from '@/components/checkIn/AnswerScale';
import SubjectLabel from '@/components/SubjectLabel';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SUBJECTS } from '@/constants/subjects';
import { useTheme } from '@/hooks/useTheme';
import { NOT_APPLICABLE } from '@/lib/checkInChoices';
import { cn } from '@/lib/classNames';

function NotApplicableOption({ area, isSelected, onPress }) {
	const { colors, getSubjectColors } = useTheme();

	return (
		<Pressable
			role="radio"
			aria-label={`${SUBJECTS[area].label}: Not applicable`}
			aria-checked={isSelected}
			onPress={onPress}
			className="min-h-11 justify-center active:opacity-60"
		>
			<View
				className="rounded-full px-2.5 py-[5px]"
				style={{ backgroundColor: isSelected ? getSubjectColors(area).text : colors.border }}
			>
				<Text
					variant="caption"
					className={cn('text-foreground/70', isSelected && 'font-semibold text-background')}
				>
					Not applicable
				</Text>
			</View>
		</Pressable>
	);
}

/** Pressing the selected choice again clears it, which calls `onChange(null)`. */
export default function AreaCard({ area, choice, isLocked, onChange }) {
	const { question } = SUBJECTS[area];
	const isNotApplicable = choice === NOT_APPLICABLE;

	function toggleChoice(pressedChoice) {
		onChange(pressedChoice === choice ? null : pressedChoice);
	}

	return (
		<Card role="radiogroup" aria-label={question} className="pt-2">
			<View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
				<SubjectLabel subject={area} />
				{isLocked ? (
					<Badge icon="lock-closed" label={isNotApplicable ? 'Not applicable' : 'Locked'} />
				) : (
					<NotApplicableOption
						area={area}
						isSelected={isNotApplicable}
						onPress={() => toggleChoice(NOT_APPLICABLE)}
					/>
				)}
			</View>
			<Text variant="cardTitle" role="heading" className="mb-3">
				{question}
			</Text>
			<AnswerScale area={area} choice={choice} isLocked={isLocked} onPressChoice={toggleChoice} />
		</Card>
	);
}
