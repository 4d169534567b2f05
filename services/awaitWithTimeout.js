import { AppError } from '@/lib/errors';

/** Settles like `promise`, or rejects with the code `timeout` after `timeoutMs`. */
export function awaitWithTimeout(promise, timeoutMs) {
	let timer;
	const timeout = new Promise((_, reject) => {
		timer = setTimeout(
			() => reject(new AppError('timeout', `No result within ${timeoutMs} ms`)),
			timeoutMs,
		);
	});
	return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
