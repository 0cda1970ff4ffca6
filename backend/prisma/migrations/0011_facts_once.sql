SET CONSTRAINTS ALL IMMEDIATE;

-- An entry's status follows from its stage, and its code ends 720 hours after "decidedAt".
UPDATE waitlist_entries SET "decidedAt" = "codeExpiresAt" - interval '720 hours'
WHERE stage IN ('toTell', 'told')
  AND "codeExpiresAt" - "decidedAt" NOT BETWEEN interval '719:59:59' AND interval '720:00:01';

ALTER TABLE waitlist_entries RENAME "importId" TO "isImported";
ALTER TABLE waitlist_entries
  DROP status,
  DROP "codeExpiresAt",
  ALTER "isImported" TYPE boolean USING "isImported" IS NOT NULL,
  ALTER "isImported" SET NOT NULL,
  ALTER "isImported" SET DEFAULT false,
  ADD CHECK (stage IN ('waiting', 'toTell', 'told', 'expired', 'joined', 'rejected'));
CREATE INDEX ON waitlist_entries (stage, "decidedAt", id) WHERE stage IN ('toTell', 'told');

DROP TABLE waitlist_imports, daily_tallies;
DROP FUNCTION tally_by_day CASCADE;
CREATE INDEX ON waitlist_entries ("createdAt") WHERE NOT "isImported";
CREATE INDEX ON users ("createdAt");

-- The server writes "words" itself.
DROP FUNCTION index_words CASCADE;
ALTER TABLE listings DROP "searchText";
