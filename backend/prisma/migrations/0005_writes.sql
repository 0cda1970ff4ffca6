-- The reply to each keyed request, for a day. It is sealed with the caller's
-- key, which is not stored.
CREATE TABLE intents (
  id text PRIMARY KEY,
  "userId" uuid,
  fingerprint text NOT NULL,
  "sealedReply" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON intents ("createdAt");

-- Her standing, which holds until the transaction ends. It is read in a
-- statement of its own, so that it is the standing after any wait for the lock.
CREATE FUNCTION hold_member(member uuid) RETURNS TABLE (status text, role text)
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(hashtextextended(member::text, 0));
  RETURN QUERY SELECT u.status, u.role FROM users u WHERE u.id = member;
END $$;
