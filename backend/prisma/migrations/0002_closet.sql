CREATE TABLE media (
  id uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "contentType" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON media ("ownerId");

-- A "…Key" column holds its namesake without case or accents.
CREATE TABLE listings (
  id uuid PRIMARY KEY,
  "lenderId" uuid NOT NULL REFERENCES users DEFERRABLE,
  designer text,
  "designerKey" text,
  category text,
  title text,
  description text,
  size text,
  "sizeKey" text,
  colour text,
  "colourKey" text,
  condition text,
  "retailCents" integer,
  "price7Cents" integer CHECK ("price7Cents" >= 100),
  "price14Cents" integer CHECK ("price14Cents" >= "price7Cents"),
  delivery text[] NOT NULL,
  "localArea" text,
  "photoUrls" text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'active', 'paused', 'deleted')),
  "takenDown" boolean NOT NULL DEFAULT false,
  "searchText" text NOT NULL,
  "publishedAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL,
  CHECK (status <> 'active' OR ("publishedAt" IS NOT NULL AND NOT "takenDown"))
);
CREATE INDEX ON listings ("lenderId", id);
CREATE INDEX ON listings ("publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings ("price7Cents", id) WHERE status = 'active';
CREATE INDEX ON listings ("lenderId", "publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings ("designerKey", "publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings ("sizeKey", "publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings ("colourKey", "publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings (category, "publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings (condition, "publishedAt", id) WHERE status = 'active';
CREATE INDEX ON listings ("designerKey", "sizeKey", "colourKey") WHERE status = 'active';
CREATE INDEX ON listings (category, "colourKey", condition, "sizeKey") WHERE status = 'active';
CREATE INDEX ON listings USING gin ("searchText" gin_trgm_ops)
  WITH (fastupdate = off) WHERE status = 'active';

-- Whose listings a search leaves out.
CREATE INDEX ON users (id) WHERE status = 'suspended';

CREATE TABLE saved_items (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "listingId" uuid NOT NULL REFERENCES listings DEFERRABLE,
  UNIQUE ("userId", "listingId")
);
CREATE INDEX ON saved_items ("userId", id);

CREATE TABLE collections (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('occasion', 'season')),
  "listingIds" uuid[] NOT NULL,
  "order" integer NOT NULL
);

CREATE TABLE stories (
  id uuid PRIMARY KEY,
  "memberId" uuid NOT NULL REFERENCES users DEFERRABLE,
  title text NOT NULL,
  body text NOT NULL,
  "photoUrls" text[] NOT NULL,
  "videoId" uuid REFERENCES media DEFERRABLE,
  "publishedAt" timestamptz(3)
);
CREATE INDEX ON stories ("publishedAt", id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  "listingId" uuid NOT NULL REFERENCES listings DEFERRABLE,
  "reporterId" uuid NOT NULL REFERENCES users DEFERRABLE,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'upheld')),
  "decidedBy" uuid REFERENCES users DEFERRABLE,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON reports ("listingId", "reporterId") WHERE status = 'open';
CREATE INDEX ON reports (id) WHERE status = 'open';
