import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { ExerciseSegmentType, SleepStageType } from 'react-native-health-connect';

/** `STAGE_TYPE_AWAKE_IN_BED`, which the library's constants omit. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

function getDurationMinutes({ startTime, endTime }) {
	return (parseISO(endTime) - parseISO(startTime)) / millisecondsInMinute;
}

/** Returns the parts of a session outside its awake stages. Stages of one session never overlap. */
export function convertSleepSession({ startTime, endTime, stages }) {
	const awakeStages = stages
		.filter(({ stage }) => AWAKE_STAGES.includes(stage))
		.sort((first, second) => parseISO(first.startTime) - parseISO(second.startTime));
	const starts = [startTime, ...awakeStages.map((stage) => stage.endTime)];
	const ends = [...awakeStages.map((stage) => stage.startTime), endTime];

	return starts
		.map((start, index) => ({ start, end: ends[index], stage: 'asleep' }))
		.filter(({ start, end }) => parseISO(start) < parseISO(end));
}

export function convertExerciseSession(session) {
	const pauseMinutes = session.segments
		.filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
		.reduce((total, segment) => total + getDurationMinutes(segment), 0);

	return {
		start: session.startTime,
		end: session.endTime,
		minutes: getDurationMinutes(session) - pauseMinutes,
	};
}

export function convertMindfulnessSession({ startTime, endTime }) {
	return { start: startTime, end: endTime };
}
