import { View } from 'react-native';

import ChangeCard from '@/components/report/ChangeCard';
import SubjectLabel from '@/components/SubjectLabel';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CHANGE_KINDS } from '@/constants/changeKinds';

const MUTED_VALUE_CLASSES = 'text-label text-muted-foreground';

function RowValue({ previousValue, value, unit }) {
	return (
		<Text variant="label" className="shrink">
			{previousValue ? <Text className={MUTED_VALUE_CLASSES}>{previousValue} → </Text> : null}
			{value}
			{unit ? <Text className={MUTED_VALUE_CLASSES}> {unit}</Text> : null}
		</Text>
	);
}

function RowSection({ label, icon, rows, variant = 'plain', getPressHandler, children }) {
	if (rows.length === 0) {
		return null;
	}
	return (
		<View testID={`section-${label}`} className="gap-2.5">
			<SectionHeading title={label} icon={icon} />
			<ListGroup variant={variant}>
				{rows.map((row) => (
					<ListRow
						key={row.subject}
						label={<SubjectLabel subject={row.subject} label={row.label} />}
						value={variant === 'missing' ? row.value : <RowValue {...row} />}
						description={row.remark}
						onPress={getPressHandler(row.subject)}
					/>
				))}
			</ListGroup>
			{children}
		</View>
	);
}

/** The cards and rows of a report or comparison. Without `onSelectSubject`, none is pressable. */
export default function FindingSections({ sections, onSelectSubject }) {
	const getPressHandler = (subject) => onSelectSubject && (() => onSelectSubject(subject));

	return (
		<>
			{sections.changeGroups.map(({ kind, cards }) => (
				<View key={kind} className="gap-2.5">
					<SectionHeading title={CHANGE_KINDS[kind].label} icon={CHANGE_KINDS[kind].icon} />
					{cards.map((card) => (
						<ChangeCard
							key={card.subject}
							kind={kind}
							card={card}
							onPress={getPressHandler(card.subject)}
						/>
					))}
				</View>
			))}
			<RowSection
				label="No notable change"
				icon="reorder-two-outline"
				rows={sections.unchangedRows}
				getPressHandler={getPressHandler}
			/>
			<RowSection
				label="Not applicable"
				icon="remove-circle-outline"
				rows={sections.notApplicableRows}
				getPressHandler={getPressHandler}
			/>
			<RowSection
				{...CHANGE_KINDS.missing}
				variant="missing"
				rows={sections.missingRows}
				getPressHandler={getPressHandler}
			>
				<SectionFootnote>Missing data is never counted as zero.</SectionFootnote>
			</RowSection>
		</>
	);
}
