// Preloaded into a server process: each SIGUSR2 moves its clock two days on.
const { now } = Date;
let shiftMs = 0;
Date.now = () => now() + shiftMs;
process.on('SIGUSR2', () => {
  shiftMs += 48 * 3_600_000;
  console.log('clock moved');
});
