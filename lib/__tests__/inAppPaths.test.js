import { isInAppPath } from '@/lib/inAppPaths';

describe('isInAppPath', () => {
	it.each(['/report/2026-W48', '/compare?from=2026-W48&to=2026-W53'])('accepts %s', (path) => {
		expect(isInAppPath(path)).toBe(true);
	});

	it.each([
		['https://host.invalid'],
		['//host.invalid'],
		['/\\host.invalid'],
		['mailto:name'],
		[''],
		[undefined],
		[['/goals']],
	])('rejects %p', (value) => {
		expect(isInAppPath(value)).toBe(false);
	});
});
