import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import SvgLayer from '@/components/share/canvas/SvgLayer';

const VIEW_BOX_SIZE = { width: 100, height: 100 };

/** Fills its parent with evenly spaced `colors`, from the top left towards the bottom. */
export default function GradientFill({ colors }) {
	const gradientId = useId();

	return (
		<SvgLayer size={VIEW_BOX_SIZE}>
			<Defs>
				<LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
					{colors.map((color, index) => (
						<Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
					))}
				</LinearGradient>
			</Defs>
			<Rect {...VIEW_BOX_SIZE} fill={`url(#${gradientId})`} />
		</SvgLayer>
	);
}
