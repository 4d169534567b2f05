import { useCallback, useEffect, useRef } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { getWeekId, getWeekStartTime, offsetWeekId } from '@/lib/weeks';

/** Calls `callback` whenever Monday 00:00 passes with the app open. */
export function useWeekStartEffect(callback) {
	const { clock } = useDependencies();
	const timerRef = useRef(null);

	const restartTimer = useCallback(() => {
		function startTimer() {
			const now = clock.getNow();
			const delayMs = getWeekStartTime(offsetWeekId(getWeekId(now), 1)) - now;
			timerRef.current = setTimeout(() => {
				callback();
				startTimer();
			}, delayMs);
		}

		clearTimeout(timerRef.current);
		startTimer();
	}, [clock, callback]);

	// A timer does not follow the wall clock while the app is suspended.
	useForegroundEffect(restartTimer);
	useEffect(() => () => clearTimeout(timerRef.current), []);
}
