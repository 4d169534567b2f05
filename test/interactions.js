import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates } from '@/test/renderApp';

// Each function resolves once its results have rendered. `name` is an accessible name, as a string
// or a regular expression.

export async function pressElement(element) {
	fireEvent.press(element);
	await flushUpdates();
}

export function pressButton(name) {
	return pressElement(screen.getByRole('button', { name }));
}

export function pressLink(name) {
	return pressElement(screen.getByRole('link', { name }));
}

export function pressSwitch(name) {
	return pressElement(screen.getByRole('switch', { name }));
}

export function pressCheckbox(name) {
	return pressElement(screen.getByRole('checkbox', { name }));
}

export function selectOption(name) {
	return pressElement(screen.getByRole('radio', { name }));
}

export async function enterText(name, text) {
	fireEvent.changeText(screen.getByLabelText(name), text);
	await flushUpdates();
}

export function openTab(title) {
	return pressElement(screen.getByTestId(`tab-${title}`));
}

export async function goBack() {
	act(() => router.back());
	await flushUpdates();
}
