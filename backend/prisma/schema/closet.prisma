model Media {
  id          String   @id @db.Uuid
  ownerId     String   @db.Uuid
  contentType String
  bytes       Int?
  unusedSince DateTime? @db.Timestamptz(3)
  createdAt   DateTime @db.Timestamptz(3)

  @@map("media")
}

model Listing {
  id           String    @id @default(uuid(7)) @db.Uuid
  lenderId     String    @db.Uuid
  designer     String?
  designerKey  String?
  category     String?
  title        String?
  description  String?
  size         String?
  sizeKey      String?
  colour       String?
  colourKey    String?
  condition    String?
  retailCents  Int?
  price7Cents  Int?
  price14Cents Int?
  delivery     String[]
  localArea    String?
  photoUrls    String[]
  status       String
  takenDown    Boolean   @default(false)
  takeDownReason String?
  // A tsvector, which Prisma can write as text but cannot read.
  words        String?
  publishedAt  DateTime? @db.Timestamptz(3)
  createdAt    DateTime  @db.Timestamptz(3)

  lender        User           @relation(fields: [lenderId], references: [id])
  savedBy       SavedItem[]
  reports       Report[]
  bagLines      BagLine[]
  daysOff       DaysOff[]
  rentals       Rental[]
  conversations Conversation[]

  @@map("listings")
}

model DaysOff {
  id        String   @id @default(uuid(7)) @db.Uuid
  lenderId  String   @db.Uuid
  listingId String?  @db.Uuid
  startDate DateTime @db.Date
  endDate   DateTime @db.Date

  listing Listing? @relation(fields: [listingId], references: [id])

  @@map("days_off")
}

model SavedItem {
  id        String @id @default(uuid(7)) @db.Uuid
  userId    String @db.Uuid
  listingId String @db.Uuid

  listing Listing @relation(fields: [listingId], references: [id])

  @@map("saved_items")
}

model Collection {
  id         String   @id @default(uuid(7)) @db.Uuid
  title      String
  kind       String
  listingIds String[] @db.Uuid
  order      Int

  @@map("collections")
}

model Story {
  id          String    @id @default(uuid(7)) @db.Uuid
  memberId    String    @db.Uuid
  title       String
  body        String
  photoUrls   String[]
  videoId     String?   @db.Uuid
  publishedAt DateTime? @db.Timestamptz(3)

  member User @relation(fields: [memberId], references: [id])

  @@map("stories")
}

model Report {
  id         String   @id @default(uuid(7)) @db.Uuid
  listingId  String   @db.Uuid
  reporterId String   @db.Uuid
  reason     String
  status     String   @default("open")
  decidedBy  String?  @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)

  listing  Listing @relation(fields: [listingId], references: [id])
  reporter User    @relation(fields: [reporterId], references: [id])

  @@map("reports")
}
