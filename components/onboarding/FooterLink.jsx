import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';

export default function FooterLink({ label, href }) {
	return (
		<Pressable
			role="link"
			onPress={() => router.push(href)}
			className="min-h-11 justify-center px-3 active:opacity-50"
		>
			<Text variant="secondary" className="underline">
				{label}
			</Text>
		</Pressable>
	);
}
