model User {
  id           String   @id @default(uuid(7)) @db.Uuid
  email        String   @unique
  sharedEmail  String?
  formerEmails String[]
  passwordHash String
  displayName  String
  country      String
  role         String
  status       String   @default("active")
  avatarUrl    String?
  invitedBy    String?  @db.Uuid
  creditCents  Int      @default(0)
  payoutEmail  String?
  searchText   String
  createdAt    DateTime @db.Timestamptz(3)

  /// Admins count up in the order of their promotion.
  adminRank      Int?
  suspendedAt    DateTime? @db.Timestamptz(3)
  suspendedBy    String?   @db.Uuid
  suspensionNote String?

  /// The house rules that she accepted by joining.
  rulesVersion    Int?
  rulesAcceptedAt DateTime? @db.Timestamptz(3)

  suspender      User?        @relation("suspendedBy", fields: [suspendedBy], references: [id])
  suspended      User[]       @relation("suspendedBy")
  inviter        User?        @relation("invitedBy", fields: [invitedBy], references: [id])
  guests         User[]       @relation("invitedBy")
  invitesCreated InviteCode[] @relation("createdBy")
  invitesUsed    InviteCode[] @relation("usedBy")
  passwordReset  PasswordReset?
  entries        WaitlistEntry[]
  answers        EnquiryAnswer[]
  messages       Message[]
  listings       Listing[]
  stories        Story[]
  reports        Report[]
  borrowed       Rental[]     @relation("borrower")
  lent           Rental[]     @relation("lender")
  payouts        Payout[]
  asked          Conversation[] @relation("asker")
  hosted         Conversation[] @relation("host")

  @@map("users")
}

model Session {
  id         String   @id @default(uuid()) @db.Uuid
  userId     String   @db.Uuid
  endedBy    String?
  lastUsedAt DateTime @db.Timestamptz(3)
  createdAt  DateTime @db.Timestamptz(3)

  @@map("sessions")
}

model PasswordReset {
  userId    String   @id @db.Uuid
  tokenHash String   @unique
  expiresAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@map("password_resets")
}

model Secret {
  name  String @id
  value String

  @@map("secrets")
}

model Intent {
  id          String   @id
  userId      String?  @db.Uuid
  fingerprint String
  sealedReply String
  createdAt   DateTime @db.Timestamptz(3)

  @@map("intents")
}

model ClubSetting {
  name  String @id
  value String

  @@map("club_settings")
}

model HouseRules {
  version   Int      @id
  text      String
  updatedAt DateTime @db.Timestamptz(3)

  @@map("house_rules")
}
