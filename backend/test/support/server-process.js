import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { joinWith } from './visitor.js';

const CLI = fileURLToPath(new URL('../../bin/peer-peer', import.meta.url));
/** It holds no `.env`, so a real club's settings are never read. */
const HERE = fileURLToPath(new URL('.', import.meta.url));

const running = new Set();

export function launch(env, args, { program = CLI, cwd = HERE } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
  });
  const handle = {
    child,
    output: '',
    ended: once(child, 'close').then(([exitCode]) => {
      running.delete(handle);
      return exitCode;
    }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return handle.ended;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (handle.output += chunk));
  }
  running.add(handle);
  return handle;
}

export async function runCommand(env, ...args) {
  const command = launch(env, args);
  return { exitCode: await command.ended, output: command.output };
}

/** The built server in a process of its own, once it is listening. */
export async function startServer(env, options) {
  const server = launch(env, [], options);
  server.url = await new Promise((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const url = /open at (\S+)\/app/.exec(server.output)?.[1];
      if (url) resolve(url);
    });
    server.ended.then(() => reject(new Error(server.output)));
  });
  server.founderCode = /^Founder invite: (\S+)$/m.exec(server.output)?.[1];
  server.found = (fields) => joinWith(server.url, server.founderCode, fields);
  return server;
}

export const stopAllServers = () =>
  Promise.all([...running].map((server) => server.stop('SIGKILL')));
