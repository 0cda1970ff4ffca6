-- Days that a lender keeps for herself. With no "listingId" they cover her whole closet.
CREATE TABLE days_off (
  id uuid PRIMARY KEY,
  "lenderId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "listingId" uuid REFERENCES listings DEFERRABLE,
  "startDate" date NOT NULL,
  "endDate" date NOT NULL,
  CHECK ("startDate" <= "endDate")
);
CREATE INDEX ON days_off ("lenderId", "endDate");
