import { Inject, Injectable } from '@nestjs/common';
import { AccessGuard } from '../../auth/access.guard.js';
import { DeadlineSweep } from '../../rentals/deadline-sweep.js';

/** Stands before every route. It admits the caller, with her own deadlines settled. */
@Injectable()
export class RequestGuard {
  @Inject(AccessGuard) access;
  @Inject(DeadlineSweep) deadlines;

  async canActivate(context) {
    const wasQuiet = this.deadlines.isQuiet();
    await this.access.canActivate(context);
    const { user } = context.switchToHttp().getRequest();
    if (wasQuiet || !user) return true;
    await this.deadlines.catchUp(user);
    // Her balance may have changed.
    return this.access.canActivate(context);
  }
}
