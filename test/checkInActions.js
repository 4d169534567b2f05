import { screen } from 'expo-router/testing-library';

import { pressButton, pressElement } from '@/test/interactions';

export const ALL_AREA_CHOICES = ['Work: Good', 'Family: Bonded', 'Money: Okay', 'Learning: Some'];

/** `name` is an area and an answer, such as "Work: Good". */
export function getChoice(name) {
	return screen.getByRole('radio', { name });
}

export async function pressChoices(names) {
	for (const name of names) {
		await pressElement(getChoice(name));
	}
}

export async function saveChoices(names) {
	await pressChoices(names);
	await pressButton('Save');
}
