const { expect, test } = require('@playwright/test');

const BUILD_TIMEOUT_MS = 600_000;

test('applies the Tailwind styles in the dev bundle of a phone', async ({ request }) => {
	test.setTimeout(BUILD_TIMEOUT_MS);

	const response = await request.get('/dev/index.bundle?platform=ios&dev=true', {
		timeout: BUILD_TIMEOUT_MS,
	});

	const lines = (await response.text()).split('\n');
	const styleLines = lines.filter(
		(line) => line.includes('injectData') && line.includes('bg-card'),
	);
	expect(styleLines).toHaveLength(1);
});
