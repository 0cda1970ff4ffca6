// Only one process can open an embedded club, so a running one carries out commands for others.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import {
  isDatabaseUnreachable,
  isOutOfSpace,
} from '../../ground/database/database-errors.js';
import { DISK_FULL } from '../../ground/database/disk-space.js';
import { logFault } from '../../ground/faults/log-fault.js';
import { OperatorError } from '../../ground/faults/operator-error.js';
import { Refusal } from '../../ground/faults/refusals.js';

const socketIn = (folder) => path.join(folder, 'control');

/** The one line that the operator is shown for an error that she can mend, or nothing. */
export function causeOf(error) {
  if (error instanceof OperatorError || error instanceof Refusal)
    return error.message;
  if (isOutOfSpace(error)) return DISK_FULL;
  if (isDatabaseUnreachable(error)) return 'The database stopped answering.';
  // Such as a folder that may not be written.
  return error.syscall && error.message;
}

/** Only the server's own user can enter `socketDir`. */
export async function takeCommands(socketDir, commands) {
  const server = createServer(async (asked, response) => {
    response.flushHeaders();
    try {
      const { name, args } = await json(asked);
      response.end(JSON.stringify({ output: await commands[name](...args) }));
    } catch (error) {
      if (!causeOf(error)) logFault(error, 'A command');
      response.end(
        JSON.stringify({
          failure: causeOf(error) ?? "It failed. See the server's log.",
        }),
      );
    }
  });
  await once(server.listen(socketIn(socketDir)), 'listening');
}

/** Throws `inUse` if the folder's holder is frozen, or is not a server. */
export async function askRunningClub(inUse, name, args) {
  const asking = request({
    socketPath: socketIn(inUse.holderDir),
    method: 'POST',
    agent: false,
  });
  asking.end(JSON.stringify({ name, args }));
  const [response] = await once(asking, 'response', {
    signal: AbortSignal.timeout(5000),
  }).catch(() => {
    throw inUse;
  });
  const { output, failure } = await json(response);
  if (failure) throw new OperatorError(failure);
  return output;
}
