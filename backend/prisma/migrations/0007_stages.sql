-- "codeExpiresAt" repeats her code's, so that one index finds and sorts expiries.
ALTER TABLE waitlist_entries
  ADD stage text NOT NULL DEFAULT 'waiting',
  ADD "codeExpiresAt" timestamptz(3),
  ADD "profileUrl" text,
  ADD "importId" uuid;

SET CONSTRAINTS ALL IMMEDIATE;
UPDATE waitlist_entries SET
  stage = CASE WHEN status = 'rejected' THEN status
    WHEN "memberId" IS NOT NULL OR "inviteId" IS NULL THEN 'joined'
    WHEN (SELECT revoked FROM invite_codes WHERE id = "inviteId") THEN 'expired'
    ELSE 'toTell' END,
  "codeExpiresAt" = (SELECT "expiresAt" FROM invite_codes WHERE id = "inviteId")
WHERE status <> 'waiting';

ALTER TABLE waitlist_entries ADD CHECK (CASE status
  WHEN 'invited' THEN stage IN ('toTell', 'told', 'expired', 'joined') ELSE stage = status END);
CREATE INDEX ON waitlist_entries (stage, arrival);
CREATE INDEX ON waitlist_entries (arrival);
CREATE INDEX ON waitlist_entries (stage, "codeExpiresAt", id) WHERE stage IN ('toTell', 'told');

ALTER TABLE waitlist_tallies RENAME status TO stage;
DELETE FROM waitlist_tallies;
INSERT INTO waitlist_tallies SELECT stage, arrival / 512, count(*) FROM waitlist_entries GROUP BY 1, 2;

CREATE OR REPLACE FUNCTION tally_waitlist() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO waitlist_tallies AS tally
  SELECT stage, arrival / 512, count(*) * TG_ARGV[0]::integer
  FROM changed GROUP BY 1, 2 ORDER BY 1, 2
  ON CONFLICT (stage, block)
  DO UPDATE SET entries = tally.entries + excluded.entries;
  RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION waitlist_position(arrived integer) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN 1
    + (SELECT coalesce(sum(entries), 0) FROM waitlist_tallies
       WHERE stage = 'waiting' AND block < arrived / 512)
    + (SELECT count(*) FROM waitlist_entries
       WHERE stage = 'waiting' AND arrival >= arrived / 512 * 512
         AND arrival < arrived);
END $$;

-- The one import under way. If it never ends, its entries are taken out again.
CREATE TABLE waitlist_imports (
  id uuid PRIMARY KEY,
  "touchedAt" timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON waitlist_imports ((true));

-- Applications and sign-ups by UTC day, so that the chart reads no one's row.
CREATE TABLE daily_tallies (
  subject text,
  day date,
  added integer NOT NULL,
  PRIMARY KEY (subject, day)
);

CREATE FUNCTION tally_by_day() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_tallies AS tally
  SELECT TG_TABLE_NAME, ("createdAt" AT TIME ZONE 'UTC')::date, count(*) FROM changed GROUP BY 2
  ON CONFLICT (subject, day) DO UPDATE SET added = tally.added + excluded.added;
  RETURN NULL;
END $$;

CREATE TRIGGER tally_by_day AFTER INSERT ON waitlist_entries
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_by_day();
CREATE TRIGGER tally_by_day AFTER INSERT ON users
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_by_day();

INSERT INTO daily_tallies
SELECT 'waitlist_entries', ("createdAt" AT TIME ZONE 'UTC')::date, count(*) FROM waitlist_entries GROUP BY 2
UNION ALL SELECT 'users', ("createdAt" AT TIME ZONE 'UTC')::date, count(*) FROM users GROUP BY 2;

CREATE INDEX ON users (id) WHERE status = 'deleted';
CREATE INDEX ON users ("invitedBy", id);
