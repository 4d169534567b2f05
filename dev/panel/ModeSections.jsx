import { useState } from 'react';
import { MODE_OPTIONS } from '@/dev/environment/devState';
import PanelChip from '@/dev/panel/PanelChip';
import PanelSection from '@/dev/panel/PanelSection';

const MODE_TITLES = {
	health: 'Health source',
	billing: 'Billing',
	plan: 'Sandbox subscription',
	notifications: 'Notification permission',
	storage: 'Storage',
};

export default function ModeSections({ environment }) {
	const [modes, setModes] = useState(environment.getModes);

	async function selectMode(name, value) {
		await environment.setModes({ [name]: value });
		setModes(environment.getModes());
	}

	return Object.entries(MODE_OPTIONS).map(([name, values]) => (
		<PanelSection key={name} title={MODE_TITLES[name]} role="radiogroup">
			{values.map((value) => (
				<PanelChip
					key={value}
					label={value}
					role="radio"
					isChecked={modes[name] === value}
					onPress={() => selectMode(name, value)}
					testID={`dev-mode-${name}-${value}`}
				/>
			))}
		</PanelSection>
	));
}
