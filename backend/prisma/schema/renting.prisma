model BagLine {
  id         String   @id @default(uuid(7)) @db.Uuid
  userId     String   @db.Uuid
  listingId  String   @db.Uuid
  periodDays Int
  startDate  DateTime @db.Date
  endDate    DateTime @db.Date
  delivery   String
  notice     String?

  listing Listing @relation(fields: [listingId], references: [id])

  @@map("bag_lines")
}

model Rental {
  id               String    @id @default(uuid(7)) @db.Uuid
  listingId        String    @db.Uuid
  borrowerId       String    @db.Uuid
  lenderId         String    @db.Uuid
  designer         String
  title            String
  photoUrl         String
  periodDays       Int
  startDate        DateTime  @db.Date
  endDate          DateTime  @db.Date
  delivery         String
  address          String?
  priceCents       Int
  feeCents         Int
  creditsUsedCents Int
  paidCents        Int
  paymentRef       String    @db.Uuid
  paymentId        String?   @unique @db.Uuid
  status           String
  awaitsCapture    Boolean   @default(false)
  timeline         Json      @db.JsonB
  returnAddress    String?
  endedBy          String?
  unconfirmed      Boolean   @default(false)
  problemAt        DateTime? @db.Timestamptz(3)
  problems         Json      @default("[]") @db.JsonB
  pausedPiece      Boolean   @default(false)
  version          Int       @default(1)
  borrowerUnseen   Boolean   @default(false)
  lenderUnseen     Boolean   @default(false)
  place            Int?
  sentOn           DateTime? @db.Date
  ruling           String?
  trackingOut      String?
  trackingBack     String?
  receivedAt       DateTime? @db.Timestamptz(3)
  dueAt            DateTime? @db.Timestamptz(3)
  createdAt        DateTime  @db.Timestamptz(3)

  listing  Listing       @relation(fields: [listingId], references: [id])
  borrower User          @relation("borrower", fields: [borrowerId], references: [id])
  lender   User          @relation("lender", fields: [lenderId], references: [id])
  payment  Payment?      @relation(fields: [paymentId], references: [id])
  claim    FitClaim?
  credits  CreditEntry[]

  @@map("rentals")
}

model FitClaim {
  id              String   @id @default(uuid(7)) @db.Uuid
  rentalId        String   @unique @db.Uuid
  reason          String
  note            String?
  photoUrls       String[]
  returnMethod    String
  proof           String
  status          String   @default("open")
  decidedBy       String?  @db.Uuid
  rejectionReason String?
  createdAt       DateTime @db.Timestamptz(3)

  rental Rental @relation(fields: [rentalId], references: [id])

  @@map("fit_claims")
}
