import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';

/** A low-emphasis link to the route `href`. Other props go to its `Text`. */
export function TextLink({ label, href, ...textProps }) {
	return (
		<Pressable
			role="link"
			onPress={() => router.push(href)}
			className="min-h-11 justify-center px-3 active:opacity-50"
		>
			<Text variant="secondary" className="underline" {...textProps}>
				{label}
			</Text>
		</Pressable>
	);
}
