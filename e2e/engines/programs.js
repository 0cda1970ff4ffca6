import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';

function endGroup({ pid }, signal) {
  try {
    process.kill(-pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/** The programs behind one browser, with a home folder of their own. */
export class Programs {
  #home = mkdtempSync(path.join(tmpdir(), 'engine-'));
  #started = [];

  /** Each leads a process group, so that whatever it starts ends with it. */
  async start(program, args, env) {
    const child = spawn(program, args, {
      detached: true,
      stdio: ['ignore', 'pipe', 'ignore'],
      env: { ...process.env, HOME: this.#home, TMPDIR: this.#home, ...env },
    });
    await once(child, 'spawn');
    this.#started.unshift({ child, ended: once(child, 'exit') });
    child.stdout.resume();
    return child;
  }

  async stop() {
    for (const { child, ended } of this.#started) {
      endGroup(child, 'SIGTERM');
      await ended;
      endGroup(child, 'SIGKILL');
    }
    rmSync(this.#home, { recursive: true, force: true, maxRetries: 5 });
  }
}

export const listenerOn = (port) =>
  expect(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  }).toPass({ timeout: 60_000 });
