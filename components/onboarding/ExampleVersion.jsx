import { Fragment } from 'react';
import { View } from 'react-native';

import SubjectLabel from '@/components/SubjectLabel';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { CHANGE_KINDS } from '@/constants/changeKinds';

const EXAMPLE_CHANGES = [
	{ subject: 'mindful_minutes', kind: 'added' },
	{ subject: 'steps', kind: 'increased' },
	{ subject: 'sleep_minutes', kind: 'decreased' },
];

export default function ExampleVersion() {
	return (
		<View
			accessible
			role="img"
			aria-label="Example of a weekly report: mindfulness added, steps increased, sleep decreased."
		>
			<View className="mx-8 h-3 rounded-t-card bg-card opacity-40" />
			<View className="mx-4 h-3.5 rounded-t-card bg-card opacity-70" />
			<Card className="mt-px pb-1">
				<View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
					<Text variant="version">v11 → v12</Text>
					<Text variant="caption">Example</Text>
				</View>
				{EXAMPLE_CHANGES.map(({ subject, kind }, index) => (
					<Fragment key={subject}>
						{index > 0 && <Separator />}
						<View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-3">
							<SubjectLabel subject={subject} />
							<Badge icon={CHANGE_KINDS[kind].icon} label={CHANGE_KINDS[kind].label} />
						</View>
					</Fragment>
				))}
			</Card>
		</View>
	);
}
