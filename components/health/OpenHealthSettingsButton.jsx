import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { useDependencies } from '@/hooks/useDependencies';

export default function OpenHealthSettingsButton({ label }) {
	const { healthSource } = useDependencies();

	async function openSettings() {
		try {
			await healthSource.openSettings();
		} catch {
			showErrorToast('That app could not be opened from here');
		}
	}

	return <Button variant="secondary" icon="open-outline" label={label} onPress={openSettings} />;
}
