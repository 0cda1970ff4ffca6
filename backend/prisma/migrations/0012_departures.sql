-- Of one who left by herself, the club keeps only a keyed hash of her email.
CREATE TABLE departures (
  "emailHash" text PRIMARY KEY
);
