// The tables themselves, with their indexes and checks, are in ../migrations.
// A "…Cents" column is a bigint there, and an Int here so that it is read as a number.

generator client {
  provider        = "prisma-client-js"
  output          = "../client"
  previewFeatures = ["relationJoins"]
}

datasource db {
  provider = "postgresql"
}
