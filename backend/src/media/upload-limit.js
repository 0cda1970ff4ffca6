import { Inject, Injectable } from '@nestjs/common';
import { RateLimits } from '../ground/limits/rate-limits.js';

/** Counts an upload before its body is read. */
@Injectable()
export class UploadLimit {
  @Inject(RateLimits) limits;

  async intercept(context, next) {
    const { user } = context.switchToHttp().getRequest();
    await this.limits.count('uploads', user.id);
    return next.handle();
  }
}
