import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { countCharacters } from '@/lib/characters';
import { cn } from '@/lib/classNames';

export function FieldError({ message }) {
	useAnnouncement(message);

	if (!message) {
		return null;
	}
	return (
		<Text variant="secondary" role="alert" className="px-1 text-destructive">
			{message}
		</Text>
	);
}

function CharacterCounter({ count, limit }) {
	return (
		<Text
			variant="caption"
			aria-label={`${count} of ${limit} characters`}
			className={cn('px-1', count > limit && 'text-destructive')}
		>
			{count}/{limit}
		</Text>
	);
}

/**
 * A react-hook-form field whose value is a string. `characterLimit` shows a counter of the trimmed
 * value, and does not truncate pasted text: the schema rejects a value that is too long.
 */
export function TextField({
	control,
	name,
	label,
	characterLimit,
	multiline = false,
	className,
	...inputProps
}) {
	const { colors } = useTheme();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name });

	return (
		<View className="gap-2">
			<Text variant="secondary" className="px-1 font-semibold">
				{label}
			</Text>
			<TextInput
				ref={ref}
				aria-label={label}
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
				multiline={multiline}
				textAlignVertical={multiline ? 'top' : 'center'}
				placeholderTextColor={colors.mutedForeground}
				cursorColor={colors.tint}
				className={cn(
					// A line height misaligns the text of a single-line input on iOS.
					'min-h-[52px] rounded-button border border-card bg-card px-4 py-3 font-sans text-[16px] text-foreground outline-none focus:border-tint',
					multiline && 'min-h-36 text-body',
					error && 'border-destructive focus:border-destructive',
					className,
				)}
				{...inputProps}
			/>
			<View className="flex-row gap-2">
				<View className="flex-1">
					<FieldError message={error?.message} />
				</View>
				{characterLimit !== undefined && (
					<CharacterCounter count={countCharacters(value.trim())} limit={characterLimit} />
				)}
			</View>
		</View>
	);
}
