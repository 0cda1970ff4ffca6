CREATE TABLE club_settings (
  name text PRIMARY KEY,
  value text NOT NULL
);

-- The server measures earlier uploads when it next starts.
ALTER TABLE media ADD bytes integer, ADD "unusedSince" timestamptz(3);

-- What refers to an upload.
CREATE INDEX ON users ("avatarUrl") WHERE "avatarUrl" IS NOT NULL;
CREATE INDEX ON listings USING gin ("photoUrls") WITH (fastupdate = off);
CREATE INDEX ON stories USING gin ("photoUrls") WITH (fastupdate = off);
CREATE INDEX ON stories ("videoId") WHERE "videoId" IS NOT NULL;
CREATE INDEX ON rentals ("photoUrl");
CREATE INDEX ON fit_claims USING gin ("photoUrls") WITH (fastupdate = off);
CREATE INDEX ON fit_claims (proof);
CREATE INDEX ON messages ("photoUrl") WHERE "photoUrl" IS NOT NULL;

CREATE INDEX ON conversations ("askerId", "lastMessageAt", id);
CREATE INDEX ON conversations ("askerId") WHERE "askerUnread" > 0;
