import MomentFindingCard from '@/components/moments/MomentFindingCard';
import SubjectLabel from '@/components/SubjectLabel';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionFootnote } from '@/components/ui/section';

/** Lists every subject: changed ones, then unchanged ones, then those without enough data. */
export default function MomentFindings({ findings }) {
	const comparableFindings = findings.filter(({ isComparable }) => isComparable);
	const incomparableFindings = findings.filter(({ isComparable }) => !isComparable);
	const orderedFindings = [
		...comparableFindings.filter(({ kind }) => kind !== null),
		...comparableFindings.filter(({ kind }) => kind === null),
	];

	return (
		<>
			{orderedFindings.map((finding) => (
				<MomentFindingCard key={finding.subject} finding={finding} />
			))}
			{comparableFindings.length > 0 && (
				<SectionFootnote>
					Sleep and steps are daily averages; the rest are weekly. Health data counts as changed
					when it moves by 15% and more than it usually varies. An answer counts when its average
					moves two steps.
				</SectionFootnote>
			)}
			{incomparableFindings.length > 0 && (
				<>
					<ListGroup variant="missing">
						{incomparableFindings.map(({ subject, sleepBasis }) => (
							<ListRow
								key={subject}
								testID={`moment-finding-${subject}`}
								label={<SubjectLabel subject={subject} sleepBasis={sleepBasis} />}
								value="Not enough data"
							/>
						))}
					</ListGroup>
					<SectionFootnote>
						A comparison needs 2 weeks with data on each side. Missing data is never counted as
						zero.
					</SectionFootnote>
				</>
			)}
		</>
	);
}
