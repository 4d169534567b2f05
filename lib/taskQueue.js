/**
 * Creates a queue that runs asynchronous tasks one at a time, in order.
 *
 * A rejected task does not stop later ones. A task that awaits a later task never settles.
 *
 * @returns {(task: () => Promise<*>) => Promise<*>} Enqueues `task`, and settles with its result.
 */
export function createTaskQueue() {
	let queueTail = Promise.resolve();

	return (task) => {
		const result = queueTail.then(() => task());
		queueTail = result.catch(() => {});
		return result;
	};
}
