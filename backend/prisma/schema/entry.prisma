model InviteCode {
  id        String   @id @default(uuid(7)) @db.Uuid
  code      String   @unique
  origin    String
  label     String?
  createdBy String?  @db.Uuid
  usedBy    String?  @db.Uuid
  revoked   Boolean  @default(false)
  expiresAt DateTime @db.Timestamptz(3)
  createdAt DateTime @db.Timestamptz(3)

  creator User?           @relation("createdBy", fields: [createdBy], references: [id])
  guest   User?           @relation("usedBy", fields: [usedBy], references: [id])
  entries WaitlistEntry[]

  @@map("invite_codes")
}

model WaitlistEntry {
  id         String    @id @default(uuid(7)) @db.Uuid
  arrival    Int       @default(autoincrement())
  email      String    @unique
  mailbox    String?
  name       String
  handle     String?
  about      String?
  profileUrl String?
  stage      String    @default("waiting")
  isImported Boolean   @default(false)
  memberId   String?   @db.Uuid
  ticketHash String    @unique
  inviteId   String?   @db.Uuid
  decidedBy  String?   @db.Uuid
  decidedAt  DateTime? @db.Timestamptz(3)
  searchText String
  createdAt  DateTime  @db.Timestamptz(3)

  invite InviteCode? @relation(fields: [inviteId], references: [id])
  member User?       @relation(fields: [memberId], references: [id])

  @@map("waitlist_entries")
}

model Enquiry {
  id         String   @id @default(uuid(7)) @db.Uuid
  email      String
  message    String
  rank       Int
  searchText String?
  createdAt  DateTime @db.Timestamptz(3)

  answers EnquiryAnswer[]

  @@map("enquiries")
}

model EnquiryAnswer {
  enquiryId String   @db.Uuid
  kind      String
  sentBy    String   @db.Uuid
  sentAt    DateTime @db.Timestamptz(3)

  enquiry Enquiry @relation(fields: [enquiryId], references: [id], onDelete: Cascade)
  admin   User    @relation(fields: [sentBy], references: [id])

  @@id([enquiryId, kind])
  @@map("enquiry_answers")
}

model SeenList {
  userId String   @db.Uuid
  list   String
  seenAt DateTime @db.Timestamptz(3)

  @@id([userId, list])
  @@map("seen_lists")
}

model WaitlistTally {
  stage   String
  block   Int
  entries Int

  @@id([stage, block])
  @@map("waitlist_tallies")
}

model Departure {
  emailHash String @id

  @@map("departures")
}
