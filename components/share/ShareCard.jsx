import { View } from 'react-native';

import { convertToPoints } from '@/components/share/canvas/pixelStyles';
import DuskTemplate from '@/components/share/templates/DuskTemplate';
import PaperTemplate from '@/components/share/templates/PaperTemplate';
import PosterTemplate from '@/components/share/templates/PosterTemplate';
import ReceiptTemplate from '@/components/share/templates/ReceiptTemplate';
import StoryTemplate from '@/components/share/templates/StoryTemplate';
import TerminalTemplate from '@/components/share/templates/TerminalTemplate';
import { SHARE_TEMPLATES } from '@/constants/shareTemplates';

const TEMPLATE_COMPONENTS = {
	dusk: DuskTemplate,
	paper: PaperTemplate,
	terminal: TerminalTemplate,
	receipt: ReceiptTemplate,
	poster: PosterTemplate,
	story: StoryTemplate,
};

/** Returns the size of a card in points. */
export function getCardSize(templateId) {
	const { width, height } = SHARE_TEMPLATES[templateId].imageSize;
	return { width: convertToPoints(width), height: convertToPoints(height) };
}

/** A card at the size of its image. `collapsable` keeps a native view for `ref` to capture. */
export default function ShareCard({ ref, templateId, content, dates }) {
	const Template = TEMPLATE_COMPONENTS[templateId];

	return (
		<View ref={ref} collapsable={false} style={getCardSize(templateId)}>
			<Template content={content} dates={dates} />
		</View>
	);
}
