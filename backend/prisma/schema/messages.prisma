model Conversation {
  id            String   @id @default(uuid(7)) @db.Uuid
  listingId     String?  @db.Uuid
  askerId       String   @db.Uuid
  hostId        String?  @db.Uuid
  messageCount  Int      @default(0)
  askerUnread   Int      @default(0)
  hostUnread    Int      @default(0)
  preview       String?
  isWaiting     Boolean  @default(false)
  lastMessageAt DateTime @db.Timestamptz(3)

  listing Listing? @relation(fields: [listingId], references: [id])
  asker   User     @relation("asker", fields: [askerId], references: [id])
  host    User?    @relation("host", fields: [hostId], references: [id])

  @@map("conversations")
}

model Message {
  id             String    @id @default(uuid(7)) @db.Uuid
  conversationId String    @db.Uuid
  number         Int
  senderId       String    @db.Uuid
  clientId       String?
  text           String?
  photoUrl       String?
  sentAt         DateTime  @db.Timestamptz(3)
  readAt         DateTime? @db.Timestamptz(3)

  sender User @relation(fields: [senderId], references: [id])

  @@map("messages")
}
