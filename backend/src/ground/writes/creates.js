import {
  applyDecorators,
  Inject,
  Injectable,
  UseInterceptors,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { noop } from 'es-toolkit/function';
import { from, lastValueFrom } from 'rxjs';
import { fromRequest } from '../contract/arguments.js';
import { Answers } from '../contract/replies.js';
import { isDatabaseUnreachable } from '../database/database-errors.js';
import { networkOf } from '../limits/client-network.js';
import { Intent, KEY_HEADER } from './intent.js';
import { Writes } from './writes.js';

/** A signed-out caller, as `Writes` and the limits take her. */
export const stranger = fromRequest((request) => ({
  intent: request.intent,
  network: networkOf(request.ip),
}));

function oncePerIntent(pick) {
  @Injectable()
  class OncePerIntent {
    @Inject(Writes) writes;

    intercept(context, next) {
      const handle = async () => pick(await lastValueFrom(next.handle()));
      return from(this.#answer(context.switchToHttp().getRequest(), handle));
    }

    async #answer(request, handle) {
      const key = request.get(KEY_HEADER);
      if (key === undefined) return handle();
      const intent = new Intent(key, request, pick);
      (request.user ?? request).intent = intent;
      const earlier = await this.writes.earlierOutcome(intent);
      if (earlier) return earlier.reply;
      try {
        return await handle();
      } catch (error) {
        if (isDatabaseUnreachable(error)) throw error;
        // It may have failed only because its twin has just gone through.
        const twin = await this.writes.earlierOutcome(intent);
        if (!twin) throw error;
        return twin.reply;
      }
    }
  }
  return OncePerIntent;
}

/** Marks a route that takes an Idempotency-Key. Its reply must be the result of `Writes.by`. */
export const Creates = (
  { schema, pick },
  { status = 201, needsKey = false } = {},
) =>
  applyDecorators(
    Answers(status, { schema }),
    ApiHeader({ name: KEY_HEADER, required: needsKey }),
    UseInterceptors(oncePerIntent(pick)),
  );

export const CreatesSilently = () => Creates({ pick: noop }, { status: 204 });
