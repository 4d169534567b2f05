import { lruMemoize } from '@reduxjs/toolkit';
import { useCalendars, useLocales } from 'expo-localization';

import { createDateFormats } from '@/lib/dateFormats';

// Intl formatters are slow to construct, so all components share one set.
const getDateFormats = lruMemoize(createDateFormats);

/** Returns the result of `createDateFormats` for the locale and clock of the device. */
export function useDateFormats() {
	const [{ languageTag }] = useLocales();
	const [{ uses24hourClock }] = useCalendars();
	return getDateFormats(languageTag, uses24hourClock);
}
