-- "mailbox" is her email without what its provider ignores. The server fills it
-- in when it next starts, and adds her line to "searchText".
ALTER TABLE waitlist_entries ADD mailbox text;
CREATE INDEX ON waitlist_entries (mailbox);
CREATE INDEX ON waitlist_entries (lower(handle)) WHERE handle IS NOT NULL;
