ALTER TABLE invite_codes ADD label text;

CREATE TABLE enquiries (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  message text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);

-- An ended session stays for a while, to say why it ended.
ALTER TABLE sessions ADD "lastUsedAt" timestamptz(3) NOT NULL DEFAULT now(), ADD "endedBy" text;
ALTER TABLE sessions ALTER "lastUsedAt" DROP DEFAULT;

-- Emails lose their invisible characters.
CREATE FUNCTION pg_temp.visible(typed text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(typed, '[\u0080-\u009f\u00ad\u034f\u0600-\u0605\u061c\u06dd\u070f\u0890\u0891\u08e2'
  '\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164'
  '\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb]', '', 'g');

-- Where two accounts would then share an email, the one that has it already, or
-- else the older, takes it. The other signs in with it as its "sharedEmail".
ALTER TABLE users ADD "sharedEmail" text;
CREATE INDEX ON users ("sharedEmail") WHERE "sharedEmail" IS NOT NULL;

UPDATE users u SET email = clean FROM (
  SELECT DISTINCT ON (clean) id, clean FROM users, pg_temp.visible(email) clean
  ORDER BY clean, email = clean DESC, id) owner
WHERE u.id = owner.id AND u.email <> clean;
UPDATE users SET "sharedEmail" = pg_temp.visible(email) WHERE email <> pg_temp.visible(email);
UPDATE users SET "searchText" = pg_temp.visible("searchText"), "payoutEmail" = pg_temp.visible("payoutEmail")
WHERE concat("searchText", "payoutEmail") <> pg_temp.visible(concat("searchText", "payoutEmail"));
UPDATE payouts SET "payoutEmail" = pg_temp.visible("payoutEmail")
WHERE "payoutEmail" <> pg_temp.visible("payoutEmail");

-- A second entry for one email stays as it is, so that its ticket still works.
UPDATE waitlist_entries e SET email = clean, "searchText" = pg_temp.visible("searchText") FROM (
  SELECT DISTINCT ON (clean) id, clean FROM waitlist_entries, pg_temp.visible(email) clean
  ORDER BY clean, email = clean DESC, arrival) owner
WHERE e.id = owner.id AND e.email <> clean;

-- "memberId" is the account that came of an entry, through its email or its code.
ALTER TABLE waitlist_entries ADD about text, ADD "memberId" uuid REFERENCES users DEFERRABLE;
CREATE INDEX ON waitlist_entries ("memberId") WHERE "memberId" IS NOT NULL;

SET CONSTRAINTS ALL IMMEDIATE;
UPDATE waitlist_entries e SET "memberId" = i."usedBy"
FROM invite_codes i WHERE i.id = e."inviteId" AND i."usedBy" IS NOT NULL;
UPDATE waitlist_entries e SET "memberId" = u.id, status = 'invited'
FROM users u WHERE u.email = e.email AND (e.status = 'invited' OR u."createdAt" >= e."createdAt");

-- The unused code of one who has joined would admit a stranger.
UPDATE invite_codes i SET revoked = true
WHERE origin = 'waitlist' AND "usedBy" IS NULL AND NOT revoked
  AND NOT EXISTS (SELECT FROM waitlist_entries WHERE "inviteId" = i.id AND "memberId" IS NULL);

DROP FUNCTION pg_temp.visible;
