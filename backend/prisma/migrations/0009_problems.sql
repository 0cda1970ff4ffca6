ALTER TABLE rentals
  ADD "returnAddress" text,
  ADD "endedBy" text CHECK ("endedBy" IN ('lender', 'borrower', 'timeout', 'booking', 'payment', 'club')),
  -- The lender says that it is back, though the borrower never said that it came.
  ADD "unconfirmed" boolean NOT NULL DEFAULT false,
  -- A problem is open while "problemAt" is set. With no "problemBy", the club raised it.
  ADD "problemAt" timestamptz(3),
  ADD "problemBy" uuid REFERENCES users DEFERRABLE,
  ADD "problemNote" text,
  ADD ruling text;

CREATE INDEX ON rentals (id) WHERE "problemAt" IS NOT NULL;
CREATE INDEX ON rentals ("endDate") WHERE status IN ('shipped', 'received');
CREATE INDEX ON rentals ("listingId")
  WHERE status IN ('requested', 'accepted', 'shipped', 'received', 'claimed', 'returned');
CREATE INDEX ON payouts (status, id);

ALTER TABLE listings ADD "takeDownReason" text;

-- An accepted rental now lapses if it is unsent. This is when its end date has passed in every time zone.
UPDATE rentals SET "dueAt" = ("endDate" + time '12:00' + interval '1 day') AT TIME ZONE 'UTC'
WHERE status = 'accepted';
