import { getDocumentAsync } from 'expo-document-picker';

function downloadFile(fileName, url) {
	const link = document.createElement('a');
	link.download = fileName;
	link.href = url;
	link.click();
}

/** Creates the `files` dependency of the browser preview, where a share is a download. */
export function createBrowserFiles() {
	return {
		async shareTextFile({ fileName, text, mimeType }) {
			const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
			downloadFile(fileName, url);
			URL.revokeObjectURL(url);
		},
		async shareImageFile({ fileName, sourceUri }) {
			downloadFile(fileName, sourceUri);
		},
		async pickFile() {
			const { canceled, assets } = await getDocumentAsync({ base64: false });
			if (canceled) {
				return null;
			}
			const { file } = assets[0];
			return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
		},
		// A download leaves no copy in the app's storage.
		async deleteGeneratedFiles() {},
	};
}
