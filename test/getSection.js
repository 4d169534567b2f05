import { screen, within } from 'expo-router/testing-library';

/** Returns queries bound to one section of a report or comparison, such as "Missing". */
export function getSection(title) {
	return within(screen.getByTestId(`section-${title}`));
}
