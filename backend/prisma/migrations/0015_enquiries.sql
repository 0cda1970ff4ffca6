-- "rank" is who had the email when she wrote: 0 a member, 1 an applicant, 2 no one.
-- The server fills in "searchText".
ALTER TABLE enquiries ADD rank integer, ADD "searchText" text;
UPDATE enquiries q SET rank = coalesce(
  (SELECT 0 FROM users WHERE email = q.email),
  (SELECT ("memberId" IS NULL)::integer FROM waitlist_entries WHERE email = q.email),
  2);
ALTER TABLE enquiries ALTER rank SET NOT NULL;

CREATE INDEX ON enquiries (rank, id);
CREATE INDEX ON enquiries (email);
CREATE INDEX ON enquiries ("createdAt");
CREATE INDEX ON enquiries USING gin ("searchText" gin_trgm_ops) WITH (fastupdate = off);

-- That a letter was sent, and never what it held.
CREATE TABLE enquiry_answers (
  "enquiryId" uuid REFERENCES enquiries ON DELETE CASCADE DEFERRABLE,
  kind text,
  "sentBy" uuid NOT NULL REFERENCES users DEFERRABLE,
  "sentAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("enquiryId", kind)
);

-- When an admin last had a list on screen.
CREATE TABLE seen_lists (
  "userId" uuid REFERENCES users DEFERRABLE,
  list text,
  "seenAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("userId", list)
);
