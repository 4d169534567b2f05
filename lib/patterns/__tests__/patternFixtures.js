import { computeTrend } from '@/lib/patterns/trend';

export function createLinearValues(firstValue, lastValue, length = 12) {
	return Array.from(
		{ length },
		(_, index) => firstValue + ((lastValue - firstValue) * index) / (length - 1),
	);
}

export function createPattern(subject, values) {
	return { subject, values, trend: computeTrend(values) };
}
