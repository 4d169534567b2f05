import { Text } from '@/components/ui/text';

// The capture group keeps the letters of "7h 15m" at the odd indexes of the split.
const DURATION_UNIT_PATTERN = /([hm])/;

/** A large number with small units. A headline without `unit` is in words, set in `wordVariant`. */
export default function Headline({ value, unit, numberVariant, wordVariant }) {
	if (unit === null) {
		return <Text variant={wordVariant}>{value}</Text>;
	}
	return (
		<Text variant={numberVariant}>
			{value.split(DURATION_UNIT_PATTERN).map((part, index) =>
				index % 2 === 0 ? (
					part
				) : (
					<Text key={part} variant="unit">
						{part}
					</Text>
				),
			)}
			<Text variant="unit"> {unit}</Text>
		</Text>
	);
}
