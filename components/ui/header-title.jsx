import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';

export function HeaderTitle(textProps) {
	return (
		<Text
			variant="header"
			role="heading"
			maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
			className="shrink text-center"
			{...textProps}
		/>
	);
}
