-- An integer's cents end at 21 million won or rupiah, which is less than a handbag.
ALTER TABLE users ALTER "creditCents" TYPE bigint;
ALTER TABLE listings
  ALTER "retailCents" TYPE bigint,
  ALTER "price7Cents" TYPE bigint,
  ALTER "price14Cents" TYPE bigint;
ALTER TABLE rentals
  ALTER "priceCents" TYPE bigint,
  ALTER "feeCents" TYPE bigint,
  ALTER "creditsUsedCents" TYPE bigint,
  ALTER "paidCents" TYPE bigint;
ALTER TABLE payments ALTER "amountCents" TYPE bigint;
ALTER TABLE local_charges ALTER "amountCents" TYPE bigint;
ALTER TABLE credit_entries ALTER "amountCents" TYPE bigint;
ALTER TABLE payouts ALTER "amountCents" TYPE bigint;

ALTER TABLE payouts ADD "failureReason" text;
