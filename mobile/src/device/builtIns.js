// Hermes has all that the web twin adds.
