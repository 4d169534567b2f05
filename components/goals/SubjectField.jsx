import { useController } from 'react-hook-form';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { SUBJECT_IDS, SUBJECTS } from '@/constants/subjects';
import { cn } from '@/lib/classNames';

const MIN_TILE_WIDTH = 88;

function SubjectTile({ subject, isSelected, isUsed, onPress }) {
	const { fontScale } = useWindowDimensions();
	const { label, icon, color } = SUBJECTS[subject];

	return (
		<Pressable
			role="radio"
			aria-label={isUsed ? `${label}, already has a goal` : label}
			aria-checked={isSelected}
			disabled={isUsed}
			onPress={onPress}
			className={cn(
				'min-h-[76px] grow basis-[30%] items-center justify-center gap-1.5 rounded-button border-2 border-card bg-card py-2 active:opacity-70',
				isSelected && 'border-tint bg-tint-surface',
				isUsed && 'opacity-40',
			)}
			style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
		>
			<Icon name={icon} size={24} color={color} />
			<Text
				variant="secondary"
				className="text-center font-semibold text-foreground max-[359px]:text-caption"
			>
				{label}
			</Text>
		</Pressable>
	);
}

/** The `metric` field of a goal. `usedSubjects` have a goal already and are disabled. */
export default function SubjectField({ control, usedSubjects }) {
	const { field, fieldState } = useController({ control, name: 'metric' });

	return (
		<>
			<SectionHeading title="What is it about?" />
			<View role="radiogroup" aria-label="Subject" className="flex-row flex-wrap gap-2">
				{SUBJECT_IDS.map((subject) => (
					<SubjectTile
						key={subject}
						subject={subject}
						isSelected={subject === field.value}
						isUsed={usedSubjects.includes(subject)}
						onPress={() => field.onChange(subject)}
					/>
				))}
			</View>
			<FieldError message={fieldState.error?.message} />
			{usedSubjects.length > 0 && (
				<SectionFootnote>Dimmed ones already have a goal.</SectionFootnote>
			)}
		</>
	);
}
