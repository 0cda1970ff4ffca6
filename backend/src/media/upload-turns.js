import { Inject, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { from, lastValueFrom } from 'rxjs';
import { RateLimits } from '../ground/limits/rate-limits.js';

const AT_ONCE = 16;
const AT_ONCE_FOR_ONE_MEMBER = 2;

/** An upload is held in memory, so it is counted, and waits its turn, before its body is read. */
@Injectable()
export class UploadTurns {
  @Inject(RateLimits) limits;
  #everyones = pLimit(AT_ONCE);
  #byMember = new Map();

  intercept(context, next) {
    return from(
      this.#inTurn(context.switchToHttp().getRequest(), () =>
        lastValueFrom(next.handle()),
      ),
    );
  }

  async #inTurn(request, handle) {
    const { id } = request.user;
    await this.limits.count('uploads', id);
    const hers = this.#byMember.get(id) ?? {
      inTurn: pLimit(AT_ONCE_FOR_ONE_MEMBER),
      count: 0,
    };
    this.#byMember.set(id, hers);
    hers.count += 1;
    try {
      return await hers.inTurn(() =>
        this.#everyones(() => request.socket.destroyed || handle()),
      );
    } finally {
      hers.count -= 1;
      if (hers.count === 0) this.#byMember.delete(id);
    }
  }
}
