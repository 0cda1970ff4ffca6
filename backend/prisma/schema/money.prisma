model Payment {
  id          String    @id @db.Uuid
  amountCents Int
  status      String
  providerRef String?
  releaseAt   DateTime? @db.Timestamptz(3)

  rental Rental?

  @@map("payments")
}

model LocalCharge {
  reference        String   @id
  authorisationKey String   @unique
  stepKeys         String[]
  amountCents      Int
  status           String

  @@map("local_charges")
}

model CreditEntry {
  id          String   @id @default(uuid(7)) @db.Uuid
  userId      String   @db.Uuid
  amountCents Int
  kind        String
  rentalId    String?  @db.Uuid
  payoutId    String?  @db.Uuid
  createdAt   DateTime @db.Timestamptz(3)

  rental Rental? @relation(fields: [rentalId], references: [id])

  @@map("credit_entries")
}

model Payout {
  id          String   @id @default(uuid(7)) @db.Uuid
  userId      String   @db.Uuid
  amountCents Int
  payoutEmail String?
  status      String   @default("pending")
  providerRef String?
  failureReason String?
  decidedBy   String?  @db.Uuid
  createdAt   DateTime @db.Timestamptz(3)

  member User @relation(fields: [userId], references: [id])

  @@map("payouts")
}
