import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FieldError, TextField } from '@/components/ui/text-field';
import { renderComponent } from '@/test/renderComponent';

function TitleField({ title }) {
	const { control } = useForm({ defaultValues: { title } });
	return <TextField control={control} name="title" label="Title" characterLimit={60} />;
}

describe('TextField', () => {
	it('counts an emoji as one character', async () => {
		await renderComponent(<TitleField title="🎉" />);

		expect(screen.getByText('1/60')).toBeOnTheScreen();
	});

	it('excludes leading and trailing whitespace from the count', async () => {
		await renderComponent(<TitleField title=" Trip " />);

		expect(screen.getByText('4/60')).toBeOnTheScreen();
	});
});

describe('FieldError', () => {
	it('announces its message to the screen reader', async () => {
		await renderComponent(<FieldError message="Enter a title." />);

		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
	});
});
