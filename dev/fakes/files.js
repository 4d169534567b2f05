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
			const { name, text, byteCount = new TextEncoder().encode(text).length } = pickedFile;
			return { name, byteCount, readText: async () => text };
		},
		async deleteGeneratedFiles() {
			generatedFiles = [];
		},

		getGeneratedFiles() {
			return generatedFiles;
		},
		/** @param {{ name: string, text: string, byteCount?: number }|null} file - Null cancels. */
		setPickedFile(file) {
			pickedFile = file;
		},
	};
}
