-- The host is the piece's lender. A support conversation has no piece and no
-- host: the admins answer it together.
CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  "listingId" uuid REFERENCES listings DEFERRABLE,
  "askerId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "hostId" uuid REFERENCES users DEFERRABLE,
  "messageCount" integer NOT NULL DEFAULT 0,
  "askerUnread" integer NOT NULL DEFAULT 0,
  "hostUnread" integer NOT NULL DEFAULT 0,
  preview text,
  "lastMessageAt" timestamptz(3) NOT NULL,
  UNIQUE ("askerId", "listingId"),
  CHECK (("listingId" IS NULL) = ("hostId" IS NULL))
);
CREATE UNIQUE INDEX ON conversations ("askerId") WHERE "listingId" IS NULL;
CREATE INDEX ON conversations ("hostId", "lastMessageAt", id);
CREATE INDEX ON conversations ("lastMessageAt", id) WHERE "hostId" IS NULL;
CREATE INDEX ON conversations ("hostId") WHERE "hostUnread" > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  "conversationId" uuid NOT NULL REFERENCES conversations DEFERRABLE,
  number integer NOT NULL,
  "senderId" uuid NOT NULL REFERENCES users DEFERRABLE,
  "clientId" text,
  text text,
  "photoUrl" text,
  "sentAt" timestamptz(3) NOT NULL,
  "readAt" timestamptz(3),
  UNIQUE ("conversationId", number),
  UNIQUE ("senderId", "conversationId", "clientId")
);
CREATE INDEX ON messages ("conversationId") WHERE "readAt" IS NULL;

-- Where @socket.io/postgres-adapter parks events too large for NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
