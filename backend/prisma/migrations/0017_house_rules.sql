-- Every text that has been in force. The server writes the first when it next starts.
CREATE TABLE house_rules (
  version integer PRIMARY KEY,
  text text NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);

-- Members who joined before there were rules have accepted none.
ALTER TABLE users
  ADD "rulesVersion" integer REFERENCES house_rules DEFERRABLE,
  ADD "rulesAcceptedAt" timestamptz(3);
