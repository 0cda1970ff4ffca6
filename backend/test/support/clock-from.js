// Preloaded into a server process: its clock starts at CLOCK_FROM and runs on.
const { now } = Date;
const shiftMs = Date.parse(process.env.CLOCK_FROM) - now();
Date.now = () => now() + shiftMs;
