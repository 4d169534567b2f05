import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '@/adapters/files';

// jest-expo replaces the native module of expo-file-system with the library's in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = {
	fileName: 'weekdiff.csv',
	text: 'version,steps\r\n1,6000',
	mimeType: 'text/csv',
};
const files = createFiles();

function getSharedFile() {
	return new File(shareAsync.mock.lastCall[0]);
}

function writeCacheFile(directoryName, text) {
	const directory = new Directory(Paths.cache, directoryName);
	directory.create({ idempotent: true });
	const file = new File(directory, 'source');
	file.write(text);
	return file;
}

function mockPickedDocument(text) {
	getDocumentAsync.mockImplementation(async () => {
		const { uri } = writeCacheFile('DocumentPicker', text);
		return { canceled: false, assets: [{ uri, name: 'backup.json', size: null }] };
	});
}

describe('shareTextFile', () => {
	it('shares a file that contains the text', async () => {
		await files.shareTextFile(CSV_FILE);

		expect(await getSharedFile().text()).toBe(CSV_FILE.text);
	});

	it('passes the file name and MIME type to the share sheet', async () => {
		await files.shareTextFile(CSV_FILE);

		expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/weekdiff\.csv$/), {
			mimeType: 'text/csv',
		});
	});

	it('deletes the previously generated file', async () => {
		await files.shareTextFile(CSV_FILE);
		const previousFile = getSharedFile();

		await files.shareTextFile({ ...CSV_FILE, fileName: 'next.csv' });

		expect(previousFile.exists).toBe(false);
	});

	it('rejects when the share sheet fails', async () => {
		shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

		await expect(files.shareTextFile(CSV_FILE)).rejects.toThrow('Failed to share the file');
	});
});

describe('shareImageFile', () => {
	it('shares the captured image', async () => {
		const { uri } = writeCacheFile('capture', 'image bytes');

		await files.shareImageFile({ fileName: 'card.png', sourceUri: uri });

		expect(await getSharedFile().text()).toBe('image bytes');
	});

	it('leaves no file at sourceUri', async () => {
		const { uri } = writeCacheFile('capture', 'image bytes');

		await files.shareImageFile({ fileName: 'card.png', sourceUri: uri });

		expect(new File(uri).exists).toBe(false);
	});
});

describe('pickFile', () => {
	it('returns null on a cancel', async () => {
		getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await files.pickFile()).toBeNull();
	});

	it('returns the byte count when the provider reports no size', async () => {
		mockPickedDocument('{"weeks":[]}');

		expect(await files.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 12 });
	});

	it('reads the bytes on request', async () => {
		mockPickedDocument('{"weeks":[]}');

		const pickedFile = await files.pickFile();

		expect(new TextDecoder().decode(await pickedFile.readBytes())).toBe('{"weeks":[]}');
	});
});

describe('deleteGeneratedFiles', () => {
	it('deletes a shared file', async () => {
		await files.shareTextFile(CSV_FILE);

		await files.deleteGeneratedFiles();

		expect(getSharedFile().exists).toBe(false);
	});

	it("deletes the picker's cache copies", async () => {
		const cacheCopy = writeCacheFile('DocumentPicker', '{}');

		await files.deleteGeneratedFiles();

		expect(cacheCopy.exists).toBe(false);
	});

	it('resolves when there is nothing to delete', async () => {
		await files.deleteGeneratedFiles();

		await expect(files.deleteGeneratedFiles()).resolves.toBeUndefined();
	});
});
