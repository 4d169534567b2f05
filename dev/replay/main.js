import { readFile } from 'node:fs/promises';

import { replayHistory } from '@/dev/replay/replayHistory';

async function replayFiles(filePaths) {
	if (filePaths.length === 0) {
		console.error('Usage: npm run --silent replay -- FILE...');
		process.exitCode = 2;
	}
	for (const filePath of filePaths) {
		try {
			const history = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
			console.log(JSON.stringify({ id: history.id, versions: await replayHistory(history) }));
		} catch (error) {
			console.error(`${filePath}: ${error.message}`);
			process.exitCode = 1;
		}
	}
}

replayFiles(process.argv.slice(2));
