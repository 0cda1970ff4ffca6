import { Dependencies, Injectable } from '@nestjs/common';
import { AccessGuard } from '../../auth/access.guard.js';
import { DeadlineSweep } from '../../rentals/deadline-sweep.js';

/** Stands before every route. It admits the caller, with her own deadlines settled. */
@Injectable()
@Dependencies(AccessGuard, DeadlineSweep)
export class RequestGuard {
  constructor(access, deadlines) {
    this.access = access;
    this.deadlines = deadlines;
  }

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
