SET CONSTRAINTS ALL IMMEDIATE;

-- So that what she wrote under them goes when her account does.
ALTER TABLE users ADD "formerEmails" text[] NOT NULL DEFAULT '{}';

-- Messages that are already erased leave the previews and the unread counts.
UPDATE conversations c SET preview = NULL FROM messages m
WHERE m."conversationId" = c.id AND m.number = c."messageCount" AND m.text IS NULL AND m."photoUrl" IS NULL;

WITH erased AS (
  UPDATE messages SET "readAt" = "sentAt" WHERE "readAt" IS NULL AND text IS NULL AND "photoUrl" IS NULL
  RETURNING "conversationId", "senderId")
UPDATE conversations c SET
  "askerUnread" = "askerUnread" - (SELECT count(*) FROM erased WHERE "conversationId" = c.id AND "senderId" <> c."askerId"),
  "hostUnread" = "hostUnread" - (SELECT count(*) FROM erased WHERE "conversationId" = c.id AND "senderId" = c."askerId")
WHERE id IN (SELECT "conversationId" FROM erased);
