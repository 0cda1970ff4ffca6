CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A line with a notice has left the bag, and stays only to say why.
CREATE TABLE bag_lines (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "listingId" uuid NOT NULL REFERENCES listings DEFERRABLE,
  "periodDays" integer NOT NULL CHECK ("periodDays" IN (7, 14)),
  "startDate" date NOT NULL,
  "endDate" date NOT NULL,
  delivery text NOT NULL CHECK (delivery IN ('shipping', 'local')),
  notice text
);
CREATE INDEX ON bag_lines ("userId", "listingId");

-- Written before the provider is called. Whatever is past "releaseAt" is handed
-- back by the sweep, so a crash strands no money.
CREATE TABLE payments (
  id uuid PRIMARY KEY,
  "amountCents" integer NOT NULL CHECK ("amountCents" > 0),
  status text NOT NULL CHECK (status IN ('pending', 'authorised', 'captured',
    'voiding', 'refunding', 'voided', 'refunded', 'declined')),
  "providerRef" text,
  "releaseAt" timestamptz(3)
);
CREATE INDEX ON payments ("releaseAt") WHERE "releaseAt" IS NOT NULL;

-- The local provider's own records. No transaction of the club's touches them.
CREATE TABLE local_charges (
  reference text PRIMARY KEY,
  "authorisationKey" text NOT NULL UNIQUE,
  "stepKeys" text[] NOT NULL,
  "amountCents" integer NOT NULL,
  status text NOT NULL
);

CREATE TABLE rentals (
  id uuid PRIMARY KEY,
  "listingId" uuid NOT NULL REFERENCES listings DEFERRABLE,
  "borrowerId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "lenderId" uuid NOT NULL REFERENCES users DEFERRABLE,
  designer text NOT NULL,
  title text NOT NULL,
  "photoUrl" text NOT NULL,
  "periodDays" integer NOT NULL CHECK ("periodDays" IN (7, 14)),
  "startDate" date NOT NULL,
  "endDate" date NOT NULL,
  delivery text NOT NULL CHECK (delivery IN ('shipping', 'local')),
  address text,
  "priceCents" integer NOT NULL,
  "feeCents" integer NOT NULL,
  "creditsUsedCents" integer NOT NULL CHECK ("creditsUsedCents" >= 0),
  "paidCents" integer NOT NULL CHECK ("paidCents" >= 0),
  "paymentRef" uuid NOT NULL,
  "paymentId" uuid UNIQUE REFERENCES payments DEFERRABLE,
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined',
    'cancelled', 'shipped', 'received', 'claimed', 'returned', 'completed', 'refunded')),
  "awaitsCapture" boolean NOT NULL DEFAULT false,
  timeline jsonb NOT NULL,
  "trackingOut" text,
  "trackingBack" text,
  "receivedAt" timestamptz(3),
  "dueAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL,
  CHECK ("borrowerId" <> "lenderId"),
  CHECK ("endDate" = "startDate" + "periodDays" - 1),
  CHECK ("paidCents" = "priceCents" + "feeCents" - "creditsUsedCents"),
  -- Three clear days between any two bookings of a piece.
  EXCLUDE USING gist ("listingId" WITH =, daterange("startDate", "endDate" + 3, '[]') WITH &&)
    WHERE (status IN ('accepted', 'shipped', 'received', 'claimed', 'returned'))
);
CREATE INDEX ON rentals ("listingId", "endDate");
CREATE INDEX ON rentals ("borrowerId", id);
CREATE INDEX ON rentals ("lenderId", id);
CREATE INDEX ON rentals ("borrowerId", status, id);
CREATE INDEX ON rentals ("lenderId", status, id);
CREATE INDEX ON rentals ("paymentRef");
CREATE INDEX ON rentals ("dueAt") WHERE "dueAt" IS NOT NULL;
CREATE INDEX ON rentals (id) WHERE "awaitsCapture";

CREATE TABLE fit_claims (
  id uuid PRIMARY KEY,
  "rentalId" uuid NOT NULL UNIQUE REFERENCES rentals DEFERRABLE,
  reason text NOT NULL CHECK (reason IN ('fit', 'notAsDescribed')),
  note text,
  "photoUrls" text[] NOT NULL,
  "returnMethod" text NOT NULL CHECK ("returnMethod" IN ('courier', 'shipping')),
  proof text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected')),
  "decidedBy" uuid REFERENCES users DEFERRABLE,
  "rejectionReason" text,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON fit_claims (id) WHERE status = 'open';

CREATE TABLE payouts (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "amountCents" integer NOT NULL CHECK ("amountCents" > 0),
  "payoutEmail" text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed')),
  "providerRef" text,
  "decidedBy" uuid REFERENCES users DEFERRABLE,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON payouts ("userId", id);
CREATE INDEX ON payouts (id) WHERE status = 'pending';

CREATE TABLE credit_entries (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "amountCents" integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('earning', 'spend', 'cashout', 'refund', 'reversal')),
  "rentalId" uuid REFERENCES rentals DEFERRABLE,
  "payoutId" uuid REFERENCES payouts DEFERRABLE,
  "createdAt" timestamptz(3) NOT NULL,
  UNIQUE ("rentalId", kind),
  UNIQUE ("payoutId", kind)
);
CREATE INDEX ON credit_entries ("userId", id);
