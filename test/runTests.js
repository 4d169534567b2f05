const { spawnSync } = require('node:child_process');

const ZONE_TEST_PATTERN = '\\.zone\\.test\\.js$';

// The time zone is fixed when a process starts, so each zone needs its own Jest process.
const RUNS = [
	{ timeZone: 'Europe/Berlin', jestArguments: [] },
	{ timeZone: 'America/Los_Angeles', jestArguments: [ZONE_TEST_PATTERN] },
	{ timeZone: 'Pacific/Auckland', jestArguments: [ZONE_TEST_PATTERN] },
];

for (const { timeZone, jestArguments } of RUNS) {
	console.log(`\nTime zone: ${timeZone}`);
	const { status } = spawnSync(
		process.execPath,
		[require.resolve('jest/bin/jest'), ...jestArguments],
		{
			stdio: 'inherit',
			env: { ...process.env, TZ: timeZone, LC_ALL: 'en_US.UTF-8' },
		},
	);
	if (status !== 0) process.exit(status ?? 1);
}
