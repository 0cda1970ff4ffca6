import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the command in this script's arguments, and takes on its exit code. */
export async function runGivenCommand(env) {
  const [command, ...args] = process.argv.slice(2);
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  process.on('SIGINT', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
}
