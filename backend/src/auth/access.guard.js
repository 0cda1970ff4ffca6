import { Inject, Injectable } from '@nestjs/common';
import { AuthGuard } from '@nestjs/passport';
import { ACCESS, isAdmin } from '../ground/contract/access.js';
import { forbidden, signInNeeded } from '../ground/faults/refusals.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { SessionsService } from './sessions.service.js';

const accessOf = (context) => Reflect.getMetadata(ACCESS, context.getHandler());

/** A route is closed until it is marked public. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  @Inject(RateLimits) limits;
  @Inject(SessionsService) sessions;

  canActivate(context) {
    if (context.getType() === 'ws')
      return this.#admitEvent(context.switchToWs().getClient());
    return accessOf(context) === 'public' || super.canActivate(context);
  }

  async #admitEvent(socket) {
    await this.limits.count('socketEvents', socket.user.id);
    socket.user = await this.sessions.memberOf(socket.user.sessionId);
    return true;
  }

  handleRequest(error, member, info, context) {
    if (error) throw error;
    if (!member) throw signInNeeded();
    if (accessOf(context) === 'admin' && !isAdmin(member)) {
      throw forbidden('Only an admin can do that.');
    }
    return member;
  }
}
