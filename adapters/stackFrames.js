const ERROR_NAME_PATTERN = /^\w+/;
/** A Hermes frame, such as `at saveGoal (address at /path/main.jsbundle:1:2345)`. */
const FRAME_PATTERN = /^\s+at (\S+) \((?:address at )?(.+):(\d+):(\d+)\)$/;
/** The query of a Metro bundle URL, which starts with `?` or `//&`. */
const URL_QUERY_PATTERN = /(\?|\/\/&).*$/;

/**
 * Returns the lines of `stack` that follow `message`. When `stack` does not start with the current
 * `message`, the end of the message is unknown, and no line is returned.
 */
function getFrameLines({ stack = '', message }) {
	const textAfterName = stack.replace(ERROR_NAME_PATTERN, '');
	const header = message === '' ? '\n' : `: ${message}\n`;
	return textAfterName.startsWith(header) ? textAfterName.slice(header.length).split('\n') : [];
}

/** Drops the directories of `location`: on iOS they contain an identifier of the installation. */
function getFileName(location) {
	return location.replace(URL_QUERY_PATTERN, '').split('/').pop();
}

/** Returns the JavaScript frames of `error`, without its message and without directory paths. */
export function parseStackFrames(error) {
	return getFrameLines(error)
		.map((line) => FRAME_PATTERN.exec(line))
		.filter((match) => match !== null)
		.map(([, functionName, location, lineNumber, columnNumber]) => ({
			functionName,
			fileName: getFileName(location),
			lineNumber: Number(lineNumber),
			columnNumber: Number(columnNumber),
		}));
}
