import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';

function TopicCard({ icon, title, paragraphs }) {
	return (
		<Card className="gap-2">
			<View className="flex-row items-center gap-2">
				<Icon name={icon} color="tint" />
				<Text variant="strong" role="heading" className="shrink">
					{title}
				</Text>
			</View>
			{paragraphs.map((paragraph) => (
				<Text key={paragraph} variant="secondary">
					{paragraph}
				</Text>
			))}
		</Card>
	);
}

export default function LegalScreen({ title, intro, topics }) {
	return (
		<StackScreen title={title}>
			<ScreenIntro {...intro} />
			{topics.map((topic) => (
				<TopicCard key={topic.title} {...topic} />
			))}
		</StackScreen>
	);
}
