-- The designer filter now goes by "words".
DROP INDEX "listings_designerKey_publishedAt_id_idx", "listings_designerKey_price7Cents_id_idx";

-- The server reads each piece that has no words again when it starts.
SET CONSTRAINTS ALL IMMEDIATE;
UPDATE listings SET words = NULL;
