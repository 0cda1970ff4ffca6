import {
  closeSync,
  constants,
  ftruncateSync,
  openSync,
  readFileSync,
  writeSync,
} from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../faults/operator-error.js';

export class FolderInUse extends OperatorError {
  constructor(dataDir, holderDir) {
    super(
      `Another process is using ${dataDir}. Stop it, or choose another DATA_DIR.`,
    );
    this.holderDir = holderDir;
  }
}

/** The kernel holds the lock, so it lasts exactly as long as this process, frozen or not. */
export function lockFolder(dataDir) {
  const file = path.join(dataDir, 'owner');
  const descriptor = openSync(
    file,
    constants.O_RDWR | constants.O_CREAT,
    0o600,
  );
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUse(dataDir, readFileSync(file, 'utf8'));
  }
  return {
    /** Says where this process keeps its sockets, for commands that find the folder in use. */
    note(socketDir) {
      writeSync(descriptor, socketDir, 0);
      ftruncateSync(descriptor, Buffer.byteLength(socketDir));
    },
    release: () => closeSync(descriptor),
  };
}
