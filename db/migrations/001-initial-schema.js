export const INITIAL_SCHEMA = `
CREATE TABLE weeks (
	id TEXT PRIMARY KEY CHECK (id GLOB '[0-9][0-9][0-9][0-9]-W[0-5][0-9]'),
	start_date TEXT NOT NULL,
	end_date TEXT NOT NULL,
	version_number INTEGER CHECK (version_number >= 1),
	status TEXT NOT NULL CHECK (status IN ('open', 'closed'))
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX weeks_single_open ON weeks (status) WHERE status = 'open';
CREATE INDEX weeks_by_version_number ON weeks (version_number);

CREATE TABLE metric_samples (
	id TEXT GENERATED ALWAYS AS (week_id || ':' || metric),
	week_id TEXT NOT NULL REFERENCES weeks (id) DEFERRABLE INITIALLY DEFERRED,
	metric TEXT NOT NULL CHECK (
		metric IN ('sleep_minutes', 'steps', 'workout_count', 'workout_minutes', 'mindful_minutes')
	),
	value REAL CHECK (value >= 0),
	days_covered INTEGER NOT NULL CHECK (days_covered BETWEEN 0 AND 7),
	daily_values TEXT NOT NULL CHECK (json_array_length(daily_values) = 7),
	sleep_basis TEXT CHECK (sleep_basis IN ('asleep', 'in_bed')),
	source TEXT NOT NULL DEFAULT 'health' CHECK (source = 'health'),
	fetched_at TEXT NOT NULL,
	PRIMARY KEY (week_id, metric),
	CHECK ((value IS NULL) = (days_covered < 3)),
	CHECK ((sleep_basis IS NOT NULL) = (metric = 'sleep_minutes' AND days_covered > 0))
) STRICT, WITHOUT ROWID;
CREATE INDEX metric_samples_with_value ON metric_samples (metric, sleep_basis, week_id)
	WHERE value IS NOT NULL;
CREATE INDEX metric_samples_with_activity ON metric_samples (metric, week_id)
	WHERE days_covered > 0 AND value IS NOT 0;

CREATE TABLE area_answers (
	id TEXT GENERATED ALWAYS AS (week_id || ':' || area),
	week_id TEXT NOT NULL REFERENCES weeks (id) DEFERRABLE INITIALLY DEFERRED,
	area TEXT NOT NULL CHECK (area IN ('work', 'family', 'money', 'learning')),
	value INTEGER CHECK (value BETWEEN 1 AND 5),
	not_applicable INTEGER NOT NULL CHECK (not_applicable = (value IS NULL)),
	answered_at TEXT NOT NULL,
	PRIMARY KEY (week_id, area)
) STRICT, WITHOUT ROWID;
CREATE INDEX area_answers_with_value ON area_answers (area, week_id) WHERE value IS NOT NULL;

CREATE TABLE reports (
	id TEXT PRIMARY KEY CHECK (id = week_id),
	week_id TEXT NOT NULL REFERENCES weeks (id),
	compared_week_id TEXT REFERENCES weeks (id),
	summary TEXT NOT NULL,
	is_quiet INTEGER NOT NULL CHECK (is_quiet IN (0, 1)),
	has_data INTEGER NOT NULL CHECK (has_data IN (0, 1)),
	generated_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE change_items (
	id TEXT GENERATED ALWAYS AS (report_id || ':' || subject),
	report_id TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
	subject TEXT NOT NULL,
	kind TEXT NOT NULL CHECK (
		kind IN ('added', 'removed', 'increased', 'decreased', 'changed', 'missing')
	),
	previous REAL,
	current REAL,
	baseline REAL,
	delta_pct REAL,
	is_significant INTEGER NOT NULL CHECK (is_significant IN (0, 1)),
	PRIMARY KEY (report_id, subject)
) STRICT, WITHOUT ROWID;

CREATE TABLE notes (
	week_id TEXT PRIMARY KEY REFERENCES weeks (id) DEFERRABLE INITIALLY DEFERRED,
	text TEXT NOT NULL CHECK (text <> ''),
	updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE goals (
	id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8)))),
	metric TEXT NOT NULL UNIQUE CHECK (
		metric IN (
			'sleep_minutes', 'steps', 'workout_count', 'workout_minutes', 'mindful_minutes',
			'work', 'family', 'money', 'learning'
		)
	),
	direction TEXT NOT NULL CHECK (direction IN ('up', 'down', 'hold')),
	created_at TEXT NOT NULL
) STRICT;

CREATE TABLE moments (
	id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8)))),
	title TEXT NOT NULL CHECK (title <> ''),
	date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
	created_at TEXT NOT NULL
) STRICT;
CREATE INDEX moments_by_date ON moments (date);

CREATE TABLE source_status (
	source TEXT PRIMARY KEY CHECK (source = 'health'),
	state TEXT NOT NULL CHECK (state IN ('connected', 'denied', 'not_asked', 'lapsed')),
	last_success_at TEXT,
	last_success_week_id TEXT,
	restored_week_id TEXT,
	CHECK ((last_success_at IS NULL) = (last_success_week_id IS NULL))
) STRICT;
`;
