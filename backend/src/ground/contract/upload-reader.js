import { Inject, Injectable } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { EMPTY, lastValueFrom, of } from 'rxjs';
import { Refusal } from '../faults/refusals.js';
import { Settings } from '../settings.js';
import { SPOOL_STORAGE, UploadSpool } from './upload-spool.js';
import { UploadTurns } from './upload-turns.js';

const LONGEST_SILENCE_MS = 60_000;

/** An upload takes a turn in memory only once all of it is on disk, so a stalled one holds up no other. */
export function uploadReader(mostBytes) {
  const tooLarge = new Refusal(
    413,
    `That file is too large. It can be at most ${mostBytes / 2 ** 20} MB.`,
  );
  const FormParser = FileInterceptor('file', {
    limits: { fileSize: mostBytes, files: 1, fields: 4 },
    storage: SPOOL_STORAGE,
  });

  @Injectable()
  class UploadReader {
    @Inject(Settings) settings;
    #parser = new FormParser();
    #turns = new UploadTurns();

    async #receive(context, { socket }) {
      socket.setTimeout(LONGEST_SILENCE_MS);
      try {
        await this.#parser.intercept(context, { handle: () => EMPTY });
      } catch (error) {
        if (socket.destroyed) throw new Refusal(408, 'The upload was cut off.');
        throw error.status === 413 ? tooLarge : error;
      } finally {
        socket.setTimeout(0);
      }
    }

    async intercept(context, next) {
      const request = context.switchToHttp().getRequest();
      request.spool = new UploadSpool(this.settings.dataDir);
      try {
        await this.#receive(context, request);
        const reply = await this.#turns.take(request.user, async () => {
          if (request.file) request.file.buffer = await request.spool.read();
          return lastValueFrom(next.handle());
        });
        return of(reply);
      } finally {
        await request.spool.discard();
      }
    }
  }
  return UploadReader;
}
