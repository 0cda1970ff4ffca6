import { readFileSync, writeFileSync } from 'node:fs';

/** The most megabytes that a server has had resident since it started, or was last asked. Linux only. */
export function takePeakMemory({ child: { pid } }) {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  writeFileSync(`/proc/${pid}/clear_refs`, '5');
  return /VmHWM:\s+(\d+)/.exec(status)[1] / 1024;
}
