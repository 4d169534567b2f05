import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const GENERATED_DIRECTORY_NAME = 'generated';
/** The cache directory to which expo-document-picker copies a picked file on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName) {
	const directory = new Directory(Paths.cache, directoryName);
	if (directory.exists) {
		directory.delete();
	}
}

/**
 * Empties the directory of generated files and returns a file in it. A file is not deleted after
 * its own share, because on Android the receiving app may read it after the sheet has closed.
 */
function prepareGeneratedFile(fileName) {
	deleteCacheDirectory(GENERATED_DIRECTORY_NAME);
	const directory = new Directory(Paths.cache, GENERATED_DIRECTORY_NAME);
	directory.create();
	return new File(directory, fileName);
}

export function createFiles() {
	return {
		async shareTextFile({ fileName, text, mimeType }) {
			const file = prepareGeneratedFile(fileName);
			file.create();
			file.write(text);
			await shareAsync(file.uri, { mimeType });
		},

		/** Moves the PNG at `sourceUri`, so that no copy stays outside the generated files. */
		async shareImageFile({ fileName, sourceUri }) {
			const file = prepareGeneratedFile(fileName);
			await new File(sourceUri).move(file);
			await shareAsync(file.uri, { mimeType: 'image/png' });
		},

		async pickFile() {
			deleteCacheDirectory(PICKER_DIRECTORY_NAME);
			// There is no `type` filter: document providers disagree on the MIME type of a JSON file.
			const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
			if (canceled) {
				return null;
			}
			// The asset's own `size` is nullable on Android, so the cache copy is measured.
			const file = new File(assets[0].uri);
			return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
		},

		async deleteGeneratedFiles() {
			deleteCacheDirectory(GENERATED_DIRECTORY_NAME);
			deleteCacheDirectory(PICKER_DIRECTORY_NAME);
		},
	};
}
