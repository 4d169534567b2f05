import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates } from '@/test/renderApp';

export async function pressElement(element) {
	fireEvent.press(element);
	await flushUpdates();
}

/** `name` is the button's accessible name, as a string or a regular expression. */
export function pressButton(name) {
	return pressElement(screen.getByRole('button', { name }));
}

export function openTab(title) {
	return pressElement(screen.getByTestId(`tab-${title}`));
}
