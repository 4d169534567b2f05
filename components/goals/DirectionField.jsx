import { useController, useWatch } from 'react-hook-form';

import { ListGroup, RadioRow } from '@/components/ui/list';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { getGoalTitle } from '@/lib/goalFormats';

const DIRECTIONS = [
	{ direction: 'up', label: 'Up', icon: 'arrow-up' },
	{ direction: 'hold', label: 'Hold', icon: 'reorder-two' },
	{ direction: 'down', label: 'Down', icon: 'arrow-down' },
];

/** The `direction` field of a goal. Once a subject is chosen, each option is the goal's title. */
export default function DirectionField({ control }) {
	const { field } = useController({ control, name: 'direction' });
	const metric = useWatch({ control, name: 'metric' });

	return (
		<>
			<SectionHeading title="Which direction?" />
			<ListGroup role="radiogroup" aria-label="Direction">
				{DIRECTIONS.map(({ direction, label, icon }) => (
					<RadioRow
						key={direction}
						icon={icon}
						label={metric ? getGoalTitle({ metric, direction }) : label}
						isSelected={direction === field.value}
						onPress={() => field.onChange(direction)}
					/>
				))}
			</ListGroup>
			<SectionFootnote>
				Every Monday, your last 4 weeks are compared with the 4 before. A difference of under 5%
				counts as steady.
			</SectionFootnote>
		</>
	);
}
