// The tables themselves, with their indexes and checks, are in ../migrations.

generator client {
  provider        = "prisma-client-js"
  output          = "../client"
  previewFeatures = ["relationJoins"]
}

datasource db {
  provider = "postgresql"
}
