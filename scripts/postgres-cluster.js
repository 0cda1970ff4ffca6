import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const output = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback, from the installed programs. */
export async function startCluster() {
  const programs = output('pg_config', '--bindir');
  const home = mkdtempSync(path.join(tmpdir(), 'peer-peer-postgres-'));
  const options = { cwd: home };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    chmodSync(home, 0o777);
    options.uid = Number(output('id', '-u', 'postgres'));
    options.gid = Number(output('id', '-g', 'postgres'));
  }
  const run = (program, ...args) =>
    promisify(execFile)(
      path.join(programs, program),
      ['-D', 'data', ...args],
      options,
    );

  const port = await freePort();
  const listening = `-h 127.0.0.1 -p ${port} -k ${home}`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', listening, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');
  await run('initdb', '-U', 'postgres', '-E', 'UTF8', '--locale=C.UTF-8', '-N');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    pid: () =>
      parseInt(readFileSync(path.join(home, 'data/postmaster.pid'), 'utf8')),
    async remove() {
      await crash();
      rmSync(home, { recursive: true });
    },
  };
}
