SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE invite_codes
  DROP CONSTRAINT invite_codes_origin_check,
  ADD CHECK (origin IN ('founder', 'personal', 'waitlist', 'club'));

-- An admin's codes become the club's. So do those that only an admin could have
-- made, whose maker has been demoted: a batch, or any past her third.
UPDATE invite_codes SET origin = 'club' WHERE id IN (
  SELECT id FROM (
    SELECT i.id, u.role,
      count(*) OVER (PARTITION BY i."createdBy", i."createdAt") AS together,
      row_number() OVER (PARTITION BY i."createdBy" ORDER BY i."createdAt", i.id) AS nth
    FROM invite_codes i JOIN users u ON u.id = i."createdBy"
    WHERE i.origin = 'personal'
  ) made WHERE role = 'admin' OR together > 1 OR nth > 3
);
CREATE INDEX ON invite_codes (origin, label, id);

ALTER TABLE users
  ADD "adminRank" integer,
  ADD "suspendedAt" timestamptz(3),
  ADD "suspendedBy" uuid REFERENCES users DEFERRABLE,
  ADD "suspensionNote" text;

-- Past promotions have no date, so today's admins keep the order that they had.
UPDATE users u SET "adminRank" = ranked.nth
FROM (
  SELECT id, row_number() OVER (ORDER BY "createdAt", id) AS nth FROM users WHERE role = 'admin'
) ranked WHERE ranked.id = u.id;
ALTER TABLE users ADD CHECK ((role = 'admin') = ("adminRank" IS NOT NULL));
