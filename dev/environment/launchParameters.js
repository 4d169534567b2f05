import { parseISO } from 'date-fns/parseISO';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { z } from 'zod';
import { devKeyValueStorage, MODE_OPTIONS } from '@/dev/environment/devState';
import { SCENARIOS } from '@/dev/scenarios/scenarios';

const LAUNCH_URL_KEY = 'launchUrl';

const modeSchemas = Object.fromEntries(
	Object.entries(MODE_OPTIONS).map(([name, options]) => [name, z.enum(options)]),
);

const launchParametersSchema = z
	.object({
		now: z
			.string()
			.transform((text) => parseISO(text))
			.pipe(z.date('Invalid input: expected an ISO 8601 date')),
		scenario: z.enum(Object.keys(SCENARIOS)),
		advanceWeeks: z.coerce.number().int(),
		...modeSchemas,
	})
	.partial();

/** A phone reports the same initial URL after a reload, so it is compared with the previous one. */
async function detectReload(launchUrl) {
	if (Platform.OS === 'web') {
		return performance.getEntriesByType('navigation')[0].type !== 'navigate';
	}
	const previousLaunchUrl = await devKeyValueStorage.getItem(LAUNCH_URL_KEY);
	await devKeyValueStorage.setItem(LAUNCH_URL_KEY, launchUrl);
	return launchUrl === previousLaunchUrl;
}

/** Returns the parameters of the launch URL, or none after a reload. Rejects on an invalid value. */
export async function readLaunchParameters() {
	const launchUrl = (await Linking.getInitialURL()) ?? Linking.createURL('/');
	if (await detectReload(launchUrl)) {
		return {};
	}
	const result = launchParametersSchema.safeParse(Linking.parse(launchUrl).queryParams);
	if (!result.success) {
		throw new Error(`Invalid launch parameters:\n${z.prettifyError(result.error)}`);
	}
	return result.data;
}
