import { View } from 'react-native';

import ShareCard, { getCardSize } from '@/components/share/ShareCard';
import { SHARE_TEMPLATES } from '@/constants/shareTemplates';
import { useSharePreviewSize } from '@/hooks/useSharePreviewSize';
import { formatSpokenCard } from '@/lib/share/cardContent';

const OFFSCREEN_STYLE = { position: 'absolute', top: 0, left: -5000, pointerEvents: 'none' };

/**
 * Renders the card twice with the same layout: scaled and rounded for display, and off screen for
 * `captureRef`, where no transform or corner radius can reach the image.
 */
export default function SharePreview({ captureRef, ...cardProps }) {
	const { templateId, content } = cardProps;
	const previewSize = useSharePreviewSize(templateId);
	const cardSize = getCardSize(templateId);

	return (
		<View className="items-center">
			<View
				accessible
				role="img"
				aria-label={`${SHARE_TEMPLATES[templateId].label} card. ${formatSpokenCard(content)}`}
				className="items-center justify-center overflow-hidden rounded-card"
				style={previewSize}
			>
				<View
					aria-hidden
					style={[cardSize, { transform: [{ scale: previewSize.width / cardSize.width }] }]}
				>
					<ShareCard {...cardProps} />
				</View>
				<View className="absolute inset-0 rounded-card border border-foreground/10" />
			</View>
			<View aria-hidden testID="share-capture" style={OFFSCREEN_STYLE}>
				<ShareCard ref={captureRef} {...cardProps} />
			</View>
		</View>
	);
}
