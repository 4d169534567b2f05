import { Text } from '@/components/ui/text';

/** Chart labels have fixed positions. The sentence and the spoken summary carry the same facts. */
export const MAX_CHART_FONT_SCALE = 1.3;

export default function ChartLabel(textProps) {
	return (
		<Text
			variant="caption"
			numberOfLines={1}
			maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
			{...textProps}
		/>
	);
}
