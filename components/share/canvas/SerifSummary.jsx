import { View } from 'react-native';

import CanvasText from '@/components/share/canvas/CanvasText';
import { createPixelStyles } from '@/components/share/canvas/pixelStyles';

const REMARK_HEIGHT = 68;

const styles = createPixelStyles({ summary: { gap: 18 } });

/** Keeps each number on the line of the word after it. */
function insertNoBreakSpaces(text) {
	return text.replace(/(\d) /g, '$1\u00A0');
}

/** The summary and its remark, which together stay inside `fit`. */
export default function SerifSummary({ content, size, fit, color, remarkColor = color, style }) {
	const { summary, remark } = content;
	const height = remark ? fit.height - REMARK_HEIGHT : fit.height;

	return (
		<View style={[styles.summary, style]}>
			<CanvasText
				text={insertNoBreakSpaces(summary)}
				font="serif"
				size={size}
				color={color}
				fit={{ ...fit, height }}
			/>
			{remark && <CanvasText text={remark} font="sans" size={38} color={remarkColor} />}
		</View>
	);
}
