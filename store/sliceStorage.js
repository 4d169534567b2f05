import { parsePersistedFields, pickChangedFields } from '@/lib/persistedFields';
import { createTaskQueue } from '@/lib/taskQueue';
import { awaitWithTimeout } from '@/services/awaitWithTimeout';
import {
	recordReadFailure,
	recordWriteFailure,
	recordWriteSuccess,
} from '@/store/persistenceSlice';

export const STORAGE_TIMEOUT_MS = 5000;

/**
 * Creates the redux-persist storage engine of one slice. It takes and returns objects.
 *
 * redux-persist writes the whole slice after every rehydration, a failed one included. This engine
 * writes only the fields that changed since launch, merged into a new read of the stored ones, so
 * a default never replaces a value that could not be read.
 *
 * @param {object} options
 * @param {object} options.slice
 * @param {object} options.schema - Names and validates the persisted fields.
 * @param {boolean} [options.isCache] - Whether the fields form one replaceable value, which is
 *   read and written whole.
 * @param {(fields: object) => object} [options.createUpdateAction] - Creates the action that
 *   applies stored fields which were unreadable on launch.
 * @param {object} options.keyValueStorage
 * @param {(action: object) => void} options.dispatch
 */
export function createSliceStorage({
	slice,
	schema,
	isCache = false,
	createUpdateAction,
	keyValueStorage,
	dispatch,
}) {
	const enqueueTask = createTaskQueue();
	let currentState = slice.getInitialState();
	let unsavedFields = {};

	async function readFields(key) {
		const text = await awaitWithTimeout(keyValueStorage.getItem(key), STORAGE_TIMEOUT_MS);
		return parsePersistedFields(text, schema);
	}

	async function loadState(key) {
		const { fields, isValid } = await readFields(key).catch(() => ({ fields: {}, isValid: false }));
		if (!isValid) dispatch(recordReadFailure(slice.name));
		const usableFields = isCache && !isValid ? {} : fields;
		currentState = { ...currentState, ...usableFields };
		return usableFields;
	}

	function applyRecoveredFields(storedFields) {
		const fields = pickChangedFields(currentState, { ...currentState, ...storedFields }, schema);
		if (createUpdateAction && Object.keys(fields).length > 0) dispatch(createUpdateAction(fields));
	}

	async function writeUnsavedFields(key) {
		const baseFields = isCache ? currentState : (await readFields(key)).fields;
		const storedFields = { ...baseFields, ...unsavedFields };
		const text = JSON.stringify(storedFields);
		await awaitWithTimeout(keyValueStorage.setItem(key, text), STORAGE_TIMEOUT_MS);
		unsavedFields = {};
		applyRecoveredFields(storedFields);
	}

	async function saveState(key, state) {
		const changedFields = pickChangedFields(currentState, state, schema);
		if (Object.keys(changedFields).length === 0) return;

		currentState = { ...currentState, ...changedFields };
		unsavedFields = { ...unsavedFields, ...changedFields };
		try {
			await writeUnsavedFields(key);
			dispatch(recordWriteSuccess(slice.name));
		} catch {
			dispatch(recordWriteFailure(slice.name));
		}
	}

	async function removeState(key) {
		await awaitWithTimeout(keyValueStorage.removeItem(key), STORAGE_TIMEOUT_MS);
		currentState = slice.getInitialState();
		unsavedFields = {};
	}

	return {
		getItem: loadState,
		setItem(key, stagedState) {
			// redux-persist keeps mutating `stagedState`.
			const state = { ...stagedState };
			return enqueueTask(() => saveState(key, state));
		},
		removeItem: (key) => enqueueTask(() => removeState(key)),
	};
}
