/** Creates an in-memory `files` dependency. As in the adapter, a share removes earlier files. */
export function createFakeFiles() {
	let generatedFiles = [];
	let pickedFile = null;

	return {
		async shareTextFile({ fileName, text, mimeType }) {
			generatedFiles = [{ fileName, text, mimeType }];
		},
		async shareImageFile({ fileName, sourceUri }) {
			generatedFiles = [{ fileName, sourceUri }];
		},
		async pickFile() {
			if (pickedFile === null) {
				return null;
			}
			const bytes = new TextEncoder().encode(pickedFile.text);
			return { name: pickedFile.name, byteCount: bytes.length, readBytes: async () => bytes };
		},
		async deleteGeneratedFiles() {
			generatedFiles = [];
		},

		getGeneratedFiles() {
			return generatedFiles;
		},
		/** @param {{ name: string, text: string }|null} file - Null cancels. */
		setPickedFile(file) {
			pickedFile = file;
		},
	};
}
