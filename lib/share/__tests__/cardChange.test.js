import fc from 'fast-check';

import { rankChanges } from '@/lib/changeItems';
import { isArea } from '@/lib/history';
import { createCardChange } from '@/lib/share/cardChange';
import { createTestReport } from '@/test/createTestReport';
import { createInBedEntry, createPartialEntry } from '@/test/createWeeklyHistory';
import { entriesArbitrary } from '@/test/historyArbitrary';

function listCardChanges(entriesBySubject) {
	return rankChanges(createTestReport(entriesBySubject).findings).map(createCardChange);
}

describe('createCardChange', () => {
	it.each([
		[
			'an increase against the baseline',
			{ steps: [6000, 6000, 6000, 7800] },
			{ sign: '+', shortText: '↑ 30%', longText: '1,800 more a day than usual', figure: '+30%' },
		],
		[
			'a decrease against the week before',
			{ sleep_minutes: [400, 320] },
			{ shortText: '↓ 20%', figure: '−20%', figureCaption: 'compared with the week before' },
		],
		['a percentage above 999', { mindful_minutes: [10, 130] }, { figure: '+1,200%' }],
		[
			'a rise from zero to below the baseline',
			{ workout_count: [4, 4, 4, 0, 1] },
			{ sign: '+', shortText: 'Added', figure: '+1' },
		],
		[
			'a value after missing data',
			{ steps: [6000, null, 7000] },
			{ kindLabel: 'Recorded', shortText: '7,000 a day', figure: '7,000' },
		],
		[
			'a partly covered total',
			{ mindful_minutes: [createPartialEntry(40)] },
			{ shortText: '40m or more' },
		],
		[
			'a fall to zero',
			{ workout_count: [3, 0] },
			{ sign: '−', shortText: 'Down to none', figure: '0' },
		],
		['time in bed', { sleep_minutes: [400, 500].map(createInBedEntry) }, { label: 'Time in bed' }],
		['a first answer', { work: [4] }, { kindLabel: 'First check-in', shortText: 'Good' }],
		[
			'a large move of an area',
			{ money: [4, 2] },
			{ shortText: '↓ Tense', figure: 'Tense', figureCaption: 'down from “Calm”' },
		],
		[
			'a repeated small move of an area',
			{ learning: [2, 3, 4] },
			{ kindLabel: 'Changed', figureCaption: 'up two weeks running' },
		],
	])('describes %s', (_, entriesBySubject, expected) => {
		expect(listCardChanges(entriesBySubject)).toMatchObject([expected]);
	});

	it('shows no number or percentage for an area', () => {
		fc.assert(
			fc.property(entriesArbitrary, (entries) => {
				const areaChanges = listCardChanges(entries).filter(({ subject }) => isArea(subject));

				expect(JSON.stringify(areaChanges)).not.toMatch(/[\d%]/);
			}),
		);
	});
});
