-- Full-width letters in emails become plain ones. Where two accounts would then
-- share an email, one takes it and the other signs in with it as its "sharedEmail".
CREATE FUNCTION pg_temp.plain(typed text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(normalize(typed, NFKC), '。', '.');

SET CONSTRAINTS ALL IMMEDIATE;
UPDATE users u SET email = clean FROM (
  SELECT DISTINCT ON (clean) id, clean FROM users, pg_temp.plain(email) clean
  ORDER BY clean, email = clean DESC, id) owner
WHERE u.id = owner.id AND u.email <> clean;
UPDATE users SET "sharedEmail" = pg_temp.plain(coalesce("sharedEmail", email))
WHERE coalesce("sharedEmail", email) <> pg_temp.plain(coalesce("sharedEmail", email));

-- A second entry for one email stays as it is, so that its ticket still works.
UPDATE waitlist_entries e SET email = clean, mailbox = NULL FROM (
  SELECT DISTINCT ON (clean) id, clean FROM waitlist_entries, pg_temp.plain(email) clean
  ORDER BY clean, email = clean DESC, arrival) owner
WHERE e.id = owner.id AND e.email <> clean;
UPDATE enquiries SET email = pg_temp.plain(email) WHERE email <> pg_temp.plain(email);

DROP FUNCTION pg_temp.plain;
