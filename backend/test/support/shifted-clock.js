// Preloaded into a server process: each SIGUSR2 moves its clock on, by two days
// unless CLOCK_STEP_DAYS says otherwise.
const { now } = Date;
let shiftMs = 0;
Date.now = () => now() + shiftMs;
process.on('SIGUSR2', () => {
  shiftMs += (process.env.CLOCK_STEP_DAYS ?? 2) * 86_400_000;
  console.log('clock moved');
});
