import fc from 'fast-check';

import { SUBJECT_IDS } from '@/constants/subjects';
import { createComparisonSections } from '@/lib/comparison/comparisonSections';
import { formatComparisonSummary } from '@/lib/comparison/comparisonSummary';
import { explainFinding } from '@/lib/findings/explanation';
import { createReportSections } from '@/lib/findings/reportSections';
import { findBySubject } from '@/lib/findings/sections';
import { createTestComparison, createTestReport } from '@/test/createTestReport';
import { entriesArbitrary } from '@/test/historyArbitrary';

const LEAKED_VALUE_PATTERN = /NaN|null|undefined|Infinity|∞|false|\[object/;
const DIGIT_PATTERN = /\d/;
const STAT_FIELDS = ['previous', 'current', 'baseline'];

function assertForEveryHistory(checkEntries) {
	fc.assert(fc.property(entriesArbitrary, checkEntries));
}

function joinStrings(value) {
	if (typeof value === 'string') return value;
	return Object.values(value ?? {})
		.map(joinStrings)
		.join('\n');
}

function listCards({ changeGroups }) {
	return changeGroups.flatMap(({ cards }) => cards);
}

function formatComparisonText(entries) {
	const comparison = createTestComparison(entries);
	return joinStrings([formatComparisonSummary(comparison), createComparisonSections(comparison)]);
}

describe.each([
	['createReportSections', createTestReport, createReportSections],
	['createComparisonSections', createTestComparison, createComparisonSections],
])('%s, for any history', (name, createSource, createSections) => {
	it('shows no digit for a missing value on a card', () => {
		assertForEveryHistory((entries) => {
			const source = createSource(entries);
			const missingStats = listCards(createSections(source)).flatMap(({ subject, stats }) =>
				stats.filter(
					(stat, index) => findBySubject(source.findings, subject)[STAT_FIELDS[index]] === null,
				),
			);

			expect(missingStats.map(({ value }) => value).join()).not.toMatch(DIGIT_PATTERN);
		});
	});

	it('shows no zero as the value of a missing row', () => {
		assertForEveryHistory((entries) => {
			const { missingRows } = createSections(createSource(entries));

			expect(missingRows.map(({ value }) => value).join()).not.toContain('0');
		});
	});

	it('lists each subject once, apart from merged workout time', () => {
		assertForEveryHistory((entries) => {
			const sections = createSections(createSource(entries));
			const { unchangedRows, notApplicableRows, missingRows } = sections;
			const subjects = [listCards(sections), unchangedRows, notApplicableRows, missingRows]
				.flat()
				.map(({ subject }) => subject);

			const normalizeSubjects = (ids) => ids.filter((id) => id !== 'workout_minutes').sort();
			expect(normalizeSubjects(subjects)).toEqual(normalizeSubjects(SUBJECT_IDS));
		});
	});
});

describe('the text of a report, for any history', () => {
	it('contains no unformatted value', () => {
		assertForEveryHistory((entries) => {
			const report = createTestReport(entries);
			const explanations = report.findings.map((finding) => explainFinding(finding, report));

			expect(joinStrings([report.summary, createReportSections(report), explanations])).not.toMatch(
				LEAKED_VALUE_PATTERN,
			);
		});
	});
});

describe('the text of a comparison, for any history', () => {
	it('contains no unformatted value', () => {
		assertForEveryHistory((entries) => {
			expect(formatComparisonText(entries)).not.toMatch(LEAKED_VALUE_PATTERN);
		});
	});

	it('assumes neither consecutive weeks nor a baseline', () => {
		assertForEveryHistory((entries) => {
			expect(formatComparisonText(entries)).not.toMatch(/week|again\b|first|baseline|usual/i);
		});
	});
});
