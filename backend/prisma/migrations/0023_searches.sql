-- The planner judges how common a name is from 100 sample rows. A rare name that
-- is in two of them looks common, and it then reads the whole list in order.
SET CONSTRAINTS ALL IMMEDIATE;
ALTER TABLE waitlist_entries ALTER "searchText" SET STATISTICS 1000;
ALTER TABLE users ALTER "searchText" SET STATISTICS 1000;
ANALYZE waitlist_entries ("searchText"), users ("searchText");

-- Words now carry a mark. The server reads each piece that has none again when it starts.
UPDATE listings SET words = NULL WHERE words IS NOT NULL;
