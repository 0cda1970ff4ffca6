import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import path from 'node:path';
import { noop } from 'es-toolkit/function';
import { requireDiskSpace } from '../database/disk-space.js';

/** Holds one upload on disk. Its file has no name, so not even a crash leaves it behind. */
export class UploadSpool {
  #opening;

  constructor(folder) {
    this.folder = folder;
  }

  async fill(stream) {
    requireDiskSpace(this.folder);
    const name = path.join(this.folder, `upload-${randomUUID()}`);
    this.#opening = open(name, 'wx+', 0o600);
    const file = await this.#opening;
    await unlink(name);
    await file.writeFile(stream);
  }

  async read() {
    const file = await this.#opening;
    const bytes = Buffer.alloc((await file.stat()).size);
    await file.read(bytes, 0, bytes.length, 0);
    return bytes;
  }

  discard() {
    return this.#opening?.then((file) => file.close(), noop);
  }
}

/** A multer storage engine that fills `request.spool`. */
export const SPOOL_STORAGE = {
  _handleFile: ({ spool }, { stream }, done) =>
    spool.fill(stream).then(() => done(null, {}), done),
  _removeFile: (request, file, done) => done(null),
};
