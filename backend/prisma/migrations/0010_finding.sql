-- "searchText" now lists a piece's words and facets, and "words" is that list
-- for the index. The server reads each piece that has none again when it starts.
ALTER TABLE listings ADD words tsvector;

CREATE FUNCTION index_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.words := array_to_tsvector(array_remove(string_to_array(NEW."searchText", ' '), ''));
  RETURN NEW;
END $$;

CREATE TRIGGER index_words BEFORE INSERT OR UPDATE OF "searchText" ON listings
  FOR EACH ROW EXECUTE FUNCTION index_words();

DROP INDEX "listings_searchText_idx", "listings_sizeKey_publishedAt_id_idx",
  "listings_colourKey_publishedAt_id_idx", "listings_category_publishedAt_id_idx",
  "listings_condition_publishedAt_id_idx", "listings_designerKey_sizeKey_colourKey_idx",
  "listings_category_colourKey_condition_sizeKey_idx";
CREATE INDEX ON listings USING gin (words) WITH (fastupdate = off);
CREATE INDEX ON listings (id) WHERE words IS NULL;
CREATE INDEX ON listings ("designerKey", "price7Cents", id) WHERE status = 'active';

-- A support conversation waits until an admin answers or closes it.
ALTER TABLE conversations ADD "isWaiting" boolean NOT NULL DEFAULT false;
SET CONSTRAINTS ALL IMMEDIATE;
UPDATE conversations c SET "isWaiting" = true FROM messages m
WHERE c."hostId" IS NULL AND m."conversationId" = c.id AND m.number = c."messageCount" AND m."senderId" = c."askerId"
  AND m."senderId" NOT IN (SELECT id FROM users WHERE status = 'deleted');
CREATE INDEX ON conversations ("lastMessageAt", id) WHERE "isWaiting";
